import { atom } from "jotai";

/** Lasts until the app closes, so that no other map makes the visitor wait through the same timeout. */
export const googleMapsFailedAtom = atom(false);
