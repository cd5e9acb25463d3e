import { type SubscriptionRequest, subscriptionAnswerSchema } from "@park/domain/subscriptions/subscription-schema";
import { apiClient, errorCodeOf } from "./api-client";

export type SubscriptionOutcome = "subscribed" | "alreadySubscribed" | "rateLimited" | "unconfirmed";

/** `unconfirmed` means that no answer came from the backend, which may still have added the address. */
export async function postSubscription(request: SubscriptionRequest): Promise<SubscriptionOutcome> {
  try {
    const { data } = await apiClient.post<unknown>("/subscriptions", request);
    return subscriptionAnswerSchema.parse(data).status;
  } catch (error) {
    const code = errorCodeOf(error);
    if (code === "already_subscribed") return "alreadySubscribed";
    return code === "rate_limited" ? "rateLimited" : "unconfirmed";
  }
}
