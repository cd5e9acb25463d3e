import { queryOptions, usePrefetchQuery, useQuery } from "@tanstack/react-query";
import { startSkia } from "@/services/skia/start-skia";

const studioQuery = queryOptions({
  queryKey: ["studio"],
  queryFn: async () => {
    await startSkia();
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would put Reanimated into every start
    return require("./studio") as Studio;
  },
  networkMode: "always",
  staleTime: Infinity,
  gcTime: Infinity,
});

type Studio = typeof import("./studio");

/** Loads Skia while the visitor is still posing, so that the editor opens at once. */
export function usePreloadStudio(): void {
  usePrefetchQuery(studioQuery);
}

/** Runs work that needs Skia, once for each key. The result is released when the screen closes. */
export function useStudio<Result>(key: unknown, work: (studio: Studio) => Promise<Result>) {
  return useQuery({
    queryKey: ["studio", key],
    queryFn: async ({ client }) => work(await client.fetchQuery(studioQuery)),
    networkMode: "always",
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });
}
