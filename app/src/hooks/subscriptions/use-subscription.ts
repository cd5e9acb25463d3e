import type { SubscriptionRequest } from "@park/domain/subscriptions/subscription-schema";
import { useMutation } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { postSubscription, type SubscriptionOutcome } from "@/api/subscription-api";
import { type Subscription, subscriptionAtom } from "@/atoms/subscription-atoms";
import { useReportedSave } from "../ui/use-feedback";

export function useSubscription() {
  const [stored, store] = useAtom(subscriptionAtom);
  const reportSave = useReportedSave();
  const unconfirmedEmail = stored?.status === "done" ? undefined : stored?.email;

  // The server's list is what counts, so a full disk must not stop or fail the request.
  const remember = (subscription: Subscription | undefined) => store(subscription).catch(() => undefined);

  async function subscribe(details: SubscriptionRequest): Promise<SubscriptionOutcome> {
    const attempt = { email: details.email, subscribedAt: new Date().toISOString() };
    await remember({ ...attempt, status: "pending" });
    const outcome = await postSubscription(details);
    // A refused request changed nothing, so the record from before it still holds.
    if (outcome === "rateLimited") await remember(stored);
    else await remember({ ...attempt, status: outcome === "unconfirmed" ? "failed" : "done" });

    // When a retry finds the address on the list, the attempt that got no answer put it there.
    const isRetry = unconfirmedEmail?.toLowerCase() === details.email.toLowerCase();
    return outcome === "alreadySubscribed" && isRetry ? "subscribed" : outcome;
  }

  const request = useMutation({ mutationFn: subscribe });

  return {
    sending: request.isPending,
    // A stored success is not shown again: its owner may since have unsubscribed by the link in an e-mail.
    outcome: request.isIdle && unconfirmedEmail ? "unconfirmed" : request.data,
    email: request.variables?.email ?? stored?.email ?? "",
    subscribe: request.mutate,
    async startOver() {
      if (await reportSave(store(undefined))) request.reset();
    },
  };
}
