import type { MeetingShare } from "@park/domain/sharing/share-schema";
import { useTranslation } from "react-i18next";
import { formatDay } from "@/utils/format-date";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";

export function useMeetingWords({ mapPointId, date, time }: MeetingShare) {
  const { t } = useTranslation();
  const today = useParkNow().date;
  const place = useParkContent().mapPoints.find(({ id }) => id === mapPointId);
  return {
    place: place?.name ?? t("sharing.meeting.droppedPin"),
    when: t("sharing.meeting.when", { day: formatDay(date, today, "monthDay"), time }),
  };
}
