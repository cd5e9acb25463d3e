import { listImageUrls } from "@park/domain/content/image-urls";
import { useQuery } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { imageFileName, keepImagesAtom, keptImagesAtom } from "@/atoms/image-atoms";
import { useContent } from "./use-content";

function useImageDownload(enabled: boolean) {
  const content = useContent();
  const keepImages = useSetAtom(keepImagesAtom);
  const urls = content ? listImageUrls(content) : [];

  const query = useQuery({
    queryKey: ["kept-images", urls],
    queryFn: ({ signal }) => keepImages(urls, signal).then(() => true),
    enabled: enabled && content !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    retry: 2,
  });
  return { urls, query };
}

/** Downloads the content's pictures for keeps. What fails is tried again on foreground and on reconnecting. */
export function useKeepImages(): void {
  useImageDownload(true);
}

export function useImageProgress() {
  const { urls, query } = useImageDownload(false);
  const kept = useAtomValue(keptImagesAtom);

  return {
    total: urls.length,
    done: urls.filter((url) => kept.has(imageFileName(url))).length,
    downloading: query.fetchStatus === "fetching",
    retry: query.refetch,
  };
}
