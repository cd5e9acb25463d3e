import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { canNotifyAtom } from "@/atoms/schedule-atoms";
import { useSnackbar } from "@/hooks/ui/use-feedback";
import { openAppSettings } from "@/services/links/external-links";
import { openAlarmSettings, REMINDERS_NEED_OPEN_PAGE } from "@/services/reminders/notifications";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

function describeReminders(allowed: boolean) {
  if (!allowed) return { note: "off", openSettings: openAppSettings } as const;
  if (openAlarmSettings) return { note: "mayBeLate", openSettings: openAlarmSettings } as const;
  return { note: REMINDERS_NEED_OPEN_PAGE ? "inBrowser" : "onPhone" } as const;
}

/** Explains the limits of reminders on this device, and links to the setting that lifts them. */
export function ReminderNote() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const allowed = useAtomValue(canNotifyAtom) !== false;
  const { note, openSettings } = describeReminders(allowed);

  return (
    <Notice
      tone="neutral"
      icon={allowed ? "bell-outline" : "bell-off-outline"}
      text={t(`schedule.reminders.${note}`)}
      actions={
        openSettings && (
          <Button
            kind="text"
            label={t("common.openSettings")}
            onPress={() => openSettings().catch(() => showSnackbar(t("common.linkFailed")))}
          />
        )
      }
    />
  );
}
