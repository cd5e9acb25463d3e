import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { createStore } from "jotai";
import { files } from "../../../jest/fakes/fake-file-system";
import { network } from "../../../jest/fakes/fake-network";
import { notifications } from "../../../jest/fakes/fake-notifications";
import { launchApp, tap } from "../../../jest/launch-app";
import { loadRecordsAtom, readersByKind } from "../stored-records";
import released from "./fixtures/phone-0.1.0.json";

jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  getForegroundPermissionsAsync: async () => ({ granted: false }),
}));

// The real module, which also notes how each kind of record is read.
jest.mock("../stored-records", () => {
  const actual = jest.requireActual("../stored-records");
  const readersByKind = new Map();
  const noting = (define) => (format) => {
    const defined = define(format);
    readersByKind.set(format.name, defined.allAtom ?? defined);
    return defined;
  };
  return {
    ...actual,
    readersByKind,
    storedCollection: noting(actual.storedCollection),
    storedValue: noting(actual.storedValue),
  };
});

const SOURCE = path.join(__dirname, "../..");
const sources = readdirSync(SOURCE, { recursive: true })
  .filter((file) => /\.tsx?$/.test(file) && !file.includes("__tests__"))
  .map((file) => ({ file: path.join(SOURCE, file), code: readFileSync(path.join(SOURCE, file), "utf8") }));

const recordsOf = (kind) => Object.keys(released.storage).filter((key) => key.startsWith(`record/${kind}/`));
const findButton = (name) => screen.findByRole("button", { name });
const shownUris = () => screen.UNSAFE_root.findAll(({ props }) => props.source).map(({ props }) => props.source.uri);
const expectPicture = (file) => waitFor(() => expect(shownUris()).toContain(`file:///documents/${file}`));

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(released.storage));
  for (const name of released.files) files.set(`file:///documents/${name}`, new Uint8Array(1));
  network.setConnected(false);
});

test("every kind of record and every folder has a fixture, and each record can be read", async () => {
  for (const { file, code } of sources) if (/= stored(Collection|Value)\b/.test(code)) jest.requireActual(file);
  const store = createStore();
  await store.set(loadRecordsAtom);

  const kinds = [...readersByKind.keys()];
  expect(kinds.filter((kind) => recordsOf(kind).length === 0)).toEqual([]);
  const read = kinds.flatMap((kind) => store.get(readersByKind.get(kind)) ?? []);
  const written = kinds.flatMap(recordsOf).map((key) => JSON.parse(released.storage[key]).data);
  expect(read).toMatchObject(written);
  expect(read).toHaveLength(Object.keys(released.storage).filter((key) => key.startsWith("record/")).length);

  const folders = sources.flatMap(({ code }) => code.match(/(?<=openFileFolder\(")[^"]+/g) ?? []);
  expect(new Set(folders)).toEqual(new Set(released.files.map(path.dirname)));
});

test("a phone that holds the first release's data opens with no signal and shows it all", async () => {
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
  const [paid] = recordsOf("order").filter((key) => released.storage[key].includes('"paid"'));
  const unreadable = [
    ["record/order/cut-short", released.storage[paid].slice(0, 80)],
    ["record/order/newer", released.storage[paid].replace('"version":1', '"version":99')],
    ["record/order/wrong-shape", '{"version":1,"data":{"id":7}}'],
  ];
  await AsyncStorage.multiSet(unreadable);

  await launchApp("/my-tickets");
  await tap(/Paid/);
  await tap("Delete from this device");
  await tap("Delete");
  await waitFor(async () => expect(await AsyncStorage.getItem(paid)).toBeNull());
  await findButton(/Pending/);
  expect(await AsyncStorage.multiGet(unreadable.map(([key]) => key))).toEqual(unreadable);
});
