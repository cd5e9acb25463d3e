import { getCalendars } from "expo-localization";
import { randomBytes } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError, create } from "axios";
import { setBrightnessAsync } from "expo-brightness";
import { readCachedContent, writeCachedContent } from "@/services/storage/content-cache";
import { setNow } from "../../../../jest/fakes/fake-clock";
import { network } from "../../../../jest/fakes/fake-network";
import { notifications } from "../../../../jest/fakes/fake-notifications";
import { launchApp, returnToApp, tap } from "../../../../jest/launch-app";

const STAFF_TOKEN = "staff-token-for-tests-only-0123456789";
const SHOW = "wings-morning-2027-03-10";
const reminderTimes = () =>
  [...notifications.scheduled.values()].map(({ trigger }) => new Date(trigger.date).toISOString());
const expectReminders = (times) => waitFor(() => expect(reminderTimes()).toEqual(times));
const loginPage = async (config) => ({
  status: 200,
  headers: { "content-type": "text/html" },
  data: "<html>Log in</html>",
  config,
});

/** Returns to the app at `time`, when the next sync brings this change to the schedule. */
async function syncChange(time, change) {
  network.intercept(async (request, send) => {
    const response = await send();
    if (request.url !== "/content/sync") return response;
    const answer = JSON.parse(response.data);
    change(answer);
    return { ...response, data: JSON.stringify(answer) };
  });
  setNow(time);
  await returnToApp();
}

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

describe("buying tickets", () => {
  const findButton = (name) => screen.findByRole("button", { name });
  const posts = () => network.requests.filter((request) => request === "POST /orders");

  async function storedOrders() {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("record/order/"));
    return (await AsyncStorage.multiGet(keys)).map(([, value]) => JSON.parse(value).data);
  }
  const statuses = async () => (await storedOrders()).map(({ status }) => status).sort();

  async function checkOutOneMoreAdult() {
    await tap("Add one Adult");
    await tap("Continue");
    fireEvent.changeText(await screen.findByLabelText("Name"), "Test Buyer");
    fireEvent.changeText(screen.getByLabelText("E-mail"), "buyer@example.com");
    await tap("Use the test card");
  }

  /** The backend takes the payment, but its answers do not get through. */
  async function payUnanswered() {
    network.intercept((request, send) => send().then(() => loginPage(request)));
    await tap("Pay $30.00");
    await screen.findByText(/We have no answer/);
  }

  test("an order that a login page swallows stays pending, and the retry pays once", async () => {
    await launchApp("/tickets");
    await checkOutOneMoreAdult();
    network.intercept(loginPage);
    await tap("Pay $30.00");
    await screen.findByText(/We have no answer/);
    expect(await statuses()).toEqual(["pending"]);

    network.intercept(undefined);
    await tap("Retry");
    await screen.findByText("You're booked");
    expect(await statuses()).toEqual(["failed", "paid"]);
    await waitFor(() => expect(setBrightnessAsync).toHaveBeenCalledWith(1));
  });

  const refuseOrders = (status, data) =>
    network.intercept((request, send) => {
      if (request.url !== "/orders") return send();
      throw new AxiosError("Refused", "ERR_BAD_REQUEST", request, null, { status, data: JSON.stringify(data) });
    });

  test("a buyer on a network with too many tries is told to wait, and then pays once", async () => {
    await launchApp("/tickets");
    await checkOutOneMoreAdult();
    refuseOrders(429, { code: "rate_limited", message: "" });
    await tap("Pay $30.00");
    await screen.findByText(/Wait a minute, then pay again/);

    network.intercept(undefined);
    await tap("Pay $30.00");
    await screen.findByText("You're booked");
    expect(await statuses()).toEqual(["failed", "paid"]);
  });

  test("a price corrected at checkout gives way to the park's next one", async () => {
    await launchApp("/tickets");
    await checkOutOneMoreAdult();
    const { ticketTypes } = (await readCachedContent()).content;
    const pricedAt = (priceMinor) => ticketTypes.map((type) => ({ ...type, priceMinor }));
    const { checkedAt } = await readCachedContent();
    refuseOrders(409, { code: "price_changed", message: "", ticketTypes: pricedAt(3100) });
    await tap("Pay $30.00");
    await findButton("Pay $31.00");
    // The refusal starts a sync of its own, which finds nothing new.
    await waitFor(async () => expect((await readCachedContent()).checkedAt).not.toBe(checkedAt));
    expect(await findButton("Pay $31.00")).toBeOnTheScreen();

    await syncChange("2027-03-11T00:45:00Z", (answer) => (answer.ticketTypes = pricedAt(3500)));
    expect(await findButton("Pay $35.00")).toBeOnTheScreen();
  });

  test("a buyer is warned when the park closes soon after today's ticket would start", async () => {
    setNow("2027-03-11T00:10:00Z");
    await launchApp("/tickets");
    expect(await screen.findByText("The park closes in 50 minutes.")).toBeOnTheScreen();
    await tap("Next day");
    expect(screen.queryByText(/The park closes in/)).toBeNull();
  });

  test("a deleted pending order comes back once it is known to be paid", async () => {
    await launchApp("/tickets");
    await checkOutOneMoreAdult();
    await payUnanswered();

    await launchApp("/my-tickets");
    await tap(/Pending/);
    await tap("Delete from this device");
    await screen.findByText(/it will come back/);
    await tap("Delete");
    await screen.findByText("No tickets yet");

    network.intercept(undefined);
    await returnToApp();
    expect(await findButton(/1 × Adult, Paid/)).toBeOnTheScreen();
  });

  test("a buyer who changes the party after a lost answer hears of the first payment before a second", async () => {
    await launchApp("/tickets");
    await checkOutOneMoreAdult();
    await payUnanswered();
    await tap("Back");
    await checkOutOneMoreAdult();

    network.intercept(undefined);
    await tap("Pay $60.00");
    await screen.findByText(/^You now have 1 × Adult for Wednesday, March 10/);
    await tap("Show my ticket");
    await screen.findByLabelText("Ticket code");
    expect(posts()).toHaveLength(1);
  });

  test("on a full phone nothing is charged, unless dropping the cached content makes room", async () => {
    await launchApp("/tickets");
    await checkOutOneMoreAdult();
    const full = new Error("database or disk is full");
    AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
    await tap("Pay $30.00");
    await screen.findByText(/no room to keep the ticket/);
    expect(posts()).toEqual([]);

    AsyncStorage.setItem.mockRejectedValueOnce(full);
    await tap("Pay $30.00");
    await screen.findByLabelText("Ticket code");
    expect(await statuses()).toEqual(["paid"]);
    expect(await readCachedContent()).toBeUndefined();
  });

  test("a ticket says when its day has closed, and when it is refunded long after", async () => {
    await launchApp("/tickets");
    await tap("Next day");
    await checkOutOneMoreAdult();
    await tap("Pay $30.00");
    await screen.findByRole("button", { name: "Plan your day" });

    const { parkInfo } = (await readCachedContent()).content;
    const closed = { date: "2027-03-11", open: false, openTime: null, closeTime: null };
    const openDays = parkInfo.openDays.map((day) => (day.date === closed.date ? closed : day));
    await syncChange("2027-03-11T04:00:00Z", (answer) => (answer.parkInfo = { ...parkInfo, openDays }));
    await screen.findByText("The park is closed on Thursday, March 11");
    expect(screen.queryByRole("button", { name: "Plan your day" })).toBeNull();
    await tap("Back");
    await findButton(/^Your visit: Tomorrow.*The park is closed on this day/);

    const [{ orderNumber }] = await storedOrders();
    const office = create({
      baseURL: process.env.TEST_BACKEND_URL,
      headers: { authorization: `Bearer ${STAFF_TOKEN}` },
    });
    await office.post("/staff/refunds", { orderNumber });
    setNow("2027-03-25T18:30:00Z");
    await launchApp("/my-tickets");
    await tap(/Refunded/);
    await screen.findByText(/no longer admits anyone/);
    expect(screen.queryByLabelText("Ticket code")).toBeNull();
  });
});
