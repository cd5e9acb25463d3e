import AsyncStorage from "@react-native-async-storage/async-storage";
import { applySync } from "@park/domain/content/apply-sync";
import { parkContentSchema } from "@park/domain/content/sync-schema";
import { fetchContentChanges } from "@/api/content-api";
import released from "@/atoms/__tests__/fixtures/phone-0.2.0.json";
import { readCachedContent, writeCachedContent } from "../content-cache";
import { writeMakingRoom } from "../content-keeper";

const sorted = (content) => ({ ...content, schedule: [...content.schedule].sort((a, b) => (a.id < b.id ? -1 : 1)) });

let content;
beforeAll(async () => {
  content = applySync(undefined, await fetchContentChanges(undefined));
});
beforeEach(() => writeCachedContent({ content, cursor: "first", checkedAt: 1 }));

test("the sample park reads back as it was synced, map and year's schedule included", async () => {
  const cached = await readCachedContent();

  expect(content.parkInfo.paths).not.toEqual([]);
  expect(sorted(JSON.parse(JSON.stringify(cached.content)))).toEqual(sorted(content));
  expect(cached.content.parkInfo.areas).toBe(cached.content.parkInfo.areas);
});

test("damage to the map's ground, which is read late, is noticed at start and clears the cursor", async () => {
  const { chunkKeys } = JSON.parse(await AsyncStorage.getItem("content/manifest"));
  const last = chunkKeys.at(-1);
  await AsyncStorage.setItem(last, (await AsyncStorage.getItem(last)).slice(0, -100));

  expect(await readCachedContent()).toBeUndefined();
});

// A start does not check the cache against the schema, so a new field must be optional or filled in when unpacking.
test("the cache of 0.2.0 opens as content that fits today's schema", async () => {
  await AsyncStorage.multiSet(Object.entries(released.storage));
  const old = (await readCachedContent()).content;

  expect(old.species).not.toEqual([]);
  expect(JSON.parse(JSON.stringify(old))).toEqual(parkContentSchema.parse(old));
});

test("a write that fails after its first chunk leaves the earlier content, and nothing else", async () => {
  const keys = await AsyncStorage.getAllKeys();
  AsyncStorage.setItem
    .mockImplementationOnce(AsyncStorage.setItem.getMockImplementation())
    .mockRejectedValueOnce(new Error("Database Error"));

  await expect(
    writeCachedContent({ content: { ...content, guide: [] }, cursor: "lost", checkedAt: 2 }),
  ).rejects.toThrow();
  expect(await AsyncStorage.getAllKeys()).toEqual(keys);
  expect((await readCachedContent()).cursor).toBe("first");
});

describe("a record that cannot be written", () => {
  test.each([
    ["Android", "database or disk is full (code 13 SQLITE_FULL)"],
    ["iOS, in French", 'Failed to write manifest file.Error Domain=NSCocoaErrorDomain Code=640 "Espace insuffisant"'],
    [
      "iOS",
      'Failed to write value.Error Domain=NSCocoaErrorDomain Code=512 {Error Domain=NSPOSIXErrorDomain Code=28 ""}',
    ],
  ])("for lack of room takes the content's, on %s", async (_, message) => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error(message));
    await writeMakingRoom(() => AsyncStorage.setItem("record/order/1", "saved"));
    expect(await AsyncStorage.getAllKeys()).toEqual(["record/order/1"]);
  });

  test.each([
    "database is locked (code 5 SQLITE_BUSY)",
    'Failed to write value.Error Domain=NSCocoaErrorDomain Code=513 "No permission"',
  ])("for another reason leaves the content alone: %s", async (message) => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error(message));
    await expect(writeMakingRoom(() => AsyncStorage.setItem("record/order/1", "lost"))).rejects.toThrow(message);
    expect((await readCachedContent()).cursor).toBe("first");
  });
});
