import { findMainEntrance } from "@park/domain/paths/places";
import { openingStatus } from "@park/domain/time/opening-hours";
import { useTranslation } from "react-i18next";
import { useContent, useParkContent } from "@/hooks/content/use-content";
import { useTrialVisit } from "@/hooks/home/use-trial-visit";
import { useOpenLink } from "@/hooks/ui/use-open-link";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { drivingDirectionsUrl } from "@/services/links/external-links";
import { ContentMissing, LastUpdated } from "../shell/content-gate";
import { IconTile } from "../ui/icon-tile";
import { Notice } from "../ui/notice";
import { ParkingCard } from "../parking/parking-card";
import { RowCard } from "../ui/row-card";
import { Screen } from "../ui/screen";
import { WaitingShareCard } from "../sharing/waiting-share-card";
import { UnconfirmedPayment } from "../tickets/unconfirmed-payment";
import { DiscoverCards } from "./discover-cards";
import { HoursCard } from "./hours-card";
import { NextShows } from "./next-shows";
import { OfflineReadiness } from "./offline-readiness";
import { TrialVisitNotice } from "./trial-visit-notice";
import { VisitCards } from "./visit-cards";

export function HomeScreen() {
  const hasContent = useContent() !== undefined;
  return (
    <>
      <LastUpdated />
      <UnconfirmedPayment />
      <Screen>
        <WaitingShareCard />
        {hasContent ? (
          <ParkToday />
        ) : (
          <>
            <ContentMissing />
            <ParkingCard />
          </>
        )}
      </Screen>
    </>
  );
}

function ParkToday() {
  const { notice, openDays } = useParkContent().parkInfo;
  const now = useParkNow();
  const status = openingStatus(openDays, now);
  // "Try a visit" goes at the top while the park is closed, and while it runs, to explain the shifted clock.
  const trialComesFirst = useTrialVisit().running || status.state !== "open";

  return (
    <>
      <VisitCards />
      <HoursCard status={status} />
      {trialComesFirst && <TrialVisitNotice />}
      {notice && now.date <= notice.until && <Notice tone="accent" icon="bullhorn-outline" text={notice.text} />}
      <ParkingCard />
      <NextShows />
      <DiscoverCards />
      <DirectionsCard />
      <OfflineReadiness />
      {!trialComesFirst && <TrialVisitNotice />}
    </>
  );
}

function DirectionsCard() {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { parkInfo, mapPoints } = useParkContent();
  const entrance = findMainEntrance(mapPoints) ?? parkInfo.boundary[0];
  if (!entrance) return null;

  return (
    <RowCard
      title={t("home.directions")}
      details={[parkInfo.address]}
      leading={<IconTile icon="directions" />}
      onPress={() => openLink(drivingDirectionsUrl(entrance))}
    />
  );
}
