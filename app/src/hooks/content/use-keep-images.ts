import { listImageUrls } from "@park/domain/content/image-urls";
import { useIsFetching, useQuery, useQueryClient } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { imageFileName, keepImagesAtom, keptImagesAtom } from "@/atoms/image-atoms";
import { useContent, useParkContent } from "./use-content";

const DOWNLOAD = "kept-images";

/** Downloads the content's pictures for offline use. Failures are tried again on foreground and on reconnecting. */
export function useKeepImages(): void {
  const content = useContent();
  const keepImages = useSetAtom(keepImagesAtom);
  const urls = content ? listImageUrls(content) : [];

  useQuery({
    queryKey: [DOWNLOAD, urls.join()],
    queryFn: ({ signal }) => keepImages(urls, signal).then(() => true),
    enabled: content !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    retry: 2,
  });
}

/** A separate hook, so that React Compiler does not rebuild the list after each download. */
function useWantedNames(): string[] {
  "use memo";
  const content = useParkContent();
  return listImageUrls(content).map(imageFileName);
}

export function useImageProgress() {
  const queryClient = useQueryClient();
  const wanted = useWantedNames();
  const kept = useAtomValue(keptImagesAtom);

  return {
    total: wanted.length,
    done: wanted.filter((name) => kept.has(name)).length,
    downloading: useIsFetching({ queryKey: [DOWNLOAD] }) > 0,
    retry: () => queryClient.refetchQueries({ queryKey: [DOWNLOAD] }),
  };
}
