import { type SubscriptionRequest, subscriptionAnswerSchema } from "@park/domain/subscriptions/subscription-schema";
import { apiClient, errorCodeOf } from "./api-client";

export async function postSubscription(request: SubscriptionRequest): Promise<"subscribed" | "alreadySubscribed"> {
  try {
    const { data } = await apiClient.post<unknown>("/subscriptions", request);
    return subscriptionAnswerSchema.parse(data).status;
  } catch (error) {
    if (errorCodeOf(error) === "already_subscribed") return "alreadySubscribed";
    throw error;
  }
}
