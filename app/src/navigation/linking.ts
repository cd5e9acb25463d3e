import type { DecodedShare } from "@park/domain/sharing/share-codec";
import { findAppPath, readSharePath } from "@park/domain/sharing/share-link";
import { watchIncomingLinks } from "@/services/links/incoming-links";
import { LINK_PREFIXES } from "@/utils/public-link";

/** Call once per launch. A friend's share goes to `receive`, and the navigator sees only the address without it. */
export function createLinking(receive: (received: DecodedShare) => void) {
  return {
    prefixes: LINK_PREFIXES,
    // Whatever a link opens has Home behind it.
    config: { initialRouteName: "Tabs" },
    ...watchIncomingLinks((url) => {
      const received = readSharePath(findAppPath(url, LINK_PREFIXES) ?? "");
      if (received) receive(received);
    }),
  };
}
