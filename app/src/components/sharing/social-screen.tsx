import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { ChannelList } from "./channel-list";
import { WaitingShareCard } from "./waiting-share-card";

export function SocialScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      <Section title={t("sharing.social.friends")}>
        <WaitingShareCard />
        <RowCard
          title={t("sharing.scan.title")}
          details={[t("sharing.social.scanHint")]}
          leading={<IconTile icon="qrcode-scan" />}
          onPress={() => navigation.navigate("Scan")}
        />
        <RowCard
          title={t("sharing.social.recap")}
          details={[t("sharing.social.recapHint")]}
          leading={<IconTile icon="image-multiple-outline" />}
          onPress={() => navigation.navigate("Recap")}
        />
      </Section>
      <Section title={t("sharing.social.channels")}>
        <ChannelList />
      </Section>
    </Screen>
  );
}
