import moment from "moment";
import { stampArt } from "@/utils/booth/labels";
import type { TextArt } from "@/utils/booth/scene";
import { useContent } from "../content/use-content";
import { useVisitDate } from "./use-visit-date";

export function useStamp(): TextArt {
  return stampArt(useContent()?.parkInfo.name, moment(useVisitDate()).format("LL"));
}
