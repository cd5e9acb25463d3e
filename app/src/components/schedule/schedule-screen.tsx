import { scheduleOn } from "@park/domain/content/content-lookup";
import { DAYS_AHEAD, findOpenDay } from "@park/domain/time/opening-hours";
import { addDays } from "@park/domain/time/park-time";
import { type ParkDate, parkDateSchema } from "@park/domain/time/time-schema";
import { type StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlanEntries } from "@/hooks/plan/use-plan-entries";
import { useOpenTab } from "@/hooks/use-open-tab";
import { useParkNow } from "@/hooks/use-park-now";
import { DatePicker } from "../calendar/date-picker";
import { EmptyView } from "../empty-view";
import { Screen } from "../screen";
import { SegmentedControl } from "../segmented-control";
import { MyPlan } from "./my-plan";
import { ScheduleRow } from "./schedule-row";

type Params = { date?: string; view?: "all" | "plan"; item?: string };

export function ScheduleScreen({ route }: StaticScreenProps<Params | undefined>) {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const { schedule, parkInfo } = useParkContent();
  const today = useParkNow().date;
  const plan = usePlanEntries();

  const date = parkDateSchema.safeParse(route.params?.date).data ?? today;
  const view = route.params?.view === "plan" ? "plan" : "all";
  const show = (change: Params) =>
    openTab({ screen: "Schedule", params: { date: route.params?.date, view, ...change } });
  const pickDate = (day: ParkDate) => show({ date: day === today ? undefined : day });
  const items = scheduleOn(schedule, date);
  const isClosed = parkInfo.openDays.length > 0 && !findOpenDay(parkInfo.openDays, date);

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
          onChange={(next) => show({ view: next })}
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
      <Screen key={`${view}/${date}`}>
        {view === "plan" ? (
          <MyPlan date={date} highlightedId={route.params?.item} onPickDate={pickDate} />
        ) : items.length === 0 ? (
          <EmptyView
            icon="calendar-blank-outline"
            title={t(date === today ? "schedule.noShowsToday" : "schedule.noShows")}
            hint={isClosed ? t("schedule.closed") : undefined}
          />
        ) : (
          <View style={styles.list}>
            {items.map((item) => (
              <ScheduleRow key={item.id} item={item} />
            ))}
          </View>
        )}
      </Screen>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { padding: GUTTER, paddingBottom: GAP.tiny, gap: GAP.small },
  list: { gap: GAP.small },
});
