import { itinerarySchema, wishSchema } from "@park/domain/planner/itinerary-schema";
import { wishKey } from "@park/domain/planner/wishes";
import type { ParkDate } from "@park/domain/time/time-schema";
import { atom } from "jotai";
import { storedCollection } from "./stored-records";

export const wishes = storedCollection({ name: "wish", version: 1, schema: wishSchema, idOf: wishKey });

export const itineraries = storedCollection({
  name: "itinerary",
  version: 1,
  schema: itinerarySchema,
  idOf: ({ date }) => date,
});

/** The date whose route the visitor last asked to see on the map. */
export const mappedDateAtom = atom<ParkDate>();
