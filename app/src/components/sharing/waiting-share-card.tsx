import type { Share } from "@park/domain/sharing/share-schema";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { idOfShare, newestWaitingFirstAtom, openedShareAtom } from "@/atoms/sharing-atoms";
import type { IconName } from "@/constants/fonts";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";

const ICONS: Record<Share["kind"], IconName> = {
  plan: "star-outline",
  meeting: "account-multiple-outline",
  parking: "car-outline",
  ticket: "ticket-account",
};

/** A row for each share that has not been answered. */
export function WaitingShareCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setOpened = useSetAtom(openedShareAtom);

  function open(share: Share) {
    setOpened({ share });
    navigation.navigate("Shared");
  }

  return useAtomValue(newestWaitingFirstAtom).map((share) => (
    <RowCard
      key={idOfShare(share)}
      title={t(`sharing.${share.kind}.offer`)}
      details={[t("sharing.received.waiting")]}
      leading={<IconTile icon={ICONS[share.kind]} />}
      onPress={() => open(share)}
    />
  ));
}
