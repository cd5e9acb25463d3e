import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { usePlannableDays } from "@/hooks/planner/use-itinerary";
import { useFormat } from "@/hooks/ui/use-format";
import { Chip, ChipRow } from "../ui/chip";
import { EmptyView } from "../ui/empty-view";
import { PlanDayForm } from "./plan-day-form";

const DAYS_OFFERED = 14;

export function PlanDayScreen({ route }: StaticScreenProps<{ date?: string } | undefined>) {
  const { t } = useTranslation();
  const format = useFormat();
  const plannable = usePlannableDays();
  // The chips begin at the date that was asked for, however far ahead it is.
  const asked = plannable.findIndex(({ date }) => date === route.params?.date);
  const days = plannable.slice(Math.max(0, asked)).slice(0, DAYS_OFFERED);
  const [chosenDate, setChosenDate] = useState<string>();
  const day = days.find(({ date }) => date === chosenDate) ?? days[0];

  if (!day) {
    return (
      <EmptyView
        icon="calendar-remove-outline"
        title={t("planner.form.nothingToPlan")}
        hint={t("planner.form.nothingToPlanHint")}
      />
    );
  }
  return (
    <PlanDayForm day={day}>
      <ChipRow>
        {days.map(({ date }) => (
          <Chip
            key={date}
            role="radio"
            label={format.day(date, "short")}
            selected={date === day.date}
            onPress={() => setChosenDate(date)}
          />
        ))}
      </ChipRow>
    </PlanDayForm>
  );
}
