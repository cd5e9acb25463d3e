import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { useContent } from "@/hooks/content/use-content";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenLink } from "@/hooks/ui/use-open-link";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** For a ticket whose day the park has closed since it was sold. */
export function ClosedDayNotice({ date }: { date: ParkDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openLink = useOpenLink();
  const phone = useContent()?.parkInfo.phone;

  return (
    <Notice
      tone="error"
      icon="calendar-remove-outline"
      title={t("tickets.closedOn", { date: format.date(date) })}
      text={t("tickets.closedAdvice")}
      actions={
        phone && (
          <Button
            kind="text"
            label={t("tickets.call", { phone })}
            onPress={() => openLink(`tel:${phone.replace(/[^\d+]/g, "")}`)}
          />
        )
      }
    />
  );
}
