import type { DayChoices } from "@park/domain/planner/day-request";
import { findWishSubject } from "@park/domain/planner/wishes";
import type { ParkDate } from "@park/domain/time/time-schema";
import { atom, type Getter, useAtomValue } from "jotai";
import { useMemo } from "react";
import { wishes } from "@/atoms/planner-atoms";
import { meetings, planItems } from "@/atoms/schedule-atoms";
import { t } from "@/i18n/i18n";
import { useParkContent } from "../content/use-content";

export function useDayChoices(date: ParkDate): DayChoices {
  const park = useParkContent();
  return useAtomValue(useMemo(() => atom((get) => readDayChoices(get, park, date)), [date, park]));
}

export function readDayChoices(get: Getter, park: DayChoices["park"], date: ParkDate): DayChoices {
  const onDate = (record: { date: ParkDate }) => record.date === date;
  return {
    park,
    date,
    wishes: get(wishes.allAtom).filter((wish) => findWishSubject(park, wish)),
    stars: get(planItems.allAtom)
      .filter(onDate)
      .map(({ scheduleItemId }) => scheduleItemId),
    meetings: get(meetings.allAtom)
      .filter(onDate)
      .map(({ id, time, note, position, mapPointId }) => {
        return { id, time, mapPointId, title: note || t("planner.meeting"), ...position };
      }),
  };
}
