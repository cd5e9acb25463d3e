import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";
import { setBrightnessAsync } from "expo-brightness";
import { readCachedContent } from "@/services/storage/content-cache";
import { setNow } from "../../../../jest/fakes/fake-clock";
import { loginPage, network } from "../../../../jest/fakes/fake-network";
import { launchApp, returnToApp, syncChange, tap } from "../../../../jest/launch-app";
import { checkOut, findButton, startCheckout, storedOrders } from "./ticket-steps";

const UNCONFIRMED = "Your payment is not confirmed yet";
const REVIEW = "Prices changed, please review";
/** In the park: 4:45 PM, when the content has gone stale, and a minute after closing. */
const LATE_AFTERNOON = "2027-03-11T00:45:00Z";
const AFTER_CLOSING = "2027-03-11T01:01:00Z";

const posts = () => network.requests.filter((request) => request === "POST /orders");

const statuses = async () => (await storedOrders()).map(({ status }) => status).sort();

/** The backend takes the payment, but its answers do not get through. */
async function payUnanswered() {
  network.intercept((request, send) => send().then(() => loginPage(request)));
  await tap("Pay $30.00");
  await screen.findByText(UNCONFIRMED);
}

/** The order never reaches the backend. */
async function payUnsent() {
  network.intercept(loginPage);
  await tap("Pay $30.00");
  await screen.findByText(UNCONFIRMED);
  network.intercept(undefined);
}

const refuseOrders = (status, data) =>
  network.intercept((request, send) => {
    if (request.method !== "post" || request.url !== "/orders") return send();
    throw new AxiosError("Refused", "ERR_BAD_REQUEST", request, null, { status, data: JSON.stringify(data) });
  });

async function changedTypes(changes) {
  return (await readCachedContent()).content.ticketTypes.map((type) => ({ ...type, ...changes[type.id] }));
}

describe("when the park changes something", () => {
  test("a price from the backend is reviewed before it can be paid, and so is the next from a sync", async () => {
    await startCheckout("Adult");
    const { checkedAt } = await readCachedContent();
    const ticketTypes = await changedTypes({ adult: { priceMinor: 3100 } });
    refuseOrders(409, { code: "price_changed", message: "", ticketTypes });
    await tap("Pay $30.00");
    await screen.findByLabelText("Total: before $30.00, now $31.00");
    expect(screen.queryByRole("button", { name: /^Pay/, includeHiddenElements: true })).toBeNull();
    // The refusal starts a sync of its own, which finds nothing new.
    await waitFor(async () => expect((await readCachedContent()).checkedAt).not.toBe(checkedAt));
    await tap("Accept $31.00");
    await findButton("Pay $31.00");

    const synced = await changedTypes({ adult: { priceMinor: 3500 } });
    await syncChange(LATE_AFTERNOON, (answer) => (answer.ticketTypes = synced));
    await screen.findByLabelText("1 × Adult: before $31.00, now $35.00");
    expect(screen.getByText(REVIEW)).toBeOnTheScreen();
    expect(posts()).toHaveLength(1);
    expect(await statuses()).toEqual([]);
  });

  test("a withdrawn type is reviewed, and the form keeps what was typed", async () => {
    await startCheckout("Adult", "Child");
    await syncChange(LATE_AFTERNOON, (answer) => answer.deleted.ticketTypes.push("child"));
    await screen.findByLabelText("1 × Child: before $15.00, now Not on sale");
    await tap("Accept $30.00");
    await tap("Pay $30.00");
    await screen.findByText("You're booked");
  });

  test("the receipt has the backend's prices when they changed and the total did not", async () => {
    await launchApp("/tickets");
    await findButton("Continue");
    const outdated = await changedTypes({ adult: { priceMinor: 2500 }, child: { priceMinor: 2000 } });
    await syncChange(LATE_AFTERNOON, (answer) => (answer.ticketTypes = outdated));
    await screen.findByText("$25.00");
    await checkOut("Adult", "Child");
    await tap("Pay $45.00");
    await screen.findByText("You're booked");
    expect(screen.getByText("$30.00")).toBeOnTheScreen();
    expect(screen.queryByText("$25.00")).toBeNull();
  });

  test("Tickets warns of closing time, and says so when it has passed", async () => {
    setNow("2027-03-11T00:10:00Z");
    await launchApp("/tickets");
    expect(await screen.findByText("The park closes in 50 minutes.")).toBeOnTheScreen();

    setNow(AFTER_CLOSING);
    await returnToApp();
    await screen.findByText("Wednesday, March 10 is no longer on sale. These tickets are now for Thursday, March 11.");
    expect(screen.queryByText(/The park closes in/)).toBeNull();
  });
});

describe("when no answer comes", () => {
  test("Retry finds that a swallowed order never arrived, and paying again charges once", async () => {
    await startCheckout("Adult");
    await payUnsent();
    expect(await statuses()).toEqual(["pending"]);
    expect(await findButton("Pay $30.00")).toBeDisabled();

    await tap("Retry");
    await screen.findByText(/could not be completed, and nothing was charged/);
    await tap("Pay $30.00");
    await screen.findByText("You're booked");
    expect(await statuses()).toEqual(["failed", "paid"]);
    await waitFor(() => expect(setBrightnessAsync).toHaveBeenCalledWith(1));
  });

  test("a payment that ends after Back is announced once, and empties the basket", async () => {
    await startCheckout("Adult");
    let answer;
    const answered = new Promise((resolve) => (answer = resolve));
    network.intercept((_request, send) => answered.then(send));
    await tap("Pay $30.00");
    await screen.findByText("Confirming your payment…");
    await tap("Back");
    await screen.findByText(UNCONFIRMED);
    await tap("Add one Under 3");
    await screen.findByText("Total for 2 tickets");

    answer();
    await screen.findByText("Your payment went through");
    expect(screen.getByText("1 × Adult for Wednesday, March 10, $30.00")).toBeOnTheScreen();
    await tap("OK");
    expect(await findButton("Continue")).toBeDisabled();
    expect(posts()).toHaveLength(1);

    await launchApp("/");
    await findButton(/^Today's ticket/);
    expect(screen.queryByText("Your payment went through")).toBeNull();
  });

  test("Home, Tickets and Checkout say so offline, and after closing time", async () => {
    await startCheckout("Adult");
    await payUnanswered();
    setNow(AFTER_CLOSING);
    for (const connected of [true, false]) {
      network.setConnected(connected);
      for (const path of ["/", "/tickets", "/checkout"]) {
        await launchApp(path);
        await screen.findByText(UNCONFIRMED);
      }
    }

    network.intercept(undefined);
    network.setConnected(true);
    await screen.findByText("You're booked");
  });

  test("an interrupted order that fails is announced on Home, and its basket can still be paid", async () => {
    await startCheckout("Adult");
    await payUnsent();
    await launchApp("/");
    await screen.findByText("Your payment did not go through");
    await tap("Go to checkout");
    expect(await findButton("Pay $30.00")).toBeEnabled();
  });

  test("a payment that fails while the price changes says both", async () => {
    await startCheckout("Adult");
    await payUnsent();
    const raised = await changedTypes({ adult: { priceMinor: 3500 } });
    await syncChange(LATE_AFTERNOON, (answer) => (answer.ticketTypes = raised));
    await screen.findByLabelText("Total: before $30.00, now $35.00");
    await screen.findByText(/could not be completed, and nothing was charged/);
  });

  test("a deleted pending order comes back once it is known to be paid", async () => {
    await startCheckout("Adult");
    await payUnanswered();

    await launchApp("/my-tickets");
    await tap(/Pending/);
    await tap("Delete from this device");
    await screen.findByText(/it will come back/);
    await tap("Delete");
    await screen.findByText("No tickets yet");

    network.intercept(undefined);
    await returnToApp();
    await tap("OK");
    expect(await findButton(/1 × Adult, Paid/)).toBeOnTheScreen();
  });
});

describe("when an order cannot be sent", () => {
  test("a buyer on a network with too many tries is told to wait, and then pays once", async () => {
    await startCheckout("Adult");
    refuseOrders(429, { code: "rate_limited", message: "" });
    await tap("Pay $30.00");
    await screen.findByText(/Wait a minute, then pay again/);

    network.intercept(undefined);
    await tap("Pay $30.00");
    await screen.findByText("You're booked");
    expect(await statuses()).toEqual(["paid"]);
  });

  test("on a full phone nothing is charged, unless dropping the cached content makes room", async () => {
    await startCheckout("Adult");
    const full = new Error("database or disk is full");
    AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
    await tap("Pay $30.00");
    await screen.findByText(/could not be saved on this phone/);
    expect(posts()).toEqual([]);

    AsyncStorage.setItem.mockRejectedValueOnce(full);
    await tap("Pay $30.00");
    await screen.findByLabelText("Ticket code");
    expect(await statuses()).toEqual(["paid"]);
    expect(await readCachedContent()).toBeUndefined();
  });
});

test("with 200 orders stored, My tickets asks about them together and one ticket takes one request", async () => {
  const lines = [{ ticketTypeId: "adult", name: "Adult", qty: 1, priceMinor: 3000 }];
  const order = { status: "paid", totalMinor: 3000, visitDate: "2027-01-05", lines, codePayload: "code" };
  const buyer = { buyerName: "Test Buyer", buyerEmail: "buyer@example.com", createdAt: "2027-01-01T00:00:00.000Z" };
  const ids = Array.from({ length: 200 }, () => randomUUID());
  for (const [index, id] of ids.entries()) {
    const data = { id, orderNumber: `ORDER-${index}`, ...order, ...buyer };
    await AsyncStorage.setItem(`record/order/${id}`, JSON.stringify({ version: 1, data }));
  }
  const asked = () => network.requests.filter((request) => request.startsWith("GET /orders"));

  await launchApp(`/my-tickets/${ids[7].slice(0, 8)}`);
  await screen.findByText("Order ORDER-7");
  expect(asked()).toEqual([`GET /orders/${ids[7]}`]);

  network.requests = [];
  await launchApp("/my-tickets");
  await waitFor(() => expect(asked()).toEqual(["GET /orders", "GET /orders"]));
});
