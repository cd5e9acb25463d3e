import type { ScheduleItem } from "@park/domain/content/content-schema";
import { type PlanEntry, toPlanItem } from "@park/domain/schedule/plan-entries";
import type { Meeting } from "@park/domain/schedule/plan-schema";
import { useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { meetings, planItems, canNotifyAtom } from "@/atoms/schedule-atoms";
import { openAppSettings } from "@/services/links/external-links";
import { feelSelection } from "@/services/screen/haptics";
import { askToNotify } from "@/services/reminders/notifications";
import { entryTitle } from "@/utils/schedule-text";
import { useReportedSave, useSnackbar } from "../ui/use-feedback";

/** Each action saves first and resolves with whether that worked. Reminders follow the saved plan by themselves. */
export function usePlanActions() {
  const { t } = useTranslation();
  const store = useStore();
  const report = useReportedSave();
  const showSnackbar = useSnackbar();

  async function askForReminders() {
    if (store.get(canNotifyAtom)) return;
    const granted = await askToNotify().catch(() => false);
    store.set(canNotifyAtom, granted);
    if (granted) return;
    showSnackbar(
      t("schedule.remindersRefused"),
      openAppSettings && { label: t("common.openSettings"), onPress: openAppSettings },
    );
  }

  async function saveWithReminder(saving: Promise<unknown>) {
    feelSelection();
    const saved = await report(saving);
    if (saved) void askForReminders();
    return saved;
  }

  const remove = ({ id, type }: Pick<PlanEntry, "id" | "type">) =>
    report(store.set((type === "meeting" ? meetings : planItems).removeAtom, id));

  return {
    star(items: ScheduleItem[], meetingPoints: Meeting[] = []) {
      const addedAt = new Date(Date.now()).toISOString();
      return saveWithReminder(
        Promise.all([
          ...items.map((item) => store.set(planItems.saveAtom, toPlanItem(item, addedAt))),
          ...meetingPoints.map((meeting) => store.set(meetings.saveAtom, meeting)),
        ]),
      );
    },
    remove,
    /** Offers Undo, because in My plan the removed row disappears and has no star to tap again. */
    async removeWithUndo(entry: PlanEntry) {
      const item = store.get(planItems.allAtom).find(({ scheduleItemId }) => scheduleItemId === entry.id);
      const meeting = store.get(meetings.allAtom).find(({ id }) => id === entry.id);
      const restore = async () => {
        if (item) await store.set(planItems.saveAtom, item);
        if (meeting) await store.set(meetings.saveAtom, meeting);
      };
      const undo = { label: t("common.undo"), onPress: () => void report(restore()) };
      if (await remove(entry)) showSnackbar(t("schedule.removed", { title: entryTitle(entry) }), undo);
    },
    toggleReminder({ id, type, reminderId: current }: PlanEntry) {
      const reminderId = current && store.get(canNotifyAtom) ? undefined : id;
      const saving =
        type === "meeting"
          ? store.set(meetings.updateAtom, id, (meeting) => ({ ...meeting, reminderId }))
          : store.set(planItems.updateAtom, id, (item) => ({ ...item, reminderId }));
      return reminderId ? saveWithReminder(saving) : report(saving);
    },
  };
}
