import { findOverlaps, type PlanEntry } from "@park/domain/plan/plan-entries";
import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlanEntries } from "@/hooks/plan/use-plan-entries";
import { useColors } from "@/hooks/use-colors";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useParkNow } from "@/hooks/use-park-now";
import { entryPlace, entryTitle } from "@/utils/plan-entry-text";
import { Card } from "../card";
import { MutedText } from "../muted-text";
import { Tag } from "../tag";
import { Tappable } from "../tappable";

const TYPE_TONES = { show: "accent", feeding: "primary", talk: "sand", other: "neutral", meeting: "primary" } as const;

/** One timed item, in the schedule or the plan. Its children are the controls at its right. */
export function SlotCard({
  entry,
  highlighted,
  children,
}: PropsWithChildren<{ entry: PlanEntry; highlighted?: boolean }>) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const now = useParkNow();
  const plan = usePlanEntries();
  const place = entryPlace(entry, useParkContent());

  const { id, type, date, start, end, status, movedFrom, showId, mapPointId } = entry;
  const isOff = status !== "on";
  const isOver = date < now.date || (date === now.date && end < now.time);
  const overlaps = !isOff && plan.some((other) => other.id === id) ? findOverlaps(entry, plan) : [];
  const warnings = [
    isOff && t(`schedule.${status}`),
    !isOff && movedFrom && t("schedule.movedFrom", { time: movedFrom }),
    overlaps.length > 0 && t("schedule.overlaps", { titles: overlaps.map(entryTitle).join(", ") }),
  ].filter((warning) => typeof warning === "string");
  const heading = [isOff && styles.struck, (isOff || isOver) && { color: colors.onSurfaceVariant }];

  const open = () => {
    if (showId) navigation.navigate("Show", { id: showId });
    else openTab({ screen: "Map", params: type === "meeting" ? { meeting: id } : { focus: mapPointId } });
  };

  return (
    <Card style={[styles.card, { borderColor: highlighted ? colors.tertiary : colors.surface }]}>
      <Tappable
        label={[start, entryTitle(entry), t(`schedule.types.${type}`), place, ...warnings].filter(Boolean).join(", ")}
        onPress={open}
        style={styles.body}
      >
        <View style={styles.times}>
          <Text variant="titleSmall" style={heading}>
            {start}
          </Text>
          {end !== start && <MutedText variant="bodySmall">{end}</MutedText>}
        </View>
        <View style={styles.words}>
          <Text variant="titleSmall" style={heading}>
            {entryTitle(entry)}
          </Text>
          {place && <MutedText>{place}</MutedText>}
          <View style={styles.tags}>
            <Tag label={t(`schedule.types.${type}`)} tone={TYPE_TONES[type]} />
            {isOver && !isOff && <Tag label={t("schedule.over")} />}
            {warnings.map((warning) => (
              <Tag key={warning} label={warning} tone="error" />
            ))}
          </View>
        </View>
      </Tappable>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", padding: 0, paddingRight: GAP.tiny, gap: 0, borderWidth: 2 },
  body: { flex: 1, flexDirection: "row", gap: GAP.medium, padding: 10, paddingRight: 0 },
  times: { minWidth: 42 },
  words: { flex: 1, gap: 2 },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: GAP.tiny, marginTop: 2 },
  struck: { textDecorationLine: "line-through" },
});
