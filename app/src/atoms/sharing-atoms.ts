import type { DecodedShare } from "@park/domain/sharing/share-codec";
import { shareSchema, type Share } from "@park/domain/sharing/share-schema";
import { atom } from "jotai";
import { z } from "zod";
import { storedCollection } from "./stored-records";

/** Equal shares have equal ids, so a link that is opened twice is stored once. */
export const idOfShare = (share: Share) => JSON.stringify(share);

/** Shares that the visitor has received and not yet accepted or declined. */
export const waitingShares = storedCollection({
  name: "waiting-share",
  version: 1,
  schema: z.object({ share: shareSchema, receivedAt: z.number() }),
  idOf: ({ share }) => idOfShare(share),
});

export const newestWaitingFirstAtom = atom((get) =>
  [...get(waitingShares.allAtom)].sort((a, b) => b.receivedAt - a.receivedAt).map(({ share }) => share),
);

/** The share that the Shared screen shows. A route parameter would expose it in the browser's address. */
export const openedShareAtom = atom<DecodedShare>();

export const receiveShareAtom = atom(null, (_get, set, received: DecodedShare) => {
  set(openedShareAtom, received);
  if ("problem" in received) return;
  // On a full disk the offer still shows, and accepting it reports the failure.
  set(waitingShares.saveAtom, { share: received.share, receivedAt: Date.now() }).catch(() => {});
});
