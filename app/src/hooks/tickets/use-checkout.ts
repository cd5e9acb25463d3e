import type { PayRequest } from "@park/domain/tickets/payment-flow";
import type { Quote, TicketOrder } from "@park/domain/tickets/purchase-schema";
import { checkoutStage, findTwin } from "@park/domain/tickets/purchase-view";
import { visitableDays } from "@park/domain/time/opening-hours";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { dispatchPurchaseAtom, purchaseAtom } from "@/atoms/ticket-atoms";
import { orderKey } from "@/utils/order-text";
import { useParkContent } from "../content/use-content";
import { useParkNow } from "../shell/use-park-now";
import { useAsk, useReportedSave } from "../ui/use-feedback";
import { PAYING, usePaymentFlow } from "./use-payment-flow";

export function useCheckout() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ask = useAsk();
  const report = useReportedSave();
  const purchase = useAtomValue(purchaseAtom);
  const dispatch = useSetAtom(dispatchPurchaseAtom);
  const { parkInfo, ticketTypes } = useParkContent();
  const days = visitableDays(parkInfo.openDays, useParkNow());
  const payment = useMutation({ ...PAYING, mutationFn: usePaymentFlow().pay });

  const showTicket = (order: TicketOrder) => navigation.navigate("Ticket", { order: orderKey(order) });
  const buyAgain = ({ id }: TicketOrder) => report(dispatch({ type: "wantedAgain", id }));

  async function wantsAgain(twin: TicketOrder): Promise<boolean> {
    const answer = await ask({
      title: t("tickets.twinTitle"),
      message: t("tickets.twinMessage"),
      confirmLabel: t("tickets.buyAgain"),
      cancelLabel: t("tickets.showTicket"),
      safeChoiceFirst: true,
    });
    if (answer === "cancelled") showTicket(twin);
    return answer === "confirmed" && buyAgain(twin);
  }

  const failure = payment.isError ? "not_stored" : purchase.basket.failure;
  const stage = checkoutStage(purchase, { days, ticketTypes });
  const reviewExplainsIt = stage.name === "review" && (failure === "price_changed" || failure === "ticket_unavailable");
  return {
    stage,
    problem: failure && !reviewExplainsIt ? t(`tickets.problems.${failure}`) : undefined,
    showTicket,
    buyAgain,
    accept: (quote: Quote) => report(dispatch({ type: "agreed", quote })),
    async pay(request: Omit<PayRequest, "listed">) {
      const twin = findTwin(purchase);
      if (!twin || (await wantsAgain(twin))) payment.mutate({ ...request, listed: ticketTypes });
    },
  };
}
