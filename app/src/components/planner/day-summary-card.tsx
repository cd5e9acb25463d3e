import type { OpenDay } from "@park/domain/time/opening-hours";
import type { Itinerary } from "@park/domain/planner/itinerary-schema";
import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { itineraries, mappedDateAtom } from "@/atoms/planner-atoms";
import { GAP } from "@/constants/layout";
import type { DayStatus } from "@/hooks/planner/use-day-status";
import { usePlannableDays } from "@/hooks/planner/use-itinerary";
import { useReplan } from "@/hooks/planner/use-replan";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useColors } from "@/hooks/ui/use-colors";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { ActionStrip, StripAction } from "../ui/action-strip";
import { Card } from "../ui/card";

const FIGURES = ["stops", "walking", "finish"] as const;

export function DaySummaryCard({ itinerary, status }: { itinerary: Itinerary; status: DayStatus }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const confirm = useConfirm();
  const reportSave = useReportedSave();
  const remove = useSetAtom(itineraries.removeAtom);
  const setMappedDate = useSetAtom(mappedDateAtom);
  const { date } = itinerary;
  const canEdit = usePlannableDays().some((day) => day.date === date);

  const stops = [...itinerary.earlier, ...itinerary.stops].filter((stop) => stop.status !== "skipped");
  const doneCount = stops.filter((stop) => stop.status === "done").length;
  const figures = {
    stops: doneCount > 0 ? `${doneCount}/${stops.length}` : String(stops.length),
    walking: format.distance(status.timeline.meters),
    finish: format.time(status.timeline.ends),
  };

  const totals = FIGURES.map((name) => `${t(`planner.day.${name}`)}: ${figures[name]}`).join(", ");
  useAnnouncement(totals, { changesOnly: true });

  function showOnMap() {
    setMappedDate(date);
    openTab({ screen: "Map", params: { show: "itinerary" } });
  }

  async function deleteItinerary() {
    const question = { title: t("planner.day.deleteTitle"), message: t("planner.day.deleteText") };
    if (await confirm({ ...question, confirmLabel: t("common.delete"), destructive: true }))
      await reportSave(remove(date));
  }

  return (
    <>
      <Card role="status" style={[styles.figures, { backgroundColor: colors.secondaryContainer }]}>
        {FIGURES.map((name) => (
          <View key={name} accessible style={styles.figure}>
            <Text variant="headlineSmall" style={{ color: colors.onSecondaryContainer }}>
              {figures[name]}
            </Text>
            <Text variant="labelSmall" style={[styles.label, { color: colors.secondary }]}>
              {t(`planner.day.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
      <ActionStrip>
        <StripAction icon="map-marker-path" label={t("planner.day.map")} onPress={showOnMap} />
        {status.replannableDay && <ReplanAction day={status.replannableDay} fromHere={status.hasBegun} />}
        {canEdit && (
          <StripAction
            icon="tune-variant"
            label={t("planner.day.edit")}
            onPress={() => navigation.navigate("PlanDay", { date })}
          />
        )}
        <StripAction icon="trash-can-outline" label={t("common.delete")} onPress={deleteItinerary} />
      </ActionStrip>
    </>
  );
}

function ReplanAction({ day, fromHere }: { day: OpenDay; fromHere: boolean }) {
  const { t } = useTranslation();
  const { planning, replan } = useReplan(day);
  const label = t(`planner.day.${planning ? "replanning" : fromHere ? "replanFromHere" : "replan"}`);
  return <StripAction icon="refresh" label={label} disabled={planning} onPress={replan} />;
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: GAP.small },
  figure: { flexGrow: 1, alignItems: "center" },
  label: { textTransform: "uppercase" },
});
