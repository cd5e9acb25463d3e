import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import type { CalendarEntry } from "@/services/calendar/calendar-entry";
import { addToCalendar } from "@/services/calendar/device-calendar";
import { openAppSettings } from "@/services/links/external-links";
import { useContent } from "../content/use-content";
import { useSnackbar } from "./use-feedback";

export function useAddToCalendar() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const parkInfo = useContent()?.parkInfo;
  const location = [parkInfo?.name, parkInfo?.address].filter(Boolean).join(", ");

  return useMutation({
    mutationFn: ({ id, title, description, startDate, endDate }: Omit<CalendarEntry, "location">) =>
      addToCalendar({ id, title, description, startDate, endDate, location }),
    onSuccess(outcome) {
      if (outcome !== "denied") return;
      showSnackbar(t("events.calendarDenied"), {
        label: t("common.openSettings"),
        onPress: () => void openAppSettings?.(),
      });
    },
    onError: () => showSnackbar(t("events.calendarFailed")),
  });
}
