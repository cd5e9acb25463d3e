import { atom } from "jotai";
import { z } from "zod";
import { storedValue } from "./stored-records";

/** One setting for the map's directions and the planned day, so that they never disagree about steps. */
export const stepFreeAtom = storedValue({ name: "step-free", version: 1, schema: z.boolean() });

/** Stays true until the app closes, so that the visitor waits for Google's timeout only once. */
export const googleMapsFailedAtom = atom(false);
