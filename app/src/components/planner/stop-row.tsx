import type { ScheduleChange } from "@park/domain/planner/changes";
import type { Stop } from "@park/domain/planner/itinerary-schema";
import { isTimed, stayMinutes, type TimedStop } from "@park/domain/planner/timeline";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStopActions } from "@/hooks/planner/use-stop-actions";
import { useStopLook } from "@/hooks/planner/use-stop-look";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { IconButton } from "../ui/icon-button";
import { Thumbnail } from "../ui/park-image";
import { RowCard } from "../ui/row-card";
import { StopDialog } from "./stop-dialog";
import { TimelineMarker, TimelineRow } from "./timeline-row";

interface Props {
  date: ParkDate;
  stop: Stop;
  /** Absent for a stop from before the last replan. */
  timing?: TimedStop;
  isNext?: boolean;
  change?: ScheduleChange["kind"];
}

export function StopRow({ date, stop, timing, isNext, change }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { title, subtitle, icon, imageUrl } = useStopLook(date, stop);
  const { setStatus } = useStopActions(date, stop);
  const isLarge = useLargeText();
  const [open, setOpen] = useState(false);
  const done = stop.status === "done";
  const lateMinutes = done ? 0 : (timing?.lateMinutes ?? 0);
  const lateness = t(`planner.timeline.${isTimed(stop) ? "late" : "pastClosing"}`, {
    time: format.duration(lateMinutes),
  });

  const tick = (
    <IconButton
      role="checkbox"
      aria-checked={done}
      label={t("planner.timeline.tick", { title })}
      icon={done ? "check-circle" : "checkbox-blank-circle-outline"}
      color={done ? colors.primary : colors.outline}
      onPress={() => setStatus(done ? "pending" : "done")}
    />
  );

  return (
    <TimelineRow
      marker={<TimelineMarker content={done || !timing ? "check" : timing.number} quiet={done} />}
      time={timing?.begins}
    >
      <View style={styles.card}>
        <RowCard
          title={title}
          details={[subtitle]}
          leading={!isLarge && <Thumbnail url={imageUrl} icon={icon} size={52} />}
          trailing={tick}
          tags={[
            isNext && !change && { tone: "primary", label: t("planner.timeline.next") },
            { tone: isTimed(stop) ? "accent" : "neutral", icon, label: format.duration(stayMinutes(stop)) },
            change && { tone: "error", label: t(`planner.timeline.${change === "cancelled" ? change : "moved"}`) },
            lateMinutes > 0 && { tone: "error", label: lateness },
          ]}
          onPress={() => setOpen(true)}
        />
      </View>
      {open && <StopDialog date={date} stop={stop} timing={timing} onDismiss={() => setOpen(false)} />}
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
