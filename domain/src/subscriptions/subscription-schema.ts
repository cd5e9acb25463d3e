import { z } from "zod";
import { emailSchema, personNameSchema } from "../people/contact-schema";

export const subscriptionRequestSchema = z.object({
  email: emailSchema,
  firstName: personNameSchema.optional(),
  consent: z.boolean().refine((given) => given, "consentMissing"),
});
export type SubscriptionRequest = z.infer<typeof subscriptionRequestSchema>;
