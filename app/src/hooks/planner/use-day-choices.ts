import type { DayChoices } from "@park/domain/planner/day-request";
import { findWishSubject } from "@park/domain/planner/wishes";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { wishes } from "@/atoms/planner-atoms";
import { meetings , planItems } from "@/atoms/schedule-atoms";
import { useParkContent } from "../content/use-content";

export function useDayChoices(date: ParkDate): DayChoices {
  const { t } = useTranslation();
  const park = useParkContent();
  const onDate = (record: { date: ParkDate }) => record.date === date;

  return {
    park,
    date,
    wishes: useAtomValue(wishes.allAtom).filter((wish) => findWishSubject(park, wish)),
    stars: useAtomValue(planItems.allAtom)
      .filter(onDate)
      .map(({ scheduleItemId }) => scheduleItemId),
    meetings: useAtomValue(meetings.allAtom)
      .filter(onDate)
      .map(({ id, time, note, position, mapPointId }) => {
        return { id, time, mapPointId, title: note || t("planner.meeting"), ...position };
      }),
  };
}
