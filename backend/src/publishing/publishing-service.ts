import { listImageUrls } from "@park/domain/content/image-urls";
import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import { findChanges, isSameJson } from "../content/content-changes";
import {
  readPublishedContent,
  readPublishedSource,
  savePublishedPark,
  saveVersion,
  withContentLock,
} from "../content/content-store";
import { imageKeyOf } from "../content/image-address";
import { findMissingImages, keepOnlyUsedImages } from "../content/image-store";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import { buildContent } from "./build-content";
import { todayIn } from "./park-calendar";
import type { ParkSource } from "./park-source";
import { compareSources } from "./preview/compare-sources";
import { savePublication } from "./preview/publication-store";
import type { PublishRequest, PublishResult } from "./publishing-schema";

export interface PublishingSettings {
  db: Database;
  now(): number;
  payment: PaymentSetup;
}

/** From the source, because today's content leaves out a yearly event that is still more than a year away. */
const listImageKeys = (source: ParkSource) => listImageUrls(source).map((url) => imageKeyOf(url) ?? url);

export function publishSource(
  settings: PublishingSettings,
  source: ParkSource,
  { publisher, previewed }: PublishRequest,
): Promise<PublishResult> {
  return withContentLock(settings.db, async (db) => {
    const previous = await readPublishedSource(db);
    if (previewed !== undefined && previewed !== (previous?.syncedAt ?? "")) {
      throw new ApiError(409, "content_changed", "The park changed after the preview. Publish again to see how.");
    }
    const now = settings.now();
    const today = todayIn(source, now);
    if (previous?.date === today && isSameJson(previous.source, source)) {
      return { syncedAt: previous.syncedAt, changed: false };
    }

    const missing = await findMissingImages(db, listImageKeys(source));
    if (missing.length > 0) {
      throw new ApiError(409, "images_missing", "Some pictures have not been uploaded. Publish again.", { missing });
    }

    const edits = previous ? compareSources(previous.source, source, today).flatMap((change) => change.edits) : [];
    if (edits.length > 0) await savePublication(db, { publisher, publishedAt: new Date(now), edits });
    return commit({ ...settings, db }, source);
  });
}

/** Makes today's content from the stored source. When several servers do so at once, all but one find no change. */
export function rollForward(settings: PublishingSettings): Promise<void> {
  return withContentLock(settings.db, async (db) => {
    const park = await readPublishedSource(db);
    if (park) await commit({ ...settings, db }, park.source);
  });
}

async function commit({ db, now, payment }: PublishingSettings, source: ParkSource): Promise<PublishResult> {
  const previous = await readPublishedContent(db);
  const today = todayIn(source, now());
  // Real time, not the park's clock, which a demo can set back. It rises even if this machine's clock is behind.
  const nextVersion = new Date(Math.max(Date.now(), previous ? Date.parse(previous.syncedAt) + 1 : 0)).toISOString();
  const content = buildContent(source, { today, payment, updatedAt: nextVersion, previous: previous?.content });

  await keepOnlyUsedImages(db, listImageKeys(source));

  // No phone has a version before the first, so that one needs no list of changes.
  const changes = previous ? findChanges(previous.content, content) : {};
  const changed = !previous || Object.keys(changes).length > 0;
  const syncedAt = changed ? nextVersion : previous.syncedAt;
  if (changed) await saveVersion(db, { syncedAt, changes });
  // Kept even with no change, since the source may differ about days that are still more than a year away.
  await savePublishedPark(db, { syncedAt, date: today, source, content: changed ? content : previous.content });
  return { syncedAt, changed };
}
