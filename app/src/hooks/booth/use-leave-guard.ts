import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { guardUnload } from "@/services/lifecycle/unload-guard";
import { useConfirm } from "../ui/use-feedback";

/** Asks before unsaved work is left behind. Returns the same guard for ways out that are not navigation. */
export function useLeaveGuard(hasUnsavedWork: boolean): (leave: () => void) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const navigation = useNavigation();

  async function guard(leave: () => void) {
    const question = { title: t("booth.discard.title"), message: t("booth.discard.message"), destructive: true };
    if (!hasUnsavedWork || (await confirm({ ...question, confirmLabel: t("booth.discard.confirm") }))) leave();
  }

  usePreventRemove(hasUnsavedWork, ({ data }) => guard(() => navigation.dispatch(data.action)));
  useEffect(() => (hasUnsavedWork ? guardUnload() : undefined), [hasUnsavedWork]);
  return guard;
}
