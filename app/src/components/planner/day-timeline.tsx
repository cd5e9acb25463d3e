import type { Itinerary } from "@park/domain/planner/itinerary-schema";
import type { Walk } from "@park/domain/planner/timeline";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP } from "@/constants/layout";
import type { DayStatus } from "@/hooks/planner/use-day-status";
import { useFormat } from "@/hooks/ui/use-format";
import { formatLeg } from "@/utils/planner-text";
import { MutedText } from "../ui/muted-text";
import { StopRow } from "./stop-row";
import { TimelineMarker, TimelineNote, TimelineRow } from "./timeline-row";

/** A pause shorter than this is not shown as free time. */
const FREE_TIME_MINUTES = 5;

export function DayTimeline({
  itinerary,
  status: { timeline, next, changes },
}: {
  itinerary: Itinerary;
  status: DayStatus;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, earlier, start, options } = itinerary;
  const spare = { time: format.duration(Math.abs(timeline.spareMinutes)), leave: format.time(options.leave) };

  return (
    <View>
      {earlier
        .filter(({ status }) => status === "done")
        .map((stop) => (
          <StopRow key={stop.id} date={date} stop={stop} />
        ))}
      <Terminus
        icon={start.atEntrance ? "gate" : "crosshairs-gps"}
        time={start.time}
        title={t(start.atEntrance ? "planner.timeline.startAtEntrance" : "planner.timeline.startHere")}
      />
      {timeline.stops.map((timing) => (
        <Fragment key={timing.stop.id}>
          {timing.freeMinutes >= FREE_TIME_MINUTES && (
            <TimelineNote
              icon="coffee-outline"
              text={t("planner.timeline.free", { time: format.duration(timing.freeMinutes) })}
            />
          )}
          <WalkNote walk={timing.walk} />
          <StopRow
            date={date}
            stop={timing.stop}
            timing={timing}
            isNext={timing === next}
            change={changes.find(({ stop }) => stop === timing.stop)?.kind}
          />
        </Fragment>
      ))}
      <WalkNote walk={timeline.walkOut} />
      <Terminus
        icon="flag-checkered"
        time={timeline.ends}
        title={t("planner.timeline.end")}
        detail={
          timeline.spareMinutes === 0
            ? undefined
            : t(`planner.timeline.${timeline.spareMinutes > 0 ? "spare" : "over"}`, spare)
        }
      />
    </View>
  );
}

function WalkNote({ walk }: { walk: Walk }) {
  const format = useFormat();
  return walk.meters > 0 ? <TimelineNote icon="walk" text={formatLeg(walk, format)} /> : null;
}

function Terminus({ icon, time, title, detail }: { icon: IconName; time: number; title: string; detail?: string }) {
  return (
    <TimelineRow marker={<TimelineMarker content={icon} quiet />} time={time}>
      <View style={styles.terminus}>
        <Text variant="titleSmall">{title}</Text>
        {detail && <MutedText>{detail}</MutedText>}
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  terminus: { paddingHorizontal: GAP.small, paddingVertical: GAP.large },
});
