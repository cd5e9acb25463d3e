import type { Format } from "@park/domain/text/format";
import { useAtomValue } from "jotai";
import { formatAtomFor } from "@/atoms/format-atoms";
import { useContent } from "../content/use-content";

/** Writes times, dates and distances as this phone is set to. A new one comes when a setting or the day changes. */
export function useFormat(): Format {
  return useAtomValue(formatAtomFor(useContent()?.parkInfo.timeZone));
}
