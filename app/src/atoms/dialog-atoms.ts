import { atom } from "jotai";

/** The ids of the open dialogs, from the bottom up. */
export const openDialogsAtom = atom<string[]>([]);

export const hasOpenDialogAtom = atom((get) => get(openDialogsAtom).length > 0);
