import { sendIntent } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";
import { t } from "@/i18n/i18n";

const reminderSchema = z.object({
  id: z.string(),
  /** By the phone's clock, in epoch milliseconds. */
  fireAt: z.number(),
  title: z.string(),
  body: z.string(),
  /** The day of the plan that a tap opens. */
  date: z.string(),
  entryId: z.string(),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const REMINDERS_NEED_OPEN_PAGE: boolean = false;
const CHANNEL_ID = "reminders";

/**
 * From Android 14, exact alarms are denied until the visitor allows them. expo-notifications then falls back to inexact
 * ones and cannot say which it used, so the setting is always offered there.
 */
export const openAlarmSettings =
  Platform.OS === "android" && Platform.Version >= 34
    ? () => sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM")
    : undefined;

export async function canNotify(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function askToNotify(): Promise<boolean> {
  // Android 13 shows no prompt until a channel exists.
  await ensureChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function listScheduled(): Promise<Reminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap(({ content }) => reminderSchema.safeParse(content.data).data ?? []);
}

export async function schedule(reminder: Reminder): Promise<void> {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: reminder.id,
    content: { title: reminder.title, body: reminder.body, sound: true, data: reminder },
    trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: reminder.fireAt, channelId: CHANNEL_ID },
  });
}

export function cancel(id: string): Promise<void> {
  return Notifications.cancelScheduledNotificationAsync(id);
}

/** Reports each tapped reminder once, the one that started the app included. Returns how to stop. */
export function watchTaps(onTap: (reminder: Reminder) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let lastTap: string | undefined;
  const report = (response: Notifications.NotificationResponse | null) => {
    const reminder = reminderSchema.safeParse(response?.notification.request.content.data).data;
    // On a cold start the same tap arrives twice: as the last response, and through the listener.
    if (!reminder || lastTap === `${reminder.id}@${reminder.fireAt}`) return;
    lastTap = `${reminder.id}@${reminder.fireAt}`;
    Notifications.clearLastNotificationResponse();
    onTap(reminder);
  };
  report(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  return () => subscription.remove();
}

function ensureChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("schedule.reminderChannel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}
