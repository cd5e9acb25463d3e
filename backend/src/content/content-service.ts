// PLACEHOLDER(publish)
import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { ParkContent } from "@park/domain/content/sync-schema";
import type { ServerContext } from "../server/server-context";

export interface ContentService {
  /** The newest content that this process has, or undefined before the first publish. Never queries. */
  current(): ParkContent | undefined;
  stop(): Promise<void>;
}

export async function startContentService(
  _settings: Pick<ServerContext, "db" | "log" | "now"> & { payment: PaymentSetup },
): Promise<ContentService> {
  return { current: () => undefined, stop: async () => {} };
}
