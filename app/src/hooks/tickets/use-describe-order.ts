import { formatMoney, totalMinor } from "@park/domain/orders/pricing";
import type { Quote } from "@park/domain/tickets/purchase-schema";
import { useTranslation } from "react-i18next";
import { describeParty } from "@/utils/order-text";
import { useFormat } from "../ui/use-format";

/** "2 × Adult for Saturday, March 13, $60.00" */
export function useDescribeOrder(): (order: Quote) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ visitDate, lines }) =>
    t("tickets.order", {
      party: describeParty(lines),
      date: format.date(visitDate),
      total: formatMoney(totalMinor(lines)),
    });
}
