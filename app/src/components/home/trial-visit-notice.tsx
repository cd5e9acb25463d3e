import { useTranslation } from "react-i18next";
import { useTrialVisit } from "@/hooks/home/use-trial-visit";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { formatDate } from "@/utils/format-date";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

export function TrialVisitNotice() {
  const { t } = useTranslation();
  const { date, time } = useParkNow();
  const { offered, running, start, end } = useTrialVisit();
  if (!offered) return null;

  return (
    <Notice
      tone="neutral"
      icon="flask-outline"
      text={running ? t("home.trialRunning", { time, date: formatDate(date) }) : t("home.trialOffer")}
      actions={
        <Button kind="text" label={t(running ? "home.endTrial" : "home.tryAVisit")} onPress={running ? end : start} />
      }
    />
  );
}
