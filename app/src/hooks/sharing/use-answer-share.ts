import type { Share } from "@park/domain/sharing/share-schema";
import { useSetAtom } from "jotai";
import { useState } from "react";
import { idOfShare, waitingShares } from "@/atoms/sharing-atoms";
import { feelSuccess } from "@/services/screen/haptics";
import { useReportedSave } from "../ui/use-feedback";
import { useOpenTab } from "../ui/use-open-tab";

/** Accepts or declines a share. It stays in the waiting list until it is declined, or accepted and saved. */
export function useAnswerShare(share: Share) {
  const openTab = useOpenTab();
  const reportSave = useReportedSave();
  const removeWaiting = useSetAtom(waitingShares.removeAtom);
  const [isSaving, setIsSaving] = useState(false);
  const stopWaiting = () => removeWaiting(idOfShare(share));

  return {
    isSaving,
    /** `saving` reports its own failure, and resolves with whether it worked. */
    async accept(saving: Promise<boolean>, showResult: () => void) {
      setIsSaving(true);
      const isSaved = (await saving) && (await reportSave(stopWaiting()));
      setIsSaving(false);
      if (!isSaved) return;
      feelSuccess();
      showResult();
    },
    async decline() {
      if (await reportSave(stopWaiting())) openTab({ screen: "Home" });
    },
  };
}
