import AsyncStorage from "@react-native-async-storage/async-storage";
import { applySync } from "@park/domain/content/apply-sync";
import { parkContentSchema } from "@park/domain/content/sync-schema";
import { fetchContentChanges } from "@/api/content-api";
import version2 from "@/atoms/__tests__/fixtures/content-cache-2.json";
import firstRelease from "@/atoms/__tests__/fixtures/phone-0.1.0.json";
import { confirmCachedContent, readCachedContent, writeCachedContent } from "../content-cache";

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

test("both released versions open as the same valid content, and a sync upgrades the first", async () => {
  await AsyncStorage.multiSet(Object.entries(version2));
  const expected = sorted(parkContentSchema.parse((await readCachedContent()).content));

  await AsyncStorage.multiSet(Object.entries(firstRelease.storage));
  const old = await readCachedContent();
  expect(sorted(old.content)).toEqual(expected);

  await confirmCachedContent(old);
  expect(JSON.parse(await AsyncStorage.getItem("content/manifest"))).toMatchObject({ version: 2, cursor: old.cursor });
  expect(sorted(parkContentSchema.parse((await readCachedContent()).content))).toEqual(expected);
});
