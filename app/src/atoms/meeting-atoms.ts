import { meetingSchema } from "@park/domain/plan/plan-schema";
import { storedCollection } from "./stored-records";

export const meetings = storedCollection({ name: "meeting", version: 1, schema: meetingSchema, idOf: ({ id }) => id });
