import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { useTranslation } from "react-i18next";
import { useContent } from "@/hooks/content/use-content";
import { useTicketStanding } from "@/hooks/tickets/use-ticket-standing";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenLink } from "@/hooks/ui/use-open-link";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** Why a settled ticket does not admit. */
export function StandingNotice({ ticket }: { ticket: HeldTicket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const openLink = useOpenLink();
  const phone = useContent()?.parkInfo.phone;
  const standing = useTicketStanding(ticket);

  switch (standing) {
    case "admits":
    case "pending":
      return null;
    case "dayPassed":
      return <Notice tone="neutral" icon="history" text={t("tickets.dayPassed")} />;
    case "failed":
    case "refunded":
      return (
        <Notice
          announced
          tone={standing === "failed" ? "error" : "sand"}
          title={t(`tickets.status.${standing}`)}
          text={t(`tickets.explained.${standing}`)}
        />
      );
    case "dayClosed":
      return (
        <Notice
          tone="error"
          icon="calendar-remove-outline"
          title={t("tickets.closedOn", { date: format.date(ticket.visitDate) })}
          text={t(
            ticket.id
              ? `tickets.${ticket.entered ? "closedAfterEntry" : "closedAdvice"}`
              : "sharing.ticket.closedAdvice",
          )}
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
}
