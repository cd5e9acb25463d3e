import { applySync } from "@park/domain/content/apply-sync";
import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { fetchContentChanges } from "@/api/content-api";
import { CONTENT_STALE_MS } from "@/constants/timing";
import type { CachedContent } from "@/services/storage/content-cache";
import { keepContent, openKeptContent } from "@/services/storage/content-keeper";

export const contentQuery = queryOptions({
  queryKey: ["content"],
  staleTime: CONTENT_STALE_MS,
  gcTime: Infinity,
  // `applySync` keeps the identity of what is unchanged, without a deep comparison.
  structuralSharing: false,
  async queryFn({ client, queryKey }): Promise<CachedContent> {
    const previous = client.getQueryData<CachedContent>(queryKey);
    const answer = await fetchContentChanges(previous?.cursor);
    const next = { content: applySync(previous?.content, answer), cursor: answer.syncedAt, checkedAt: Date.now() };
    await keepContent(next);
    return next;
  },
});

export async function restoreContent(client: QueryClient): Promise<void> {
  const cached = await openKeptContent();
  if (cached) client.setQueryData(contentQuery.queryKey, cached, { updatedAt: cached.checkedAt });
}
