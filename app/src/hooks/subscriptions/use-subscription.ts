import type { SubscriptionRequest } from "@park/domain/subscriptions/subscription-schema";
import { useMutation } from "@tanstack/react-query";
import { useAtom } from "jotai";
import { postSubscription } from "@/api/subscription-api";
import { type Subscription, subscriptionAtom } from "@/atoms/subscription-atoms";
import { useReportedSave } from "../ui/use-feedback";

export function useSubscription() {
  const [stored, store] = useAtom(subscriptionAtom);
  const reportSave = useReportedSave();

  // The server's list is what counts, so a full disk must not stop or fail the request.
  const remember = (email: string, status: Subscription["status"]) =>
    store({ email, status, subscribedAt: new Date().toISOString() }).catch(() => undefined);

  const request = useMutation({
    mutationFn: (details: SubscriptionRequest) => postSubscription(details),
    onMutate: ({ email }) => remember(email, "pending"),
    onSettled: (outcome, _error, { email }) => remember(email, outcome ? "done" : "failed"),
  });

  function currentStatus(): Subscription["status"] | undefined {
    // A request that was pending when the app closed will never be answered.
    if (request.isIdle) return stored?.status === "pending" ? "failed" : stored?.status;
    if (request.isPending) return "pending";
    return request.isSuccess ? "done" : "failed";
  }

  return {
    status: currentStatus(),
    email: request.variables?.email ?? stored?.email ?? "",
    outcome: request.data ?? "subscribed",
    subscribe: request.mutate,
    async startOver() {
      if (await reportSave(store(undefined))) request.reset();
    },
  };
}
