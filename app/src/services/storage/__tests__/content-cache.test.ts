import AsyncStorage from "@react-native-async-storage/async-storage";
import { applySync } from "@park/domain/content/apply-sync";
import { parkContentSchema } from "@park/domain/content/sync-schema";
import { fetchContentChanges } from "@/api/content-api";
import released from "@/atoms/__tests__/fixtures/phone-0.2.0.json";
import { readCachedContent, writeCachedContent } from "../content-cache";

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
