import { useTranslation } from "react-i18next";
import type { IconName } from "@/constants/fonts";
import { useContent } from "@/hooks/content/use-content";
import { useOnline } from "@/hooks/shell/use-online";
import { useOpenLink } from "@/hooks/ui/use-open-link";
import { IconTile } from "../ui/icon-tile";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";
import { RowCard } from "../ui/row-card";

/** Any other scheme could dial a number or run a script. The system hands a web link to the network's own app. */
const WEB_LINK = /^https?:\/\/(?:www\.)?([^\s/?#]+)\S*$/i;

const ICONS = new Map<string, IconName>([
  ["facebook", "facebook"],
  ["instagram", "instagram"],
  ["youtube", "youtube"],
]);

export function ChannelList() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const openLink = useOpenLink();
  const channels = useContent()?.parkInfo.socialLinks.filter(({ url }) => WEB_LINK.test(url)) ?? [];
  if (!isOnline) return <Notice icon="wifi-off" text={t("sharing.social.offline")} />;
  if (channels.length === 0) return <MutedText>{t("sharing.social.noChannels")}</MutedText>;

  return channels.map(({ network, url }) => (
    <RowCard
      key={url}
      title={network}
      details={[url.replace(WEB_LINK, "$1")]}
      leading={<IconTile icon={ICONS.get(network.toLowerCase()) ?? "web"} />}
      onPress={() => openLink(url)}
    />
  ));
}
