import type { OpenDay } from "@park/domain/time/opening-hours";
import type { DayOptions } from "@park/domain/planner/itinerary-schema";
import { useSetAtom } from "jotai";
import { type PropsWithChildren, useState } from "react";
import { useTranslation } from "react-i18next";
import { stepFreeAtom } from "@/atoms/map-atoms";
import { useDayChoices } from "@/hooks/planner/use-day-choices";
import { useOpenMyPlan } from "@/hooks/planner/use-open-my-plan";
import { usePlanDay } from "@/hooks/planner/use-plan-day";
import { useReportedSave } from "@/hooks/ui/use-feedback";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { DayOptionsCard } from "./day-options-card";
import { WishPicker } from "./wish-picker";

/** The form for one day. Its children hold the date chips, and are shown above the rest. */
export function PlanDayForm({ day, children }: PropsWithChildren<{ day: OpenDay }>) {
  const { t } = useTranslation();
  const openMyPlan = useOpenMyPlan();
  const reportSave = useReportedSave();
  const setStepFree = useSetAtom(stepFreeAtom);
  const choices = useDayChoices(day.date);
  const { options: initial, planning, plan } = usePlanDay(day);
  const [editsByDate, setEditsByDate] = useState<Record<string, Partial<DayOptions>>>({});
  const options = { ...initial, ...editsByDate[day.date] };
  const fixedCount = choices.stars.length + choices.meetings.length;
  const highlights = choices.wishes.length === 0;

  function edit({ stepFree, ...change }: Partial<DayOptions>) {
    // The map uses the same step-free setting, so that "Walk there" takes the way that was planned.
    if (stepFree !== undefined) void reportSave(setStepFree(stepFree));
    setEditsByDate({ ...editsByDate, [day.date]: { ...editsByDate[day.date], ...change } });
  }

  async function submit(withHighlights: boolean) {
    if (await plan({ options, highlights: withHighlights })) openMyPlan(day.date);
  }

  const footer = (
    <>
      <Button
        icon={highlights ? "creation" : "map-marker-path"}
        label={t(highlights ? "planner.planHighlights" : "planner.title")}
        busy={planning}
        onPress={() => submit(highlights)}
      />
      {highlights && fixedCount > 0 && (
        <Button kind="text" label={t("planner.planStarsOnly")} disabled={planning} onPress={() => submit(false)} />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      {children}
      <DayOptionsCard day={day} options={options} onChange={edit} />
      {fixedCount > 0 && <Notice icon="star" text={t("planner.form.fixed", { count: fixedCount })} />}
      <WishPicker choices={choices} />
    </Screen>
  );
}
