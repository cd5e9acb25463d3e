import { useTranslation } from "react-i18next";
import { useContent, useParkContent } from "@/hooks/content/use-content";
import { useOpenLink } from "@/hooks/use-open-link";
import { useParkNow } from "@/hooks/use-park-now";
import { drivingDirectionsUrl } from "@/services/directions";
import { ContentMissing, LastUpdated } from "../content-gate";
import { IconTile } from "../icon-tile";
import { Notice } from "../notice";
import { ParkingCard } from "../parking/parking-card";
import { RowCard } from "../row-card";
import { Screen } from "../screen";
import { WaitingShareCard } from "../sharing/waiting-share-card";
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
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { parkInfo, mapPoints } = useParkContent();
  const today = useParkNow().date;
  const { notice, address, boundary } = parkInfo;
  const entrance = mapPoints.find(({ mainEntrance }) => mainEntrance) ?? boundary[0];

  return (
    <>
      <VisitCards />
      <HoursCard />
      {notice && today <= notice.until && <Notice tone="accent" icon="bullhorn-outline" text={notice.text} />}
      <ParkingCard />
      <NextShows />
      {entrance && (
        <RowCard
          title={t("home.directions")}
          details={[address]}
          leading={<IconTile icon="directions" />}
          onPress={() => openLink(drivingDirectionsUrl(entrance))}
        />
      )}
      <OfflineReadiness />
      <TrialVisitNotice />
    </>
  );
}
