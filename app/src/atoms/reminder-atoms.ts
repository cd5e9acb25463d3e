import { atom } from "jotai";

/** Whether the system lets the app notify. Unknown until it has been read. */
export const canNotifyAtom = atom<boolean>();
