import { findOverlaps, type PlanEntry, slotTiming } from "@park/domain/schedule/plan-entries";
import type { Format } from "@park/domain/text/format";
import type { ParkMoment } from "@park/domain/time/park-time";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { t } from "@/i18n/i18n";
import { entryImage, entryPlace, entryTitle } from "@/utils/schedule-text";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { Thumbnail } from "../ui/park-image";
import { Tag, type TagProps } from "../ui/tag";
import { Tappable } from "../ui/tappable";

const TYPE_LOOKS = {
  show: { tone: "accent", icon: "drama-masks" },
  feeding: { tone: "primary", icon: "paw" },
  talk: { tone: "sand", icon: "bullhorn-outline" },
  other: { tone: "neutral", icon: "calendar-star" },
  meeting: { tone: "primary", icon: "account-group-outline" },
} as const;

function listStates(entry: PlanEntry, plan: PlanEntry[], now: ParkMoment, format: Format): TagProps[] {
  if (entry.status !== "on") return [{ label: t(`schedule.${entry.status}`), tone: "error" }];
  const timing = slotTiming(entry, now);
  if (timing === "over") return [{ label: t("schedule.over") }];

  const states: TagProps[] = [];
  const overlaps = findOverlaps(entry, plan).map(entryTitle).join(", ");
  if (timing === "running") states.push({ label: t("schedule.running"), tone: "primary", icon: "clock-outline" });
  if (entry.movedFrom)
    states.push({ label: t("schedule.movedFrom", { time: format.time(entry.movedFrom) }), tone: "error" });
  if (overlaps) states.push({ label: t("schedule.overlaps", { titles: overlaps }), tone: "error" });
  return states;
}

interface Props {
  entry: PlanEntry;
  /** The plan's entries, which this one is checked against for overlaps. */
  plan: PlanEntry[] | undefined;
  now: ParkMoment;
  onOpen: (entry: PlanEntry) => void;
}

/** One timed item, in the schedule or the plan. Its children are the controls at its right. */
export function SlotCard({ entry, plan, now, onOpen, children }: PropsWithChildren<Props>) {
  const format = useFormat();
  const colors = useColors();
  const content = useParkContent();
  const isLargeText = useLargeText();

  const { type, start, end, status } = entry;
  const { tone, icon } = TYPE_LOOKS[type];
  const title = entryTitle(entry);
  const place = entryPlace(entry, content);
  const typeName = t(`schedule.types.${type}`);
  const states = listStates(entry, plan ?? [], now, format);
  const isPassedOver = status !== "on" || slotTiming(entry, now) === "over";
  const heading = [status !== "on" && styles.struck, isPassedOver && { color: colors.onSurfaceVariant }];

  return (
    <Card style={styles.card}>
      <Tappable
        label={[format.time(start), title, typeName, place, ...states.map(({ label }) => label)]
          .filter(Boolean)
          .join(", ")}
        onPress={() => onOpen(entry)}
        style={styles.body}
      >
        {!isLargeText && <Thumbnail url={entryImage(entry, content)} icon={icon} />}
        <View style={styles.words}>
          <View style={styles.line}>
            <Text variant="titleSmall" style={heading}>
              {format.timeRange(start, end)}
            </Text>
            <Tag label={typeName} tone={tone} />
          </View>
          <Text variant="bodyLarge" style={heading}>
            {title}
          </Text>
          {place && <MutedText variant="bodySmall">{place}</MutedText>}
          {states.length > 0 && (
            <View style={[styles.line, styles.states]}>
              {states.map((state) => (
                <Tag key={state.label} {...state} />
              ))}
            </View>
          )}
        </View>
      </Tappable>
      <View>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: GAP.tiny, gap: 0 },
  body: { flex: 1, flexDirection: "row", alignItems: "center", gap: GAP.medium, padding: 10, paddingRight: 0 },
  words: { flex: 1, gap: 2 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: GAP.small, rowGap: GAP.tiny },
  states: { marginTop: 2 },
  struck: { textDecorationLine: "line-through" },
});
