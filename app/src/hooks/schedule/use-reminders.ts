import { reminderTime } from "@park/domain/schedule/reminder-times";
import { toEpochMs } from "@park/domain/time/park-time";
import { useAtom, useAtomValue } from "jotai";
import { useEffect } from "react";
import { clockOffsetAtom, nowAtom } from "@/atoms/clock-atoms";
import { canNotifyAtom } from "@/atoms/schedule-atoms";
import { t } from "@/i18n/i18n";
import { canNotify, type Reminder } from "@/services/reminders/notifications";
import { reconcileReminders, renewReminders } from "@/services/reminders/reconcile-reminders";
import { entryPlace, entryTitle } from "@/utils/schedule-text";
import { useContent } from "../content/use-content";
import { useOnForeground } from "../shell/use-on-foreground";
import { useFormat } from "../ui/use-format";
import { usePlanEntries } from "./use-plan-entries";

/** The system's settings can change whenever the app is not in front. */
function followSettings(setAllowed: (allowed: boolean) => void) {
  void canNotify().then(setAllowed);
  renewReminders().catch(() => undefined);
}

/** Keeps the system's reminders in step with the plan, after every star, sync and launch. */
export function useReminders(): void {
  const format = useFormat();
  const content = useContent();
  const entries = usePlanEntries();
  const now = useAtomValue(nowAtom);
  const clockOffset = useAtomValue(clockOffsetAtom);
  const [allowed, setAllowed] = useAtom(canNotifyAtom);

  useEffect(() => followSettings(setAllowed), [setAllowed]);
  useOnForeground(() => followSettings(setAllowed));

  useEffect(() => {
    if (!content || allowed === undefined) return;
    const { timeZone } = content.parkInfo;
    const wanted = entries.flatMap((entry): Reminder[] => {
      const { id, reminderId, date, start } = entry;
      if (!allowed || !reminderId || entry.status !== "on" || toEpochMs({ date, time: start }, timeZone) <= now)
        return [];
      // The text names the time, which stays true when the reminder comes late.
      const body = [t("schedule.startsAt", { time: format.time(start) }), entryPlace(entry, content)]
        .filter(Boolean)
        .join(" · ");
      const fireAt = reminderTime(entry, timeZone) - clockOffset;
      return [{ id: reminderId, entryId: id, date, title: entryTitle(entry), body, fireAt }];
    });
    // A failure can be ignored, because this runs again within a minute.
    reconcileReminders(wanted).catch(() => undefined);
  }, [allowed, clockOffset, content, entries, format, now]);
}
