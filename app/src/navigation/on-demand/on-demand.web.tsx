import { queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";
import { type ComponentType, useEffect } from "react";
import { RetryView } from "@/components/ui/retry-view";
import { SkeletonList } from "@/components/ui/skeleton-list";
import { t } from "@/i18n/i18n";

/** A query rather than `React.lazy`, which cannot retry a download and holds its fallback for 300 ms. */
function screenGroup<Screens>(name: string, load: () => Promise<Screens>) {
  const query = queryOptions({
    queryKey: ["screens", name],
    queryFn: load,
    networkMode: "always",
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: Infinity,
    structuralSharing: false,
  });

  function screen<Name extends keyof Screens>(screenName: Name) {
    function OnDemand(props: object) {
      const { data, isFetching, refetch } = useQuery(query);
      const Screen = (data as Screens | undefined)?.[screenName] as ComponentType | undefined;
      if (Screen) return <Screen {...props} />;
      return isFetching ? <SkeletonList /> : <RetryView title={t("common.needsConnection")} onRetry={refetch} />;
    }
    // The navigator reads a route's parameters from the real screen's type.
    return OnDemand as Screens[Name];
  }

  return { query, screen };
}

const gestures = screenGroup("gestures", () => import("./gesture-screens"));
const documents = screenGroup("documents", () => import("./document-screens"));

export const gestureScreen = gestures.screen;
export const documentScreen = documents.screen;

/** Fetches the heavy screens once the first one is showing, so that they are there before the signal goes. */
export function usePrefetchScreens(): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    const timer = setTimeout(async () => {
      await queryClient.prefetchQuery(gestures.query);
      await queryClient.prefetchQuery(documents.query);
    }, 500);
    return () => clearTimeout(timer);
  }, [queryClient]);
}
