import type { OfferedEntry } from "@park/domain/sharing/plan-offer";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useParkContent } from "@/hooks/content/use-content";
import { useFormat } from "@/hooks/ui/use-format";
import { entryPlace, entryTitle } from "@/utils/schedule-text";
import { Card } from "../ui/card";
import { CheckRow } from "../ui/check-row";
import { MutedText } from "../ui/muted-text";
import { Tag } from "../ui/tag";

interface Props extends OfferedEntry {
  isTicked: boolean;
  onTick: (isTicked: boolean) => void;
}

export function OfferedEntryCard({ entry, status, clashes, isTicked, onTick }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const day = format.day(entry.date, "monthDay");
  const place = entryPlace(entry, useParkContent()) ?? t("sharing.meeting.droppedPin");
  const when =
    entry.type === "meeting"
      ? `${day} · ${format.time(entry.start)} · ${t("sharing.plan.meetAt", { place })}`
      : `${day} · ${format.timeRange(entry.start, entry.end)}`;

  return status === "open" ? (
    <Card>
      <CheckRow label={entryTitle(entry)} hint={when} checked={isTicked} onChange={onTick} />
      {clashes.map((clash) => (
        <Tag key={clash.id} tone="error" label={t("sharing.plan.clash", { title: entryTitle(clash) })} />
      ))}
    </Card>
  ) : (
    <Card>
      <Text variant="bodyLarge">{entryTitle(entry)}</Text>
      <MutedText>{`${when} · ${t(`sharing.plan.status.${status}`)}`}</MutedText>
    </Card>
  );
}
