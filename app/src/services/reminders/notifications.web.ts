import type { Reminder } from "./notifications";

/** Without a push service, a browser cannot notify once the page is closed. */
export const REMINDERS_NEED_OPEN_PAGE: boolean = true;

export const openAlarmSettings = undefined;

/** Reminders are checked at this interval, because one long timer would pause while the device sleeps. */
const BEAT_MS = 5_000;

const scheduled = new Map<string, Reminder>();

export async function canNotify(): Promise<boolean> {
  return "Notification" in window && Notification.permission === "granted";
}

export async function askToNotify(): Promise<boolean> {
  return "Notification" in window && (await Notification.requestPermission()) === "granted";
}

export async function listScheduled(): Promise<Reminder[]> {
  return [...scheduled.values()];
}

export async function schedule(reminder: Reminder): Promise<void> {
  scheduled.set(reminder.id, reminder);
}

export async function cancel(id: string): Promise<void> {
  scheduled.delete(id);
}

export function watchTaps(onTap: (reminder: Reminder) => void): () => void {
  const show = (reminder: Reminder) => {
    const options = { body: reminder.body, tag: reminder.id };
    try {
      new Notification(reminder.title, options).onclick = () => {
        window.focus();
        onTap(reminder);
      };
    } catch {
      // Phones' browsers allow notifications only from a service worker.
      void navigator.serviceWorker.ready.then((worker) => worker.showNotification(reminder.title, options));
    }
  };

  const timer = setInterval(() => {
    for (const reminder of scheduled.values()) {
      if (reminder.fireAt > Date.now()) continue;
      scheduled.delete(reminder.id);
      show(reminder);
    }
  }, BEAT_MS);
  return () => clearInterval(timer);
}
