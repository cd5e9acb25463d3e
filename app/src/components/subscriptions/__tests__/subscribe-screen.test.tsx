import { randomUUID } from "node:crypto";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { AxiosError, create } from "axios";
import released from "@/atoms/__tests__/fixtures/phone-0.2.0.json";
import { network } from "../../../../jest/fakes/fake-network";
import { launchApp, tap } from "../../../../jest/launch-app";

const UNCONFIRMED = /^We could not confirm/;
const office = create({
  baseURL: process.env.TEST_BACKEND_URL,
  headers: { authorization: "Bearer staff-token-for-tests-only-0123456789" },
});

let email;
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  answerWith((_request, send) => send());
});

/** Stands between the form and the backend. Subscribe needs no park content, so that never comes. */
function answerWith(handler) {
  network.intercept((request, send) =>
    request.url.includes("/content/") ? new Promise(() => {}) : handler(request, send),
  );
}

async function subscribe() {
  await launchApp("/subscribe");
  fireEvent.changeText(await screen.findByLabelText("E-mail"), email);
  await tap(/^I agree/, "checkbox");
  await tap("Subscribe");
}

async function unsubscribe() {
  await tap("Unsubscribe");
  await tap("Yes, unsubscribe");
}

const isListed = async () => JSON.stringify((await office.get("/staff/subscribers")).data).includes(email);
const loseAnswers = () =>
  answerWith((request, send) => send().then(() => Promise.reject(new AxiosError("", "ECONNABORTED", request))));

test("the phone that subscribed can unsubscribe, after a question, even once it has moved on to another address", async () => {
  await subscribe();
  await tap("Use another address");
  await launchApp("/subscribe");
  await tap("Unsubscribe");
  await tap("Cancel");
  expect(await isListed()).toBe(true);

  await unsubscribe();
  await screen.findByText(`${email} is off our list.`);
  expect(await isListed()).toBe(false);
  expect(screen.queryByRole("button", { name: "Unsubscribe" })).toBeNull();
});

test("lost answers leave the phone able to unsubscribe, and claim nothing", async () => {
  loseAnswers();
  await subscribe();
  await screen.findByText(UNCONFIRMED);
  await unsubscribe();
  await screen.findByText(/^We could not confirm that .* is off our list/);

  answerWith((_request, send) => send());
  await unsubscribe();
  await screen.findByText(/^This phone's sign-up for .* has ended/);
  expect(screen.queryByText(UNCONFIRMED)).toBeNull();
  expect(await isListed()).toBe(false);
});

test("typing an address that somebody else subscribed gives no way to unsubscribe it", async () => {
  await office.post("/subscriptions", { email, consent: true });
  await subscribe();
  await screen.findByText("You're already on the list");
  expect(screen.getByText(/use the link in any of our e-mails/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Unsubscribe" })).toBeNull();
});

test("someone who unsubscribed by the link gets the form, and can subscribe again", async () => {
  await subscribe();
  await screen.findByText(`News and offers will go to ${email}.`);
  const { subscribers } = (await office.get("/staff/subscribers")).data;
  const { unsubscribeUrl } = subscribers.find((subscriber) => subscriber.email === email);
  await office.post(new URL(unsubscribeUrl).pathname, {});

  await subscribe();
  expect(await screen.findByText("You're subscribed")).toBeOnTheScreen();
});

test("the record of 0.2.0 fills in the form's address, and claims nothing", async () => {
  const key = "record/subscription/current";
  await AsyncStorage.setItem(key, released.storage[key]);
  await launchApp("/subscribe");

  expect(await screen.findByLabelText("E-mail")).toHaveDisplayValue("ada@example.com");
  expect(screen.queryByText(/You're subscribed|could not confirm/)).toBeNull();
  expect(screen.getByText("To unsubscribe ada@example.com, use the link in any of our e-mails.")).toBeOnTheScreen();
});

test("too many requests ask for a wait, and leave no doubt behind", async () => {
  const data = JSON.stringify({ code: "rate_limited", message: "" });
  answerWith((request) => Promise.reject(new AxiosError("", "ERR_BAD_REQUEST", request, null, { status: 429, data })));
  await subscribe();
  await screen.findByText(/^Too many requests.*Wait a minute/);

  await launchApp("/subscribe");
  await screen.findByLabelText("E-mail");
  expect(screen.queryByText(UNCONFIRMED)).toBeNull();
});

test("a retry after a hang that did subscribe is a success, and only a later one is already on the list", async () => {
  loseAnswers();
  await subscribe();
  await screen.findByText(UNCONFIRMED);

  answerWith((_request, send) => send());
  await tap("Retry");
  await screen.findByText("You're subscribed");
  await subscribe();
  expect(await screen.findByText("You're already on the list")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Unsubscribe" })).toBeOnTheScreen();
});

test("a kill while waiting keeps the address to retry, and a login page is no success", async () => {
  const posts = () => network.requests.filter((request) => request === "POST /subscriptions");
  answerWith(() => new Promise(() => {}));
  await subscribe();
  await waitFor(() => expect(posts()).toHaveLength(1));
  expect(screen.getByRole("button", { name: "Subscribe" })).toBeBusy();

  answerWith(async (config) => ({ status: 200, headers: {}, data: "<html>Log in</html>", config }));
  await launchApp("/subscribe");
  await screen.findByText(UNCONFIRMED);
  expect(screen.getByLabelText("E-mail")).toHaveDisplayValue(email);
  await tap(/^I agree/, "checkbox");
  await tap("Retry");
  await waitFor(() => expect(posts()).toHaveLength(2));
  expect(await screen.findByText(UNCONFIRMED)).toBeOnTheScreen();
});
