import moment from "moment";
import { stampArt } from "@park/domain/booth/labels";
import type { TextArt } from "@park/domain/booth/scene";
import { useContent } from "../content/use-content";
import { useVisitDate } from "./use-visit-date";

export function useStamp(): TextArt {
  return stampArt(useContent()?.parkInfo.name, moment(useVisitDate()).format("LL"));
}
