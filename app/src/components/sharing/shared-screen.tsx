import type { Share } from "@park/domain/sharing/share-schema";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { idOfShare, newestWaitingFirstAtom, openedShareAtom } from "@/atoms/sharing-atoms";
import { useContent } from "@/hooks/content/use-content";
import { Button } from "../ui/button";
import { ContentGate } from "../shell/content-gate";
import { EmptyView } from "../ui/empty-view";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { MeetingOffer } from "./meeting-offer";
import { ParkingOffer } from "./parking-offer";
import { PlanOffer } from "./plan-offer";
import { TicketOffer } from "./ticket-offer";

export function SharedScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // After a browser's reload the fragment is gone, but the share is still waiting.
  const [waiting] = useAtomValue(newestWaitingFirstAtom);
  const opened = useAtomValue(openedShareAtom) ?? (waiting && { share: waiting });
  if (opened && "share" in opened) return <Offer key={idOfShare(opened.share)} share={opened.share} />;

  const problem = opened?.problem ?? "nothing";
  const scan = () => navigation.dispatch(StackActions.replace("Scan"));
  return (
    <Screen footer={<Button icon="qrcode-scan" label={t("sharing.scan.title")} onPress={scan} />}>
      <EmptyView
        announced
        icon="link-variant-off"
        title={t(`sharing.received.${problem}.title`)}
        hint={t(`sharing.received.${problem}.hint`)}
      />
    </Screen>
  );
}

function Offer({ share }: { share: Share }) {
  const { t } = useTranslation();
  const hasContent = useContent() !== undefined;
  const isStored = useAtomValue(newestWaitingFirstAtom).some((waiting) => idOfShare(waiting) === idOfShare(share));
  if (share.kind === "ticket") return <TicketOffer share={share} />;
  if (share.kind === "parking") return <ParkingOffer share={share} />;

  return (
    <>
      {!hasContent && isStored && <Notice icon="inbox-arrow-down-outline" text={t("sharing.received.kept")} />}
      <ContentGate>{share.kind === "plan" ? <PlanOffer share={share} /> : <MeetingOffer share={share} />}</ContentGate>
    </>
  );
}
