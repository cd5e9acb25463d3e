import type { ParkEvent } from "@park/domain/content/content-schema";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { addToCalendar } from "@/services/calendar/device-calendar";
import { openAppSettings } from "@/services/links/external-links";
import { useParkContent } from "../content/use-content";
import { useSnackbar } from "../ui/use-feedback";

export function useAddToCalendar() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { name, address } = useParkContent().parkInfo;
  const location = [name, address].filter(Boolean).join(", ");

  return useMutation({
    mutationFn: ({ id, title, description, startDate, endDate }: ParkEvent) =>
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
