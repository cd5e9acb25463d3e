import { timestampSchema } from "@park/domain/time/time-schema";
import { z } from "zod";
import { storedCollection, storedValue } from "./stored-records";

const subscriptionSchema = z.object({
  email: z.string(),
  subscribedAt: timestampSchema,
  status: z.enum(["pending", "done", "failed"]),
});

/** The latest attempt to subscribe. */
export const subscriptionAtom = storedValue({ name: "subscription", version: 1, schema: subscriptionSchema });

const unsubscribeKeySchema = z.object({ email: z.string(), token: z.string() });
export type UnsubscribeKey = z.infer<typeof unsubscribeKeySchema>;

/** The secret that takes an address off the list, for each address that this phone may have added. */
export const unsubscribeKeys = storedCollection({
  name: "unsubscribe-key",
  version: 1,
  schema: unsubscribeKeySchema,
  idOf: ({ token }) => token,
});
