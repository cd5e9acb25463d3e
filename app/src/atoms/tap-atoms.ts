import { atom } from "jotai";

/** Where a tap landed, in dp from the window's corner. */
export interface TapPlace {
  pageX: number;
  pageY: number;
}

/** The two taps of a double tap land within this many dp of each other. Neighboring controls are 44 apart. */
export const DOUBLE_TAP_REACH = 30;

/** The last tap, for as long as another in the same place would make it a double tap. `TapShield` clears it. */
export const recentTapAtom = atom<TapPlace | null>(null);

export function isSamePlace(first: TapPlace, second: TapPlace): boolean {
  return Math.max(Math.abs(first.pageX - second.pageX), Math.abs(first.pageY - second.pageY)) < DOUBLE_TAP_REACH;
}
