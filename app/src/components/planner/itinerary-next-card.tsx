import type { Itinerary } from "@park/domain/planner/itinerary-schema";
import type { TimedStop } from "@park/domain/planner/timeline";
import { toMinutesOfDay } from "@park/domain/time/park-time";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useDayStatus } from "@/hooks/planner/use-day-status";
import { useItinerary } from "@/hooks/planner/use-itinerary";
import { useOpenMyPlan } from "@/hooks/planner/use-open-my-plan";
import { useStopActions } from "@/hooks/planner/use-stop-actions";
import { useStopLook } from "@/hooks/planner/use-stop-look";
import { useColors } from "@/hooks/ui/use-colors";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { formatLeg } from "@/utils/planner-text";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Columns } from "../ui/columns";
import { MutedText } from "../ui/muted-text";
import { Thumbnail } from "../ui/park-image";
import { Section } from "../ui/section";
import { ReplanNotice } from "./replan-notice";

/** Today's next stop and when to set off for it, or the fallback when there is none. */
export function ItineraryNextCard({ fallback }: { fallback: ReactNode }) {
  const itinerary = useItinerary(useParkNow().date);
  return itinerary ? <TodaysNext itinerary={itinerary} fallback={fallback} /> : fallback;
}

function TodaysNext({ itinerary, fallback }: { itinerary: Itinerary; fallback: ReactNode }) {
  const { t } = useTranslation();
  const openMyPlan = useOpenMyPlan();
  const status = useDayStatus(itinerary);
  const { next, changes } = status;
  if (!next) return fallback;

  const seeDay = <Button kind="text" label={t("planner.next.seeDay")} onPress={() => openMyPlan(itinerary.date)} />;
  return (
    <Section title={t("planner.next.title")} action={seeDay}>
      <ReplanNotice status={status} />
      {/* The time to set off is hidden when the show has been moved or cancelled. */}
      {!changes.some(({ stop }) => stop === next.stop) && <NextStop date={itinerary.date} timing={next} />}
    </Section>
  );
}

function NextStop({ date, timing: { stop, walk, begins, ends } }: { date: ParkDate; timing: TimedStop }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const now = toMinutesOfDay(useParkNow().time);
  const { title, subtitle, icon, imageUrl } = useStopLook(date, stop);
  const { setStatus, walkThere } = useStopActions(date, stop);
  const isOn = begins <= now && now < ends;

  function describeWhen(): string {
    if (isOn) return t("planner.next.now", { time: format.time(ends) });
    if (walk.meters === 0 && now < begins) return t("planner.next.startsAt", { time: format.time(begins) });
    return now < walk.setsOff
      ? t("planner.next.setOffAt", { time: format.time(walk.setsOff) })
      : t("planner.next.setOffNow");
  }

  return (
    <Card>
      <View accessible style={styles.row}>
        <Thumbnail url={imageUrl} icon={icon} size={72} />
        <View style={styles.grow}>
          <Text variant="labelLarge" style={{ color: colors.tertiary }}>
            {describeWhen()}
          </Text>
          <Text variant="titleMedium">{title}</Text>
          {subtitle !== "" && <MutedText>{subtitle}</MutedText>}
          {!isOn && walk.meters > 0 && <MutedText>{formatLeg(walk, format)}</MutedText>}
        </View>
      </View>
      <Columns>
        {walkThere && <Button kind="tonal" icon="walk" label={t("planner.stop.walkThere")} onPress={walkThere} />}
        <Button kind="tonal" icon="check" label={t("planner.stop.done")} onPress={() => setStatus("done")} />
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.medium },
  grow: { flex: 1 },
});
