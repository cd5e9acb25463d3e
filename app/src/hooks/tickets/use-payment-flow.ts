import { createPaymentFlow, type PaymentFlow } from "@park/domain/tickets/payment-flow";
import { useIsMutating } from "@tanstack/react-query";
import { useStore } from "jotai";
import { cancelOrder, fetchOrder, postOrder } from "@/api/orders-api";
import { dispatchPurchaseAtom, purchaseAtom } from "@/atoms/ticket-atoms";
import { authenticateWithStripe } from "@/services/payments/stripe";
import { createId } from "@/services/storage/ids";
import { useContent } from "../content/use-content";
import { useRefreshOffer } from "./use-availability";

/** Marks the mutation that Pay starts, which goes on when its screen has closed. */
export const PAYING = { mutationKey: ["paying"] };

export function useIsPaying(): boolean {
  return useIsMutating(PAYING) > 0;
}

/** The payment flow, joined to this phone's storage, the backend and the bank's window. */
export function usePaymentFlow(): PaymentFlow {
  const store = useStore();
  const refreshOffer = useRefreshOffer();
  const setup = useContent()?.parkInfo.payment;

  return createPaymentFlow({
    read: () => store.get(purchaseAtom),
    dispatch: (event) => store.set(dispatchPurchaseAtom, event),
    async postOrder(request) {
      const answer = await postOrder(request);
      if ("refused" in answer) refreshOffer();
      return answer;
    },
    fetchOrder,
    cancelOrder,
    async showBankWindow(clientSecret) {
      if (setup?.processor !== "stripe") throw new Error("The card processor is not known yet.");
      await authenticateWithStripe(setup.publishableKey, clientSecret);
    },
    createId,
    now: Date.now,
  });
}
