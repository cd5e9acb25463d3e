import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import released from "@/atoms/__tests__/fixtures/phone-0.2.0.json";
import { readCachedContent } from "@/services/storage/content-cache";
import { files } from "../../../../jest/fakes/fake-file-system";
import { network } from "../../../../jest/fakes/fake-network";
import { launchApp, returnToApp, tap } from "../../../../jest/launch-app";

const READY = "Ready for no signal";
const NO_ROOM = /^There is no room to keep park info/;
const writeForReal = AsyncStorage.setItem.getMockImplementation();

/** Makes the phone's writes fail with `message` whenever `fails(key)` says so. */
function failWrites(message, fails) {
  AsyncStorage.setItem.mockImplementation(async (key, value) => {
    if (await fails(key)) throw new Error(message);
    return writeForReal(key, value);
  });
}
const mendWrites = () => AsyncStorage.setItem.mockImplementation(writeForReal);
const contentKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("content/"));

beforeEach(async () => {
  await AsyncStorage.multiSet(Object.entries(released.storage).filter(([key]) => key.startsWith("content/")));
  for (const name of released.files) files.set(`file:///documents/${name}`, new Uint8Array(1));
  network.setConnected(false);
});
afterEach(mendWrites);

test("a record takes the content's room on a full phone, Home says so, and freed space brings it back", async () => {
  await launchApp("/");
  await screen.findByText(READY);
  failWrites(
    "database or disk is full (code 13 SQLITE_FULL)",
    async (key) => key.startsWith("content/") || (await contentKeys()).length > 0,
  );
  await tap("Try a visit");
  await screen.findByRole("button", { name: "Back to real time" });
  await screen.findByText(NO_ROOM);
  expect(screen.queryByText(READY)).toBeNull();
  expect(await contentKeys()).toEqual([]);

  mendWrites();
  await returnToApp();
  await screen.findByText(READY);
  await launchApp("/");
  expect(await screen.findByText(READY)).toBeOnTheScreen();
});

test("a cache that has gone is noticed, and when writing it fails Home says so until a retry works", async () => {
  await launchApp("/");
  await screen.findByText(READY);
  await AsyncStorage.clear();
  failWrites("Database Error", () => true);
  await returnToApp();
  await screen.findByText(/^Park info could not be saved/);
  expect(screen.queryByText(READY)).toBeNull();

  mendWrites();
  await tap("Retry");
  await screen.findByText(READY);
  expect(await readCachedContent()).toBeDefined();
});
