import { useSetAtom } from "jotai";
import { useEffect } from "react";
import { shownMessageAtom } from "@/atoms/feedback-atoms";
import { t } from "@/i18n/i18n";
import { watchForUpdates } from "@/services/offline-copy";

export function useWebUpdates(): void {
  const showSnackbar = useSetAtom(shownMessageAtom);
  useEffect(() => {
    watchForUpdates((reload) =>
      showSnackbar({ text: t("common.updateReady"), action: { label: t("common.reload"), onPress: reload } }),
    );
  }, [showSnackbar]);
}
