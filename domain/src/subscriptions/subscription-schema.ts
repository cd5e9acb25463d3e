import { z } from "zod";
import { emailSchema, personNameSchema } from "../people/contact-schema";
import { timestampSchema } from "../time/time-schema";

export const subscriptionRequestSchema = z.object({
  email: emailSchema,
  firstName: personNameSchema.optional(),
  consent: z.boolean().refine((given) => given, "consentMissing"),
});
export type SubscriptionRequest = z.infer<typeof subscriptionRequestSchema>;

export const subscriptionAnswerSchema = z.object({ status: z.literal("subscribed") });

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
