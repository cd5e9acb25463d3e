import { sendIntent } from "expo-linking";
import { Platform } from "react-native";
import { setNow } from "../../../../jest/fakes/fake-clock";
import { notifications } from "../../../../jest/fakes/fake-notifications";
import { NOW } from "../../../../jest/test-time";
import { openAlarmSettings } from "../notifications";
import { reconcileReminders, renewReminders } from "../reconcile-reminders";

jest.mock("expo-linking", () => ({ sendIntent: jest.fn() }));
jest.mock("react-native", () => {
  const actual = jest.requireActual("react-native");
  Object.defineProperty(actual.Platform, "Version", { value: 34 });
  return actual;
});

const dueIn = (minutes) => {
  const id = `in ${minutes}`;
  return { id, entryId: id, date: "2027-03-10", title: id, body: "", fireAt: Date.parse(NOW) + minutes * 60_000 };
};

test("only Android leads to its setting for exact alarms", async () => {
  await openAlarmSettings?.();
  const expected = Platform.OS === "android" ? [["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"]] : [];
  expect(sendIntent.mock.calls).toEqual(expected);
});

test("no reminder is set for a time that has passed, nor more than iOS keeps", async () => {
  await reconcileReminders([dueIn(-1)]);
  expect(notifications.scheduled.size).toBe(0);

  const many = Array.from({ length: 70 }, (_, index) => dueIn(index + 10));
  await reconcileReminders(many);
  expect([...notifications.scheduled.keys()]).toEqual(many.slice(0, 60).map(({ id }) => id));
});

test("a reminder that is right is left alone until it is renewed", async () => {
  await reconcileReminders([dueIn(30)]);
  const first = notifications.scheduled.get("in 30");
  await reconcileReminders([dueIn(30)]);
  expect(notifications.scheduled.get("in 30")).toBe(first);

  await renewReminders();
  expect(notifications.scheduled.get("in 30")).not.toBe(first);
  expect([...notifications.scheduled.values()]).toEqual([first]);
});

test("new words replace a reminder that is ahead, and never cost one that is overdue", async () => {
  await reconcileReminders([dueIn(1), dueIn(30)]);
  setNow(Date.parse(NOW) + 2 * 60_000);
  await reconcileReminders([dueIn(1), dueIn(30)].map((reminder) => ({ ...reminder, body: "New" })));
  expect([...notifications.scheduled.values()].map(({ content }) => content.body)).toEqual(["", "New"]);
});
