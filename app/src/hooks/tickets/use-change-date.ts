import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { knownErrorCode } from "@/api/api-client";
import { moveOrder } from "@/api/orders-api";
import { dispatchPurchaseAtom } from "@/atoms/ticket-atoms";
import { feelSuccess } from "@/services/screen/haptics";
import { useSnackbar } from "../ui/use-feedback";
import { useFormat } from "../ui/use-format";
import { useRefreshOffer } from "./use-availability";
import { usePaymentFlow } from "./use-payment-flow";

const REFUSALS = [
  "date_closed",
  "ticket_unavailable",
  "sold_out",
  "order_used",
  "order_changed",
  "not_movable",
  "rate_limited",
] as const;

export function useChangeDate(order: TicketOrder) {
  const { t } = useTranslation();
  const format = useFormat();
  const showSnackbar = useSnackbar();
  const dispatch = useSetAtom(dispatchPurchaseAtom);
  const refreshOffer = useRefreshOffer();
  const { recheck } = usePaymentFlow();

  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: async (date: ParkDate) => dispatch({ type: "answered", answers: [await moveOrder(order, date)] }),
    onSuccess(_purchase, date) {
      feelSuccess();
      showSnackbar(t("tickets.move.done", { date: format.date(date) }));
    },
    onError() {
      refreshOffer();
      // The order may have moved although the answer was lost, or may have changed in some other way.
      recheck(order.id).catch(() => undefined);
    },
  });

  const problem = error && t(`tickets.move.problems.${knownErrorCode(error, REFUSALS) ?? "unanswered"}`);
  return { move: mutate, isMoving: isPending, problem, clearProblem: reset };
}
