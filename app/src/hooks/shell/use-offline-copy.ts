import { useQuery } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { shownMessageAtom } from "@/atoms/feedback-atoms";
import { t } from "@/i18n/i18n";
import { hasOfflineCopy, keepOfflineCopy, watchForUpdates } from "@/services/lifecycle/offline-copy";

/**
 * Stores the web app's own files for offline use. A failed download is tried again on foreground and on reconnecting.
 */
export function useOfflineCopy() {
  const { data, isFetching, refetch } = useQuery({
    queryKey: ["offline-copy"],
    queryFn: keepOfflineCopy,
    initialData: hasOfflineCopy() || undefined,
    staleTime: Infinity,
  });
  return { kept: data === true, refused: data === false, downloading: isFetching, retry: refetch };
}

export function useWebUpdates(): void {
  const showSnackbar = useSetAtom(shownMessageAtom);
  useEffect(() => {
    watchForUpdates((reload) =>
      showSnackbar({ text: t("common.updateReady"), action: { label: t("common.reload"), onPress: reload } }),
    );
  }, [showSnackbar]);
}
