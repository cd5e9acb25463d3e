import { applySync } from "@park/domain/content/apply-sync";
import { CONTENT_SCHEMA_FINGERPRINT } from "@park/domain/content/sync-schema";
import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { fetchContentChanges } from "@/api/content-api";
import { CONTENT_STALE_MS } from "@/constants/timing";
import type { CachedContent } from "@/services/storage/content-cache";
import { keepContent, openKeptContent } from "@/services/storage/content-keeper";

/** Content that an earlier app stored lacks whatever that app did not know, and only a full sync brings the rest. */
const needsFullSync = ({ fingerprint }: CachedContent) => fingerprint !== CONTENT_SCHEMA_FINGERPRINT;

export const contentQuery = queryOptions({
  queryKey: ["content"],
  staleTime: CONTENT_STALE_MS,
  gcTime: Infinity,
  // `applySync` keeps the identity of what is unchanged, without a deep comparison.
  structuralSharing: false,
  async queryFn({ client, queryKey }): Promise<CachedContent> {
    const previous = client.getQueryData<CachedContent>(queryKey);
    const answer = await fetchContentChanges(!previous || needsFullSync(previous) ? undefined : previous.cursor);
    const next = {
      content: applySync(previous?.content, answer),
      cursor: answer.syncedAt,
      checkedAt: Date.now(),
      fingerprint: CONTENT_SCHEMA_FINGERPRINT,
    };
    await keepContent(next);
    return next;
  },
});

export async function restoreContent(client: QueryClient): Promise<void> {
  const cached = await openKeptContent();
  if (!cached) return;
  // An `updatedAt` of 0 marks the content as stale: it is shown, and synced as soon as there is a signal.
  client.setQueryData(contentQuery.queryKey, cached, { updatedAt: needsFullSync(cached) ? 0 : cached.checkedAt });
}
