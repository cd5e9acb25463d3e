import type { ParkContent } from "@park/domain/content/sync-schema";
import type { Capacities } from "@park/domain/orders/capacities";
import { toParkMoment } from "@park/domain/time/park-time";
import { LRUCache } from "lru-cache";
import type { Logger } from "pino";
import { readHead, readHistory } from "./content-store";
import { type ContentSettings, rollForward } from "./content-versions";
import { imageKeyOf } from "./image-address";
import { readImage } from "./image-store";
import { expandCapacities } from "./park-calendar";
import { createRefresher } from "./refresher";
import { createSyncAnswers, type SyncAnswers } from "./sync-answers";

const POLL_MS = 1_000;
const IMAGE_CACHE_BYTES = 64 * 2 ** 20;

/** What is on sale, on which days, and how much of it. */
export type Offer = Pick<ParkContent, "parkInfo" | "ticketTypes"> & { capacities: Capacities };

export interface ContentService {
  /** The newest content that this process has, or undefined before the first publish. Never queries. */
  current(): ParkContent | undefined;
  /** What that content puts on sale. It is the same object until the next version. Never queries. */
  offer(): Offer | undefined;
  /** That content as answers to a sync. Never queries. */
  answers(): SyncAnswers | undefined;
  /** The park's time zone. Nothing is sold before the first publish, so until then UTC will do. */
  timeZone(): string;
  /** The bytes behind a root-relative URL in the content. */
  image(url: string): Promise<Buffer | undefined>;
  /** Catches up with other servers and with the park's date, as happens every second anyway. Never rejects. */
  refresh(): Promise<void>;
  stop(): Promise<void>;
}

/** Holds the content in memory, so that it is served at the same speed whatever happens to the database. */
export async function startContentService(settings: ContentSettings & { log: Logger }): Promise<ContentService> {
  const { db, log, now } = settings;
  let held: { content: ParkContent; offer: Offer; answers: SyncAnswers } | undefined;

  async function catchUp(): Promise<void> {
    let head = await readHead(db);
    if (head && held && head.date < toParkMoment(now(), held.content.parkInfo.timeZone).date) {
      await rollForward(settings);
      head = await readHead(db);
    }
    if (head?.syncedAt === held?.answers.syncedAt) return;
    const history = await readHistory(db);
    if (!history) return;
    const { syncedAt, content, versions, source, date } = history;
    held = {
      content,
      offer: {
        parkInfo: content.parkInfo,
        ticketTypes: content.ticketTypes,
        capacities: expandCapacities(source, date),
      },
      answers: createSyncAnswers({ syncedAt, content, versions }),
    };
  }

  // The payment settings, and the code that builds the content, may have changed since the last start.
  await rollForward(settings);
  await catchUp();

  const refresher = createRefresher(catchUp, (err) => log.warn({ err }, "cannot check for new content"));
  const { refresh } = refresher;
  const poll = setInterval(refresh, POLL_MS).unref();
  const images = new LRUCache<string, Buffer>({
    maxSize: IMAGE_CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length || 1,
    ignoreFetchAbort: true,
    fetchMethod: (key) => readImage(db, key),
  });

  return {
    current: () => held?.content,
    offer: () => held?.offer,
    answers: () => held?.answers,
    timeZone: () => held?.content.parkInfo.timeZone ?? "UTC",
    async image(url) {
      const key = imageKeyOf(url);
      return key ? images.fetch(key) : undefined;
    },
    refresh,
    async stop() {
      clearInterval(poll);
      await refresher.settled();
    },
  };
}
