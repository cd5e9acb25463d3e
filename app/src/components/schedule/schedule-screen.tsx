import { DAYS_AHEAD } from "@park/domain/time/opening-hours";
import { addDays } from "@park/domain/time/park-time";
import { type ParkDate, parkDateSchema } from "@park/domain/time/time-schema";
import { type NavigationProp, type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { GAP, GUTTER } from "@/constants/layout";
import { usePlanEntries } from "@/hooks/schedule/use-plan-entries";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { DatePicker } from "../ui/calendar/date-picker";
import { SegmentedControl } from "../ui/segmented-control";
import { DaySchedule } from "./day-schedule";
import { MyPlan } from "./my-plan";

type Params = { date?: string; view?: "all" | "plan"; item?: string };

export function ScheduleScreen({ route }: StaticScreenProps<Params | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation<NavigationProp<{ Schedule: Params }>>();
  const today = useParkNow().date;
  const plan = usePlanEntries();

  const view = route.params?.view === "plan" ? "plan" : "all";
  const asked = parkDateSchema.safeParse(route.params?.date).data ?? today;
  // My plan can show past days, but the park's schedule starts today.
  const date = view === "all" && asked < today ? today : asked;
  // Deferred, so that the date picker updates at once and the slower list afterwards.
  const listedDate = useDeferredValue(date);
  const show = (change: Params) =>
    navigation.replaceParams({ date: date === today ? undefined : date, view, ...change });
  const pickDate = useLatestCallback((day: ParkDate) => show({ date: day === today ? undefined : day }));
  const pickView = useLatestCallback((next: Params["view"]) => show({ view: next }));

  return (
    <>
      <View style={styles.controls}>
        <SegmentedControl
          label={t("schedule.title")}
          options={[
            { value: "all", label: t("schedule.all") },
            { value: "plan", label: t("schedule.myPlan") },
          ]}
          value={view}
          onChange={pickView}
        />
        <DatePicker
          today={today}
          selected={date}
          minDate={today}
          maxDate={addDays(today, DAYS_AHEAD)}
          describeDay={(day) =>
            plan.some((entry) => entry.date === day) ? { dotted: true, note: t("schedule.hasPlan") } : {}
          }
          onSelect={pickDate}
        />
      </View>
      {view === "plan" ? (
        <MyPlan key={`${date}/${route.params?.item}`} date={date} openedId={route.params?.item} onPickDate={pickDate} />
      ) : (
        <DaySchedule key={listedDate} date={listedDate} onPickDate={pickDate} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { padding: GUTTER, paddingBottom: GAP.tiny, gap: GAP.small },
});
