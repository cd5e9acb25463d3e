import type { Subscriber, SubscriptionRequest } from "@park/domain/subscriptions/subscription-schema";
import type { Database } from "../db/database";
import { ApiError } from "../http/api-error";
import {
  asSubscriberKey,
  deleteSubscriber,
  findSubscriber,
  insertSubscriber,
  readSubscriberPages,
} from "./subscription-store";

export const UNSUBSCRIBE_PATH = "/subscriptions/unsubscribe";

export interface SubscriptionContext {
  db: Database;
  now(): number;
  publicUrl(): string;
}

export function createSubscriptionService({ db, now, publicUrl }: SubscriptionContext) {
  return {
    async subscribe({ email, firstName, unsubscribeToken }: SubscriptionRequest): Promise<void> {
      const mailbox = asSubscriberKey(email);
      const subscriber = {
        email: mailbox,
        firstName: firstName || null,
        consentedAt: new Date(now()),
        unsubscribeToken,
      };
      if (await insertSubscriber(db, subscriber)) return;

      // The token on the list is never replaced, or knowing an address would be enough to unsubscribe it.
      const holder = unsubscribeToken ? await findSubscriber(db, unsubscribeToken) : undefined;
      if (holder && holder.email !== mailbox) {
        throw new ApiError(400, "invalid", "Make a new unsubscribeToken for each address.");
      }
      throw new ApiError(409, "already_subscribed", "You're already on the list.", {
        tokenHolds: holder !== undefined,
      });
    },

    async *listInPages(): AsyncGenerator<Subscriber[]> {
      for await (const page of readSubscriberPages(db)) {
        yield page.map(({ email, firstName, consentedAt, unsubscribeToken }) => ({
          email,
          firstName,
          consentedAt: consentedAt.toISOString(),
          unsubscribeUrl: `${publicUrl()}${UNSUBSCRIBE_PATH}/${unsubscribeToken}`,
        }));
      }
    },

    isSubscribed: async (token: string) => (await findSubscriber(db, token)) !== undefined,

    /** Forgets the person altogether, so signing up again records a new consent. */
    unsubscribe: (token: string) => deleteSubscriber(db, token),
  };
}
