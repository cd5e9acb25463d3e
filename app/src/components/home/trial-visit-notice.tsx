import { useTranslation } from "react-i18next";
import { TRIAL_TIME, useTrialVisit } from "@/hooks/home/use-trial-visit";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

export function TrialVisitNotice() {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, time } = useParkNow();
  const { offered, running, start, end } = useTrialVisit();
  if (!offered) return null;

  return (
    <Notice
      tone="neutral"
      icon="flask-outline"
      text={
        running
          ? t("home.trialRunning", { time: format.time(time), date: format.date(date) })
          : t("home.trialOffer", { time: format.time(TRIAL_TIME) })
      }
      actions={
        <Button kind="text" label={t(running ? "home.endTrial" : "home.tryAVisit")} onPress={running ? end : start} />
      }
    />
  );
}
