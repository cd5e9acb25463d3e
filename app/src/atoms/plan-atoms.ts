import { planItemSchema } from "@park/domain/plan/plan-schema";
import { storedCollection } from "./stored-records";

export const planItems = storedCollection({
  name: "plan-item",
  version: 1,
  schema: planItemSchema,
  idOf: ({ scheduleItemId }) => scheduleItemId,
});
