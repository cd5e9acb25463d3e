import type { OpenDay } from "@park/domain/time/opening-hours";
import { useTranslation } from "react-i18next";
import type { DayStatus } from "@/hooks/planner/use-day-status";
import { useReplan } from "@/hooks/planner/use-replan";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** Says why the itinerary is out of date, and offers a replan. Nothing changes until the visitor accepts. */
export function ReplanNotice({ status: { parkNews, advice, replannableDay } }: { status: DayStatus }) {
  const { t } = useTranslation();
  const offer = replannableDay && <ReplanButton day={replannableDay} />;

  if (parkNews.length > 0) {
    return <Notice tone="error" title={t("planner.alerts.scheduleTitle")} text={parkNews.join("\n")} actions={offer} />;
  }
  return advice ? <Notice text={advice} actions={offer} /> : null;
}

function ReplanButton({ day }: { day: OpenDay }) {
  const { t } = useTranslation();
  const { planning, replan } = useReplan(day);
  return <Button kind="text" icon="refresh" label={t("planner.day.replan")} busy={planning} onPress={replan} />;
}
