import type { Stop } from "@park/domain/planner/itinerary-schema";
import { stayMinutes, type TimedStop } from "@park/domain/planner/timeline";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStopActions } from "@/hooks/planner/use-stop-actions";
import { useStopLook } from "@/hooks/planner/use-stop-look";
import { useSnackbar } from "@/hooks/ui/use-feedback";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { MutedText } from "../ui/muted-text";
import { ParkImage } from "../ui/park-image";
import { TimeStepper } from "./time-stepper";

const EXTRA_MINUTES = { step: 10, most: 120 };

interface Props {
  date: ParkDate;
  stop: Stop;
  timing: TimedStop | undefined;
  onDismiss: () => void;
}

export function StopDialog({ date, stop, timing, onDismiss }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const showSnackbar = useSnackbar();
  const { title, subtitle, imageUrl } = useStopLook(date, stop);
  const { setStatus, setExtraMinutes, walkThere } = useStopActions(date, stop);
  const { extraMinutes } = stop;
  const times = timing && format.timeRange(timing.begins, timing.ends);

  async function skip() {
    onDismiss();
    if (!(await setStatus("skipped"))) return;
    showSnackbar(t("planner.stop.skipped", { title }), {
      label: t("common.undo"),
      onPress: () => setStatus("pending"),
    });
  }

  function walk() {
    onDismiss();
    walkThere?.();
  }

  const actions = (
    <>
      <Button kind="text" label={t("common.close")} onPress={onDismiss} />
      {walkThere && <Button icon="walk" label={t("planner.stop.walkThere")} onPress={walk} />}
    </>
  );

  return (
    <Dialog title={title} actions={actions} onDismiss={onDismiss}>
      {imageUrl && <ParkImage url={imageUrl} style={styles.picture} />}
      <MutedText>{[times, subtitle].filter(Boolean).join(" · ")}</MutedText>
      {stop.status === "pending" && (
        <>
          <TimeStepper
            label={t("planner.stop.stay")}
            value={format.duration(stayMinutes(stop))}
            lessLabel={t("planner.stop.shorter")}
            moreLabel={t("planner.stop.longer")}
            onLess={extraMinutes > 0 ? () => setExtraMinutes(extraMinutes - EXTRA_MINUTES.step) : undefined}
            onMore={
              extraMinutes < EXTRA_MINUTES.most ? () => setExtraMinutes(extraMinutes + EXTRA_MINUTES.step) : undefined
            }
          />
          <Button kind="tonal" icon="debug-step-over" label={t("planner.stop.skip")} onPress={skip} />
        </>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 2 },
});
