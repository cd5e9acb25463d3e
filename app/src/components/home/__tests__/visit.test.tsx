import { getCalendars } from "expo-localization";
import { randomBytes } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { readCachedContent, writeCachedContent } from "@/services/storage/content-cache";
import { setNow } from "../../../../jest/fakes/fake-clock";
import { loginPage, network } from "../../../../jest/fakes/fake-network";
import { notifications } from "../../../../jest/fakes/fake-notifications";
import { launchApp, returnToApp, syncChange, tap } from "../../../../jest/launch-app";

const SHOW = "wings-morning-2027-03-10";
const reminderTimes = () =>
  [...notifications.scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString());
const expectReminders = (times) => waitFor(() => expect(reminderTimes()).toEqual(times));

describe("the plan, on a phone in Chicago", () => {
  test("a reminder keeps to park time and follows its show when that moves, is cancelled or vanishes", async () => {
    await launchApp("/schedule");
    await tap("Star Wings of the Wild at 11:30 AM", "checkbox");
    await expectReminders(["2027-03-10T19:15:00.000Z"]);
    expect(notifications.scheduled.get(SHOW).content.body).toContain("Starts at 11:30\u00a0AM");
    const show = (await readCachedContent()).content.schedule.find(({ id }) => id === SHOW);
    await tap("My plan", "radio");

    await syncChange("2027-03-10T18:36:00Z", (answer) =>
      answer.schedule.push({ ...show, start: "15:00", end: "15:25" }),
    );
    await expectReminders(["2027-03-10T22:45:00.000Z"]);
    expect(screen.getByText("Moved from 11:30 AM")).toBeOnTheScreen();

    await syncChange("2027-03-10T18:42:00Z", (answer) => answer.schedule.push({ ...show, cancelled: true }));
    await expectReminders([]);
    expect(screen.getByText("Wings of the Wild")).toHaveStyle({ textDecorationLine: "line-through" });

    await syncChange("2027-03-10T18:48:00Z", (answer) => answer.schedule.push(show));
    await expectReminders(["2027-03-10T19:15:00.000Z"]);
    await syncChange("2027-03-10T18:54:00Z", (answer) => answer.deleted.schedule.push(SHOW));
    await expectReminders([]);
    expect(screen.getByText("No longer scheduled")).toBeOnTheScreen();
  });

  test("switching the phone to the 24-hour clock rewrites the screen and the reminder that is already set", async () => {
    await launchApp("/schedule");
    await tap("Star Seal Splash at 12:30 PM", "checkbox");
    await expectReminders(["2027-03-10T20:15:00.000Z"]);

    getCalendars.mockReturnValue([{ uses24hourClock: true }]);
    await returnToApp();
    expect(await screen.findByRole("checkbox", { name: "Star Gorilla Keeper Talk at 13:00" })).toBeOnTheScreen();
    expect(screen.queryByText(/\d\s[AP]M/)).toBeNull();
    const bodies = () => [...notifications.scheduled.values()].map(({ content }) => content.body);
    await waitFor(() => expect(bodies()).toEqual([expect.stringMatching(/^Starts at 12:30 · /)]));
  });

  test("a reminder tapped while the app is closed opens its item, once", async () => {
    await launchApp("/schedule");
    await tap("Star Wings of the Wild at 11:30 AM", "checkbox");
    await expectReminders(["2027-03-10T19:15:00.000Z"]);

    notifications.lastResponse = { notification: { request: notifications.scheduled.get(SHOW) } };
    await launchApp("/more");
    expect(await screen.findByRole("switch", { name: "Reminder for Wings of the Wild" })).toBeChecked();

    await launchApp("/more");
    expect(await screen.findByRole("tab", { name: "More" })).toBeSelected();
  });

  test("with notifications refused, the star is saved and no reminder is set", async () => {
    notifications.willGrant = false;
    await launchApp("/schedule");
    await tap("Star Wings of the Wild at 11:30 AM", "checkbox");
    await screen.findByText(/notifications are off/);
    expect(screen.getByRole("checkbox", { name: "Star Wings of the Wild at 11:30 AM" })).toBeChecked();
    expect(reminderTimes()).toEqual([]);
  });
});

describe("with no signal", () => {
  test("content outlasts a 500, a login page, a hang and 30 days offline", async () => {
    await launchApp("/schedule");
    await screen.findByText("Seal Splash");
    setNow("2027-04-09T18:30:00Z");

    const failWith = (code) => (request) => Promise.reject(new AxiosError(code, code, request));
    for (const fault of [failWith("ERR_BAD_RESPONSE"), loginPage, failWith("ECONNABORTED")]) {
      network.requests = [];
      network.intercept(fault);
      await launchApp("/more");
      await waitFor(() => expect(network.requests).toContain("GET /content/sync"));
    }

    network.setConnected(false);
    await launchApp("/schedule");
    expect(await screen.findByText("Seal Splash")).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated Mar 10/)).toBeOnTheScreen();
  });

  test("3 MB of content is stored and read back, and a failed write leaves it whole", async () => {
    await launchApp("/schedule");
    await screen.findByText("Seal Splash");
    const { content } = await readCachedContent();
    const body = randomBytes(2_250_000).toString("base64");
    await writeCachedContent({
      content: { ...content, about: { body, imageUrls: [] } },
      cursor: "large",
      checkedAt: 1,
    });

    AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
    await expect(writeCachedContent({ content, cursor: "lost", checkedAt: 2 })).rejects.toThrow("full");
    const cached = await readCachedContent();
    expect(cached.cursor).toBe("large");
    expect(cached.content.about.body === body).toBe(true);
  });
});
