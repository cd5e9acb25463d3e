import pLimit from "p-limit";
import { cancel, listScheduled, type Reminder, schedule } from "./notifications";

/** iOS keeps only 64. Later ones are set as these pass. */
const MAX_PENDING = 60;

const inTurn = pLimit(1);

/** New words replace a reminder only while it is ahead, since one that is overdue could not be set again. */
function isSame(a: Reminder, b: Reminder): boolean {
  const readsTheSame = a.title === b.title && a.body === b.body;
  return a.id === b.id && a.fireAt === b.fireAt && (readsTheSame || a.fireAt <= Date.now());
}

/**
 * Makes the system's reminders match `wanted`, which is in time order. One whose time has passed is never set, but is
 * left alone if it is set already: Android may be about to deliver it late.
 */
export function reconcileReminders(wanted: Reminder[]): Promise<void> {
  return inTurn(async () => {
    const soonest = wanted.slice(0, MAX_PENDING);
    const scheduled = await listScheduled();
    for (const reminder of scheduled) {
      if (!soonest.some((other) => isSame(reminder, other))) await cancel(reminder.id);
    }
    for (const reminder of soonest) {
      if (reminder.fireAt > Date.now() && !scheduled.some((other) => isSame(reminder, other))) await schedule(reminder);
    }
  });
}

/**
 * Sets the pending reminders afresh. On Android, one that was set before exact alarms were allowed stays inexact, and
 * a forced stop drops the alarms while expo-notifications still lists them.
 */
export function renewReminders(): Promise<void> {
  return inTurn(async () => {
    for (const reminder of await listScheduled()) if (reminder.fireAt > Date.now()) await schedule(reminder);
  });
}
