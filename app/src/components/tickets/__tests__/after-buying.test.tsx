import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError, create } from "axios";
import { createEventInCalendarAsync } from "expo-calendar/legacy";
import { readCachedContent } from "@/services/storage/content-cache";
import { setNow } from "../../../../jest/fakes/fake-clock";
import { loginPage, network } from "../../../../jest/fakes/fake-network";
import { notifications } from "../../../../jest/fakes/fake-notifications";
import { launchApp, returnToApp, syncChange, tap } from "../../../../jest/launch-app";
import { checkOut, findButton, startCheckout, storedOrders } from "./ticket-steps";

const backend = create({
  baseURL: process.env.TEST_BACKEND_URL,
  headers: { authorization: "Bearer staff-token-for-tests-only-0123456789" },
});

async function buy(...types) {
  await startCheckout(...types);
  await tap(/^Pay/);
  await screen.findByText("You're booked");
  return (await storedOrders())[0];
}

test("a move whose answer is lost still arrives, and the plan and its reminder can follow", async () => {
  await launchApp("/schedule");
  await tap(/^Star Wings of the Wild at 11:30/, "checkbox");
  await waitFor(() => expect(notifications.scheduled.size).toBe(1));
  await buy("Adult");

  await tap("Change date");
  await tap(/^Thursday, March 11/, "radio");
  network.intercept((request, send) =>
    send().then((answer) => (request.url.endsWith("/move") ? loginPage(request) : answer)),
  );
  await tap("Move to Thu, Mar 11");
  await screen.findByText("Thursday, March 11, 2027");

  await tap("Move my plan");
  await screen.findByText("Your plan is now for Thursday, March 11.");
  await waitFor(() => expect([...notifications.scheduled.keys()]).toEqual(["wings-morning-2027-03-11"]));
  expect(screen.queryByText("Bring your plan along?")).toBeNull();

  await tap("Add to calendar");
  await waitFor(() => expect(createEventInCalendarAsync).toHaveBeenCalledTimes(1));
  const [[entry]] = createEventInCalendarAsync.mock.calls;
  const [{ orderNumber, codePayload }] = await storedOrders();
  expect(entry).toMatchObject({ allDay: true, notes: expect.stringContaining(orderNumber) });
  expect(entry.startDate.getDate()).toBe(11);
  expect(entry.notes).not.toContain(codePayload);
});

test("a ticket whose day has closed leads with choosing another, and shows a refund made long after", async () => {
  await launchApp("/tickets");
  await tap("Next day");
  await findButton(/^Choose a date, Thursday/);
  await checkOut("Adult");
  await tap("Pay $30.00");
  await findButton("Plan your day");

  const { parkInfo } = (await readCachedContent()).content;
  const closed = { date: "2027-03-11", open: false, openTime: null, closeTime: null };
  const openDays = parkInfo.openDays.map((day) => (day.date === closed.date ? closed : day));
  await syncChange("2027-03-11T04:00:00Z", (answer) => (answer.parkInfo = { ...parkInfo, openDays }));
  await screen.findByText("The park is closed on Thursday, March 11");
  await findButton("Choose another day");
  expect(screen.queryByRole("button", { name: "Plan your day" })).toBeNull();
  await tap("Back");
  await findButton(/^Your visit: Tomorrow.*The park is closed on this day/);

  const [{ orderNumber }] = await storedOrders();
  await backend.post("/staff/refunds", { orderNumber });
  setNow("2027-03-25T18:30:00Z");
  await launchApp("/my-tickets");
  await tap(/Refunded/);
  await screen.findByText(/no longer admits anyone/);
  expect(screen.queryByLabelText("Ticket code")).toBeNull();
});

test("a friend's copy shows on Home, follows a move and a refund by its code, and says when its day has passed", async () => {
  const { id, orderNumber, codePayload, visitDate } = await buy("Adult");
  const data = { kind: "ticket", orderNumber, codePayload, visitDate, lines: [{ name: "Adult", qty: 1 }] };
  await AsyncStorage.removeItem(`record/order/${id}`);
  await AsyncStorage.setItem(`record/shared-ticket/${codePayload}`, JSON.stringify({ version: 1, data }));
  await launchApp("/");
  await tap(/^Today's ticket/);
  await screen.findByLabelText("Ticket code");
  expect(screen.queryByRole("button", { name: "Change date" })).toBeNull();

  await backend.post(`/orders/${id}/move`, { visitDate: "2027-03-12" });
  await returnToApp();
  await screen.findByText("Friday, March 12, 2027");
  setNow("2027-03-13T18:30:00Z");
  await returnToApp();
  await screen.findByText("The day of this ticket has passed.");

  await backend.post("/staff/refunds", { orderNumber });
  await launchApp("/my-tickets");
  await findButton(/Refunded/);
});

test("Find my tickets tells a wrong guess from a limit, and keeps what was typed", async () => {
  await launchApp("/my-tickets");
  await tap("Find my tickets");
  fireEvent.changeText(await screen.findByLabelText("Order number"), "ZZZZ-2345");
  fireEvent.changeText(screen.getByLabelText("E-mail"), "nobody@example.com");
  await tap("Find tickets");
  await screen.findByText(/^No order has that number and e-mail/);

  const limited = { status: 429, data: JSON.stringify({ code: "rate_limited", message: "" }) };
  network.intercept((request) => Promise.reject(new AxiosError("", "ERR_BAD_REQUEST", request, null, limited)));
  await tap("Find tickets");
  await screen.findByText(/too many tries/);
  expect(screen.getByLabelText("Order number")).toHaveDisplayValue("ZZZZ-2345");
});

test("Tickets explains a type's terms, and marks what has sold out", async () => {
  const availability = {
    days: [
      { date: "2027-03-11", status: "sold_out" },
      { date: "2027-03-12", status: "few_left" },
    ],
    ticketTypes: [{ date: "2027-03-10", ticketTypeId: "behind-the-scenes", status: "sold_out" }],
  };
  network.intercept(async (request, send) => {
    const answer = await send();
    return request.url === "/availability" ? { ...answer, data: JSON.stringify(availability) } : answer;
  });
  await launchApp("/tickets");
  await screen.findByText("Sold out");
  expect(await findButton("Add one Behind the Scenes")).toBeDisabled();
  expect(screen.getByText(/^Entry from 2:00\sPM/)).toBeOnTheScreen();

  await tap("Add one Under 3");
  await screen.findByText("Under 3: Needs at least one Adult or Senior.");
  expect(await findButton("Continue")).toBeDisabled();
  await tap("Add one Senior");
  await waitFor(async () => expect(await findButton("Continue")).toBeEnabled());

  await tap(/^Choose a date/);
  expect(await screen.findByRole("radio", { name: /^Thursday, March 11, Sold out/ })).toBeDisabled();
  expect(screen.getByRole("radio", { name: /^Friday, March 12, Few left/ })).toBeEnabled();
});
