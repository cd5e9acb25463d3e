import { atom } from "jotai";

/** The ids of the open dialogs, from the bottom up. */
export const openDialogsAtom = atom<string[]>([]);

export const hasOpenDialogAtom = atom((get) => get(openDialogsAtom).length > 0);

/** How much of the top screen is taken by a footer of buttons. */
export const footerHeightAtom = atom(0);
