import type { MeetingShare } from "@park/domain/sharing/share-schema";
import { useTranslation } from "react-i18next";
import { useParkContent } from "../content/use-content";
import { useFormat } from "../ui/use-format";

export function useMeetingWords({ mapPointId, date, time }: MeetingShare) {
  const { t } = useTranslation();
  const format = useFormat();
  const place = useParkContent().mapPoints.find(({ id }) => id === mapPointId);
  return {
    place: place?.name ?? t("sharing.meeting.droppedPin"),
    when: t("sharing.meeting.when", { day: format.day(date, "monthDay"), time: format.time(time) }),
  };
}
