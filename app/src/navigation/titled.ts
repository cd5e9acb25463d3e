import type { ParseKeys } from "i18next";
import { t } from "@/i18n/i18n";

/** A screen's options. The navigator calls this as it draws, so the title is in the language of that moment. */
export function titled(key: ParseKeys): () => { title: string } {
  return () => ({ title: t(key) });
}
