import type { SubscriptionRequest } from "@park/domain/subscriptions/subscription-schema";
import { useMutation } from "@tanstack/react-query";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { postSubscription, postUnsubscribe, type SubscriptionOutcome } from "@/api/subscription-api";
import { subscriptionAtom, type UnsubscribeKey, unsubscribeKeys } from "@/atoms/subscription-atoms";
import { createId } from "@/services/storage/ids";
import { useReportedSave } from "../ui/use-feedback";

const isSameAddress = (one: string | undefined, other: string) => one?.toLowerCase() === other.toLowerCase();

/** The server's list is what counts, so a full disk must not stop or fail a request. */
const ifPossible = (saving: Promise<unknown>) => saving.catch(() => undefined);

export type SubscriptionState = ReturnType<typeof useSubscription>;

export function useSubscription() {
  const [stored, store] = useAtom(subscriptionAtom);
  const keys = useAtomValue(unsubscribeKeys.allAtom);
  const saveKey = useSetAtom(unsubscribeKeys.saveAtom);
  const removeKey = useSetAtom(unsubscribeKeys.removeAtom);
  const reportSave = useReportedSave();
  const unconfirmedEmail = stored?.status === "done" ? undefined : stored?.email;
  const keyOf = (email: string) => keys.find((key) => isSameAddress(key.email, email));

  async function subscribe(details: SubscriptionRequest): Promise<SubscriptionOutcome> {
    const { email } = details;
    const attempt = { email, subscribedAt: new Date().toISOString() };
    const earlierKey = keyOf(email);
    const token = earlierKey?.token ?? createId();
    await ifPossible(saveKey({ email, token }));
    await ifPossible(store({ ...attempt, status: "pending" }));

    const { outcome, tokenHolds } = await postSubscription({ ...details, unsubscribeToken: token });
    // A refused request changed nothing, so the records from before it still hold.
    const refused = outcome === "rateLimited";
    await ifPossible(store(refused ? stored : { ...attempt, status: outcome === "unconfirmed" ? "failed" : "done" }));
    if (refused ? !earlierKey : tokenHolds === false) await ifPossible(removeKey(token));

    // When a retry finds the address on the list, the attempt that got no answer put it there.
    return outcome === "alreadySubscribed" && isSameAddress(unconfirmedEmail, email) ? "subscribed" : outcome;
  }

  async function unsubscribe({ email, token }: UnsubscribeKey) {
    const outcome = await postUnsubscribe(token);
    if (outcome === "unsubscribed" || outcome === "already_ended") {
      if (isSameAddress(stored?.email, email)) await ifPossible(store(undefined));
      await ifPossible(removeKey(token));
      joining.reset();
    }
    return outcome;
  }

  const joining = useMutation({ mutationFn: subscribe });
  const leaving = useMutation({ mutationFn: unsubscribe });

  return {
    sending: joining.isPending,
    // A stored success is not shown again: its owner may since have unsubscribed by the link in an e-mail.
    outcome: joining.isIdle && unconfirmedEmail ? "unconfirmed" : joining.data,
    email: joining.variables?.email ?? stored?.email ?? "",
    subscribe(details: SubscriptionRequest) {
      leaving.reset();
      joining.mutate(details);
    },
    async startOver() {
      if (await reportSave(store(undefined))) joining.reset();
    },

    /** The addresses that this phone can unsubscribe. One that is being sent is not among them yet. */
    keys: keys.filter(({ email }) => !(joining.isPending && isSameAddress(joining.variables.email, email))),
    /** An address that was found on the list, but that only the link in an e-mail can take off it. */
    keylessEmail: stored?.status === "done" && !keyOf(stored.email) ? stored.email : undefined,
    unsubscribe: leaving.mutate,
    /** The last request to unsubscribe. It has no outcome while it is under way. */
    leaving: leaving.variables && { email: leaving.variables.email, outcome: leaving.data },
  };
}
