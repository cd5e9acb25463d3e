import { isSameJson } from "../content/content-changes";
import type { ContentService } from "../content/content-service";
import { isPublishedSince, readPublishedSource, withContentLock } from "../content/content-store";
import { type ContentSettings, listImageKeys, storeContent } from "../content/content-versions";
import { findMissingImages } from "../content/image-store";
import { todayIn } from "../content/park-calendar";
import type { ParkSource } from "../content/park-source";
import { ApiError } from "../http/api-error";
import { compareSources } from "./compare-sources";
import { savePublication } from "./publication-store";
import type { PublishRequest, PublishResult } from "./publishing-schema";

export interface PublishingContext extends ContentSettings {
  content: ContentService;
}

/** Replaces the park's source. This server answers with the new content by the time it returns. */
export async function publishSource(
  context: PublishingContext,
  source: ParkSource,
  request: PublishRequest = {},
): Promise<PublishResult> {
  const result = await withContentLock(context.db, (db) => replaceSource({ ...context, db }, source, request));
  await context.content.refresh();
  return result;
}

async function replaceSource(
  settings: ContentSettings,
  source: ParkSource,
  { publisher, previewed }: PublishRequest,
): Promise<PublishResult> {
  const { db } = settings;
  const previous = await readPublishedSource(db);
  if (previous && previewed !== undefined && (await isPublishedSince(db, previewed))) {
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
  return storeContent(settings, source);
}
