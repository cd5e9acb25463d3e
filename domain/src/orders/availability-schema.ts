import { z } from "zod";
import { parkDateSchema } from "../time/time-schema";

const scarcitySchema = z.enum(["few_left", "sold_out"]);
export type Scarcity = z.infer<typeof scarcitySchema>;

/** Lists only what is scarce, and gives no counts. */
export const availabilitySchema = z.object({
  days: z.array(z.object({ date: parkDateSchema, status: scarcitySchema })),
  ticketTypes: z.array(z.object({ date: parkDateSchema, ticketTypeId: z.string(), status: scarcitySchema })),
});
export type Availability = z.infer<typeof availabilitySchema>;
