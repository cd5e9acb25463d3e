import {
  alreadySubscribedSchema,
  type SubscriptionRequest,
  subscriptionAnswerSchema,
  type UnsubscribeAnswer,
  unsubscribeAnswerSchema,
} from "@park/domain/subscriptions/subscription-schema";
import { isAxiosError } from "axios";
import { apiClient, errorCodeOf } from "./api-client";

/** `unconfirmed` means that no answer came from the backend, which may still have done what was asked. */
type Failure = "rateLimited" | "unconfirmed";
export type SubscriptionOutcome = "subscribed" | "alreadySubscribed" | Failure;
export type UnsubscribeOutcome = UnsubscribeAnswer["status"] | Failure;

const failureOf = (error: unknown): Failure => (errorCodeOf(error) === "rate_limited" ? "rateLimited" : "unconfirmed");

/** `tokenHolds` tells whether the request's token can unsubscribe the address, if the answer says. */
export async function postSubscription(
  request: SubscriptionRequest,
): Promise<{ outcome: SubscriptionOutcome; tokenHolds?: boolean }> {
  try {
    const { data } = await apiClient.post<unknown>("/subscriptions", request);
    return { outcome: subscriptionAnswerSchema.parse(data).status, tokenHolds: true };
  } catch (error) {
    const refusal = isAxiosError(error) ? alreadySubscribedSchema.safeParse(error.response?.data).data : undefined;
    return refusal?.code === "already_subscribed"
      ? { outcome: "alreadySubscribed", tokenHolds: refusal.tokenHolds ?? false }
      : { outcome: failureOf(error) };
  }
}

export async function postUnsubscribe(unsubscribeToken: string): Promise<UnsubscribeOutcome> {
  try {
    const { data } = await apiClient.post<unknown>("/subscriptions/unsubscribe", { unsubscribeToken });
    return unsubscribeAnswerSchema.parse(data).status;
  } catch (error) {
    return failureOf(error);
  }
}
