import { stampArt } from "@park/domain/booth/labels";
import type { TextArt } from "@park/domain/booth/scene";
import { useContent } from "../content/use-content";
import { useFormat } from "../ui/use-format";
import { useVisitDate } from "./use-visit-date";

export function useStamp(): TextArt {
  const format = useFormat();
  return stampArt(useContent()?.parkInfo.name, format.date(useVisitDate(), "stamp"));
}
