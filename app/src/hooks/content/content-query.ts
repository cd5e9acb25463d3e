import { applySync } from "@park/domain/content/apply-sync";
import { type QueryClient, queryOptions } from "@tanstack/react-query";
import { fetchContentChanges } from "@/api/content-api";
import { CONTENT_STALE_MS } from "@/constants/timing";
import {
  type CachedContent,
  confirmCachedContent,
  readCachedContent,
  writeCachedContent,
} from "@/services/storage/content-cache";

export interface ContentSnapshot extends CachedContent {
  /** False when the phone had no room: the content is shown, but will not outlast the app. */
  stored: boolean;
}

export const contentQuery = queryOptions({
  queryKey: ["content"],
  staleTime: CONTENT_STALE_MS,
  gcTime: Infinity,
  // `applySync` keeps the identity of what is unchanged, without a deep comparison.
  structuralSharing: false,
  async queryFn({ client, queryKey }): Promise<ContentSnapshot> {
    const previous = client.getQueryData<ContentSnapshot>(queryKey);
    const answer = await fetchContentChanges(previous?.cursor);
    const next = { content: applySync(previous?.content, answer), cursor: answer.syncedAt, checkedAt: Date.now() };

    const unchanged = previous?.stored && previous.content === next.content;
    const storing = unchanged ? confirmCachedContent(next) : writeCachedContent(next);
    return {
      ...next,
      stored: await storing.then(
        () => true,
        () => false,
      ),
    };
  },
});

export async function restoreContent(client: QueryClient): Promise<void> {
  const cached = await readCachedContent();
  if (!cached) return;
  client.setQueryData(contentQuery.queryKey, { ...cached, stored: true }, { updatedAt: cached.checkedAt });
}
