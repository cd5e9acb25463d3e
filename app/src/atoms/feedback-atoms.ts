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
  /** Makes the cancel button the filled one, for a question that most people should turn down. */
  safeChoiceFirst?: boolean;
}

/** A question is dismissed by a tap outside, Back, Escape, or another question taking its place. */
export type Answer = "confirmed" | "cancelled" | "dismissed";

export const confirmationAtom = atom<(Question & { resolve: (answer: Answer) => void }) | null>(null);

export const askAtom = atom(null, (get, set, question: Question) => {
  get(confirmationAtom)?.resolve("dismissed");
  return new Promise<Answer>((resolve) => set(confirmationAtom, { ...question, resolve }));
});
