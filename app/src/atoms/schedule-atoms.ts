import { planItemSchema, meetingSchema } from "@park/domain/schedule/plan-schema";
import { atom } from "jotai";
import { storedCollection } from "./stored-records";

export const planItems = storedCollection({
  name: "plan-item",
  version: 1,
  schema: planItemSchema,
  idOf: ({ scheduleItemId }) => scheduleItemId,
});

export const meetings = storedCollection({ name: "meeting", version: 1, schema: meetingSchema, idOf: ({ id }) => id });

/** Whether the system lets the app notify. Unknown until it has been read. */
export const canNotifyAtom = atom<boolean>();
