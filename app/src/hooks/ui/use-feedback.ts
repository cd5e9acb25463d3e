import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { type Answer, askAtom, type Question, shownMessageAtom, type SnackbarMessage } from "@/atoms/feedback-atoms";

export function useSnackbar(): (text: string, action?: SnackbarMessage["action"]) => void {
  const show = useSetAtom(shownMessageAtom);
  return (text, action) => show({ text, action });
}

/** Asks in the shared dialog. False also means dismissed, so do nothing on false. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useAsk();
  return async (question) => (await ask(question)) === "confirmed";
}

/** For a question whose cancel button does something too. Do nothing on "dismissed". */
export function useAsk(): (question: Question) => Promise<Answer> {
  return useSetAtom(askAtom);
}

/** Waits for a save and tells the visitor if it failed. Resolves with whether it worked. */
export function useReportedSave(): (saving: Promise<unknown>) => Promise<boolean> {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (saving) =>
    saving.then(
      () => true,
      () => {
        showSnackbar(t("common.saveFailed"));
        return false;
      },
    );
}
