import { useQuery } from "@tanstack/react-query";
import { hasOfflineCopy, keepOfflineCopy } from "@/services/offline-copy";

/** Keeps the app itself in a browser. A failed download is tried again on foreground and on reconnecting. */
export function useOfflineCopy() {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["offline-copy"],
    queryFn: () => keepOfflineCopy().then(() => true),
    initialData: hasOfflineCopy() || undefined,
    staleTime: Infinity,
  });
  return { kept: data === true, downloading: isFetching, retry: refetch };
}
