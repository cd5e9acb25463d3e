import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { recheckOrderAtom, type TicketOrder } from "@/atoms/order-atoms";
import { useSnackbar } from "@/hooks/ui/use-feedback";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** Why an order that is not paid has no code. */
export function UnpaidNotice({ order }: { order: TicketOrder }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const recheckOrder = useSetAtom(recheckOrderAtom);
  const recheck = useMutation({
    mutationFn: () => recheckOrder(order),
    onSuccess: (status) => status === "pending" && showSnackbar(t("tickets.stillPending")),
    onError: () => showSnackbar(t("tickets.noAnswer")),
  });
  if (order.status === "paid") return null;

  return (
    <Notice
      announced
      tone={order.status === "failed" ? "error" : "sand"}
      title={t(`tickets.status.${order.status}`)}
      text={t(`tickets.explained.${order.status}`)}
      actions={
        order.status === "pending" && (
          <Button
            kind="text"
            label={t("tickets.checkAgain")}
            busy={recheck.isPending}
            onPress={() => recheck.mutate()}
          />
        )
      }
    />
  );
}
