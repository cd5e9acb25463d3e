import type { TicketShare } from "@park/domain/sharing/share-schema";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";
import { ShareDialog } from "./share-dialog";

interface Props {
  ticket: Omit<TicketShare, "kind">;
}

export function ShareTicketButton({ ticket }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        kind="tonal"
        icon="share-variant-outline"
        label={t("sharing.ticket.action")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ShareDialog
          share={{ kind: "ticket", ...ticket }}
          message={t("sharing.ticket.message")}
          onDismiss={() => setIsOpen(false)}
        >
          <Notice tone="accent" icon="alert-outline" text={t("sharing.ticket.warning")} />
        </ShareDialog>
      )}
    </>
  );
}
