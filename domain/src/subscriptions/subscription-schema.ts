import { z } from "zod";
import { apiErrorSchema } from "../http/api-error-schema";
import { emailSchema, personNameSchema } from "../people/contact-schema";
import { timestampSchema } from "../time/time-schema";

export const subscriptionRequestSchema = z.object({
  email: emailSchema,
  firstName: personNameSchema.optional(),
  consent: z.boolean().refine((given) => given, "consentMissing"),
  /** A secret of the sender's making, so that it can unsubscribe even if this request's answer is lost. */
  unsubscribeToken: z.uuidv4().optional(),
});
export type SubscriptionRequest = z.infer<typeof subscriptionRequestSchema>;

export const subscriptionAnswerSchema = z.object({ status: z.literal("subscribed") });

export const alreadySubscribedSchema = apiErrorSchema.extend({
  /** The address was added with this same `unsubscribeToken`. */
  tokenHolds: z.boolean().optional(),
});

export const unsubscribeRequestSchema = z.object({ unsubscribeToken: z.uuid() });

/** `already_ended` says nothing about the address, which may have been signed up again from elsewhere. */
export const unsubscribeAnswerSchema = z.object({ status: z.enum(["unsubscribed", "already_ended"]) });
export type UnsubscribeAnswer = z.infer<typeof unsubscribeAnswerSchema>;

export const subscriberListSchema = z.object({
  subscribers: z.array(
    z.object({
      email: z.string(),
      firstName: z.string().nullable(),
      consentedAt: timestampSchema,
      unsubscribeUrl: z.string(),
    }),
  ),
});
export type Subscriber = z.infer<typeof subscriberListSchema>["subscribers"][number];
