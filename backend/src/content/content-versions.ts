import { listImageUrls } from "@park/domain/content/image-urls";
import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { Database } from "../db/database";
import { buildContent } from "./build-content";
import { recordClosedDays } from "./closed-days";
import { findChanges, isSameJson } from "./content-changes";
import {
  readPublishedPark,
  readPublishedSource,
  savePublishedPark,
  saveVersion,
  withContentLock,
} from "./content-store";
import { imageKeyOf } from "./image-address";
import { keepOnlyUsedImages } from "./image-store";
import { expandCapacities, todayIn } from "./park-calendar";
import type { ParkSource } from "./park-source";

export interface ContentSettings {
  db: Database;
  now(): number;
  payment: PaymentSetup;
}

/** From the source, because today's content leaves out a yearly event that is still more than a year away. */
export const listImageKeys = (source: ParkSource) => listImageUrls(source).map((url) => imageKeyOf(url) ?? url);

/** Makes today's content from the stored source. When several servers do so at once, all but one find no change. */
export function rollForward(settings: ContentSettings): Promise<void> {
  return withContentLock(settings.db, async (db) => {
    const park = await readPublishedSource(db);
    if (park) await storeContent({ ...settings, db }, park.source);
  });
}

/** Stores a source with today's content, as a new version if anything differs. Needs the content lock. */
export async function storeContent({ db, now, payment }: ContentSettings, source: ParkSource) {
  const previous = await readPublishedPark(db);
  const today = todayIn(source, now());
  // Real time, not the park's clock, which a demo can set back. It rises even if this machine's clock is behind.
  const nextVersion = new Date(Math.max(Date.now(), previous ? Date.parse(previous.syncedAt) + 1 : 0)).toISOString();
  const content = buildContent(source, { today, payment, updatedAt: nextVersion, previous: previous?.content });

  await keepOnlyUsedImages(db, listImageKeys(source));
  await recordClosedDays(db, source.hours, today);

  // The first version needs no list of changes, since no phone has an earlier one.
  const changes = previous ? findChanges(previous.content, content) : {};
  // Phones never see capacities, but a new version is how the other servers learn of them.
  const changed =
    !previous ||
    Object.keys(changes).length > 0 ||
    !isSameJson(expandCapacities(previous.source, today), expandCapacities(source, today));
  const syncedAt = changed ? nextVersion : previous.syncedAt;
  if (isSameJson(previous?.source, source)) changes.sameSource = true;
  if (changed) await saveVersion(db, { syncedAt, changes });
  // Saved even with no new version, since the source may have changed for days more than a year away.
  await savePublishedPark(db, { syncedAt, date: today, source, content: changed ? content : previous.content });
  return { syncedAt, changed };
}
