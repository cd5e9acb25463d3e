import { timestampSchema } from "@park/domain/time/time-schema";
import { z } from "zod";
import { storedValue } from "./stored-records";

const subscriptionSchema = z.object({
  email: z.string(),
  subscribedAt: timestampSchema,
  status: z.enum(["pending", "done", "failed"]),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const subscriptionAtom = storedValue({ name: "subscription", version: 1, schema: subscriptionSchema });
