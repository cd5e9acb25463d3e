import type { Itinerary } from "@park/domain/planner/itinerary-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { useDayStatus } from "@/hooks/planner/use-day-status";
import { useItinerary, usePlannableDays } from "@/hooks/planner/use-itinerary";
import { Section } from "../ui/section";
import { ClashNotices } from "./clash-notices";
import { DaySummaryCard } from "./day-summary-card";
import { DayTimeline } from "./day-timeline";
import { LeftOutSection } from "./left-out-section";
import { PlanInvitationCard } from "./plan-invitation-card";
import { ReplanNotice } from "./replan-notice";

/** The top of My plan: the date's itinerary, or the offer to make one. */
export function ItinerarySection({ date }: { date: ParkDate }) {
  const itinerary = useItinerary(date);
  const day = usePlannableDays().find((candidate) => candidate.date === date);
  if (itinerary) return <PlannedDay itinerary={itinerary} />;
  return day ? <PlanInvitationCard day={day} /> : null;
}

function PlannedDay({ itinerary }: { itinerary: Itinerary }) {
  const { t } = useTranslation();
  const status = useDayStatus(itinerary);

  return (
    <>
      <Section title={t("planner.day.title")}>
        <ReplanNotice status={status} />
        <DaySummaryCard itinerary={itinerary} status={status} />
        <ClashNotices leftOut={itinerary.leftOut} />
        <DayTimeline itinerary={itinerary} status={status} />
      </Section>
      <LeftOutSection itinerary={itinerary} />
    </>
  );
}
