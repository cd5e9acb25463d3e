import { readdirSync } from "node:fs";
import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { createStore } from "jotai";
import { files } from "../../../jest/fakes/fake-file-system";
import { network } from "../../../jest/fakes/fake-network";
import { notifications } from "../../../jest/fakes/fake-notifications";
import { launchApp, tap } from "../../../jest/launch-app";
import { loadRecordsAtom, recordKinds } from "../stored-records";
import released from "./fixtures/phone-0.2.0.json";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));

const ATOMS = path.join(__dirname, "..");
const FIXTURES = path.join(__dirname, "fixtures");
/** Every `phone-<release>.json`. A new kind of record, or a new version of one, goes into the coming release's file. */
const phones = readdirSync(FIXTURES).map((name) => ({ name, ...jest.requireActual(path.join(FIXTURES, name)) }));

// A kind of record joins the registry when its module loads.
for (const file of readdirSync(ATOMS)) if (file.endsWith(".ts")) jest.requireActual(path.join(ATOMS, file));

const recordsOf = ({ storage }, kind) => Object.keys(storage).filter((key) => key.startsWith(`record/${kind}/`));
const findButton = (name) => screen.findByRole("button", { name });
const shownUris = () => screen.UNSAFE_root.findAll(({ props }) => props.source).map(({ props }) => props.source.uri);
const expectPicture = (file) => waitFor(() => expect(shownUris()).toContain(`file:///documents/${file}`));

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(released.storage));
  for (const name of released.files) files.set(`file:///documents/${name}`, new Uint8Array(1));
  network.setConnected(false);
});

test("every kind of record is in some release's fixture", () => {
  const missing = [...recordKinds.keys()].filter((kind) => phones.every((phone) => !recordsOf(phone, kind).length));
  expect(missing).toEqual([]);
});

test.each(phones)("every record in $name is read whole", async (phone) => {
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(Object.entries(phone.storage));
  const store = createStore();
  await store.set(loadRecordsAtom);

  const read = [...recordKinds.values()].flatMap((allAtom) => store.get(allAtom));
  const keys = [...recordKinds.keys()].flatMap((kind) => recordsOf(phone, kind).sort());
  expect(read).toMatchObject(keys.map((key) => JSON.parse(phone.storage[key]).data));
  expect(Object.keys(phone.storage).filter((key) => key.startsWith("record/") && !keys.includes(key))).toEqual([]);
});

test("a phone that holds the data of 0.2.0 opens with no signal and shows it all", async () => {
  await launchApp("/");
  await findButton(/^Today's ticket, 2 × Adult, 1 × Child/);
  await findButton(/^A friend's plan/);
  await findButton("Back to real time");
  await screen.findByText("Ready for no signal");
  await tap(/^Back to my car/);
  await screen.findByText("Lot B row 4");
  await expectPicture("photos/parking-1804703421810.jpg");

  await launchApp("/my-tickets");
  for (const ticket of [/Paid, WMR7-P949/, /Pending/, /Failed/, /1 × Senior/]) await findButton(ticket);

  await launchApp("/animals/african-lion");
  await screen.findByText("Seen today");
  await expectPicture(released.files.find((name) => name.includes("-african-lion.")));

  notifications.granted = true;
  notifications.lastResponse = { notification: { request: { content: { data: released.reminders[0] } } } };
  await launchApp("/more");
  expect(await screen.findByRole("switch", { name: "Reminder for Wings of the Wild" })).toBeChecked();
  expect(screen.getByRole("switch", { name: "Reminder for Lion Feeding" })).not.toBeChecked();
  expect(screen.getByRole("switch", { name: "Reminder for Lunch outside 🦁" })).toBeChecked();
  expect(screen.getByRole("checkbox", { name: "Done: Wings of the Wild" })).toBeChecked();
});

test("a record that is damaged or from a newer app is left untouched, and loses no other", async () => {
  const [paid] = recordsOf(released, "order").filter((key) => released.storage[key].includes('"paid"'));
  const unreadable = [
    ["record/order/cut-short", released.storage[paid].slice(0, 80)],
    ["record/order/newer", released.storage[paid].replace('"version":1', '"version":99')],
    ["record/order/wrong-shape", '{"version":1,"data":{"id":7}}'],
  ];
  await AsyncStorage.multiSet(unreadable);

  await launchApp("/my-tickets");
  await tap(/Paid, WMR7-P949/);
  await tap("Delete from this device");
  await tap("Delete");
  await waitFor(async () => expect(await AsyncStorage.getItem(paid)).toBeNull());
  await findButton(/Pending/);
  expect(await AsyncStorage.multiGet(unreadable.map(([key]) => key))).toEqual(unreadable);
});
