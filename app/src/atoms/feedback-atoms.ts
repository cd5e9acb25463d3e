import { atom } from "jotai";

export interface SnackbarMessage {
  text: string;
  action?: { label: string; onPress: () => void };
}

export const shownMessageAtom = atom<SnackbarMessage | null>(null);

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const confirmationAtom = atom<(Question & { resolve: (confirmed: boolean) => void }) | null>(null);

export const askAtom = atom(null, (get, set, question: Question) => {
  get(confirmationAtom)?.resolve(false);
  return new Promise<boolean>((resolve) => set(confirmationAtom, { ...question, resolve }));
});
