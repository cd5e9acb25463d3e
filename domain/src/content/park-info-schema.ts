import { z } from "zod";
import { latLngSchema } from "../geo/lat-lng";
import { dayHoursSchema } from "../time/opening-hours";
import { parkDateSchema } from "../time/time-schema";

const ringSchema = z.array(latLngSchema);

export const parkPathSchema = z.object({
  /** `safari` is the drive through the reserve; `road` is any other way for vehicles. */
  kind: z.enum(["path", "steps", "road", "safari"]),
  walkable: z.boolean(),
  stepFree: z.boolean(),
  name: z.string().optional(),
  points: z.array(latLngSchema),
});
export type ParkPath = z.infer<typeof parkPathSchema>;

export const parkAreaSchema = z.object({
  kind: z.enum(["zone", "woods", "grass", "sand", "water", "enclosure", "plaza", "playground", "parking", "building"]),
  name: z.string().optional(),
  /** The outline, then any holes. */
  rings: z.array(ringSchema),
});
export type ParkArea = z.infer<typeof parkAreaSchema>;

const paymentSetupSchema = z.discriminatedUnion("processor", [
  z.object({ processor: z.literal("local") }),
  z.object({ processor: z.literal("stripe"), publishableKey: z.string() }),
]);
/** No server sends `unknown`: it is how the app reads a processor that is newer than itself. */
export type PaymentSetup = z.infer<typeof paymentSetupSchema> | { processor: "unknown" };

/** Each is a page of rich text. The park may not have written it. */
export const policiesSchema = z.object({ privacy: z.string().optional(), terms: z.string().optional() });
export type Policies = z.infer<typeof policiesSchema>;
export type PolicyName = keyof Policies;
export const POLICY_NAMES = policiesSchema.keyof().options;

export const parkInfoSchema = z.object({
  name: z.string(),
  timeZone: z.string(),
  address: z.string().optional(),
  phone: z.string().optional(),
  attribution: z.string().optional(),
  notice: z.object({ text: z.string(), until: parkDateSchema }).optional(),
  socialLinks: z.array(z.object({ network: z.string(), url: z.string() })),
  /** In date order. */
  openDays: z.array(dayHoursSchema),
  /** The largest part of the grounds. */
  boundary: ringSchema,
  /** Any further parts, such as those across a public road. */
  boundaryAnnexes: z.array(ringSchema),
  paths: z.array(parkPathSchema),
  areas: z.array(parkAreaSchema),
  payment: paymentSetupSchema,
  policies: policiesSchema.optional(),
});
export type ParkInfo = Omit<z.infer<typeof parkInfoSchema>, "payment"> & { payment: PaymentSetup };
