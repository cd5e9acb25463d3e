import type { OpenDay } from "@park/domain/time/opening-hours";
import { earliestArrival } from "@park/domain/planner/day-options";
import { type DayOptions, paceSchema } from "@park/domain/planner/itinerary-schema";
import { PACES } from "@park/domain/planner/pace";
import { LUNCH } from "@park/domain/planner/place-goals";
import { toClockTime, toMinutesOfDay } from "@park/domain/time/park-time";
import type { ClockTime } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { Card } from "../ui/card";
import { CheckRow } from "../ui/check-row";
import { MutedText } from "../ui/muted-text";
import { SegmentedControl } from "../ui/segmented-control";
import { TimeStepper } from "./time-stepper";

const STEP_MINUTES = 30;

interface Props {
  day: OpenDay;
  options: DayOptions;
  onChange: (change: Partial<DayOptions>) => void;
}

export function DayOptionsCard({ day, options, onChange }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const earliest = earliestArrival(day, useParkNow());
  const times = listTimes(earliest, day.closeTime);
  const { arrive, leave, pace } = options;

  function renderTime(field: "arrive" | "leave", allowed: ClockTime[]) {
    const label = t(`planner.form.${field}`);
    const stepTo = (time: ClockTime | undefined) => (time ? () => onChange({ [field]: time }) : undefined);
    return (
      <TimeStepper
        label={label}
        value={format.time(options[field])}
        lessLabel={t("planner.form.earlier", { label })}
        moreLabel={t("planner.form.later", { label })}
        onLess={stepTo(allowed.filter((time) => time < options[field]).at(-1))}
        onMore={stepTo(allowed.find((time) => time > options[field]))}
      />
    );
  }

  return (
    <Card>
      <View style={styles.times}>
        {renderTime(
          "arrive",
          times.filter((time) => time < leave),
        )}
        {renderTime(
          "leave",
          times.filter((time) => time > arrive && time > earliest),
        )}
      </View>
      <View style={styles.pace}>
        <SegmentedControl
          label={t("planner.form.pace")}
          options={paceSchema.options.map((value) => ({ value, label: t(`planner.form.paces.${value}`) }))}
          value={pace}
          onChange={(value) => onChange({ pace: value })}
        />
        <MutedText style={styles.hint}>{t("planner.form.paceHint", { count: PACES[pace].stayMinutes })}</MutedText>
      </View>
      <CheckRow
        label={t("planner.form.lunch")}
        hint={t("planner.form.lunchHint", {
          minutes: LUNCH.minutes,
          from: format.time(LUNCH.opens),
          to: format.time(LUNCH.endsBy),
        })}
        checked={options.lunch}
        onChange={(lunch) => onChange({ lunch })}
      />
      <CheckRow
        label={t("planner.form.stepFree")}
        hint={t("planner.form.stepFreeHint")}
        checked={options.stepFree}
        onChange={(stepFree) => onChange({ stepFree })}
      />
    </Card>
  );
}

/** Both ends, and every half hour between them. */
function listTimes(first: ClockTime, last: ClockTime): ClockTime[] {
  const grid = Array.from({ length: Math.ceil(toMinutesOfDay(last) / STEP_MINUTES) }, (_, step) =>
    toClockTime(step * STEP_MINUTES),
  );
  return [first, ...grid.filter((time) => time > first), last];
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", flexWrap: "wrap", gap: GAP.small },
  pace: { gap: GAP.tiny },
  hint: { textAlign: "center" },
});
