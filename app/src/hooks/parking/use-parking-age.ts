import { toDeviceMoment } from "@park/domain/time/park-time";
import { useAtomValue } from "jotai";
import moment from "moment";
import { useTranslation } from "react-i18next";
import { clockOffsetAtom, nowAtom } from "@/atoms/clock-atoms";
import type { ParkingSpot } from "@/atoms/parking-atoms";
import { useFormat } from "../ui/use-format";

/** Goes by the phone's own calendar, since parking works before any park content has arrived. */
export function useParkingAge(): (spot: ParkingSpot) => { text: string; isOld: boolean } {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useAtomValue(nowAtom) - useAtomValue(clockOffsetAtom);

  return ({ savedAt }) => {
    const days = moment(now).startOf("day").diff(moment(savedAt).startOf("day"), "days");
    return days > 0
      ? { text: t("parking.savedEarlier", { count: days }), isOld: true }
      : {
          text: t("parking.savedToday", { time: format.time(toDeviceMoment(Date.parse(savedAt)).time) }),
          isOld: false,
        };
  };
}
