import type { TicketType } from "../content/content-schema";
import type { Buyer, OrderAnswer, OrderRequest } from "../orders/order-schema";
import { totalMinor } from "../orders/pricing";
import type { PurchaseEvent, Refusal } from "./purchase-machine";
import type { Purchase, Quote, TicketOrder } from "./purchase-schema";
import { canPay } from "./purchase-view";

/** For this long an order may still be on its way to the backend, perhaps from another window. */
export const SENDING_MS = 15_000;

/** What a window provides. A call to the backend rejects when it gets no usable answer. */
export interface PaymentPorts {
  read(): Purchase;
  /** Advances the stored purchase in one step that no other window can interleave with. Rejects if it cannot store. */
  dispatch(event: PurchaseEvent): Promise<Purchase>;
  postOrder(request: OrderRequest): Promise<OrderAnswer | Refusal>;
  /** Resolves with nothing when the backend has no such order. */
  fetchOrder(id: string): Promise<OrderAnswer | undefined>;
  cancelOrder(id: string): Promise<OrderAnswer>;
  /** Resolves once the bank's window has closed. */
  showBankWindow(clientSecret: string): Promise<void>;
  createId(): string;
  now(): number;
}

export interface PayRequest {
  shown: Quote;
  buyer: Buyer;
  /** The price list as last synced. */
  listed: readonly TicketType[];
  /** Resolves with nothing when the card form shows a problem of its own. */
  createToken(): Promise<string | undefined>;
}

export type PaymentFlow = ReturnType<typeof createPaymentFlow>;

/** The steps of paying that wait for the backend or the bank. Any of them may be cut off at any point. */
export function createPaymentFlow(ports: PaymentPorts) {
  const { dispatch, postOrder, fetchOrder, cancelOrder } = ports;

  async function record(answer: OrderAnswer | undefined): Promise<OrderAnswer | undefined> {
    if (answer) await dispatch({ type: "answered", answers: [answer] });
    return answer;
  }

  const cancel = async (id: string) => record(await cancelOrder(id));

  /** Asks the backend what became of an order. */
  async function recheck(id: string): Promise<OrderAnswer | undefined> {
    const answer = await fetchOrder(id);
    if (answer) return record(answer);
    const order = ports.read().orders.find((candidate) => candidate.id === id);
    // Cancelling an id that never arrived stops a late request from charging.
    return order?.status === "pending" && !isOnItsWay(order, ports.now()) ? cancel(id) : undefined;
  }

  /** Takes the buyer through 3-D Secure if the bank asks for it, and ends the order if they walk away. */
  async function visitBank(answer: OrderAnswer | undefined): Promise<void> {
    if (!answer?.nextAction) return;
    await ports.showBankWindow(answer.nextAction.clientSecret);
    if ((await recheck(answer.id))?.nextAction) await cancel(answer.id);
  }

  async function send(id: string, { shown, buyer, listed }: PayRequest, paymentToken: string | undefined) {
    const answer = await postOrder({
      id,
      visitDate: shown.visitDate,
      lines: shown.lines.map(({ ticketTypeId, qty }) => ({ ticketTypeId, qty })),
      buyer,
      expectedTotalMinor: totalMinor(shown.lines),
      paymentToken,
    });
    if (!("refused" in answer)) return visitBank(await record(answer));
    await dispatch({ type: "refused", id, refusal: answer, listed });
    if (answer.refused === "rate_limited") await recheck(id);
  }

  return {
    recheck,
    cancel,
    finishAtBank: async (id: string) => visitBank(await recheck(id)),

    /** The outcome is found in the stored purchase. Rejects only if the order could not be stored, and so was not sent. */
    async pay(request: PayRequest): Promise<void> {
      const { shown, buyer } = request;
      if (!canPay(ports.read(), shown)) return;
      const isFree = totalMinor(shown.lines) === 0;
      const token = isFree ? undefined : await request.createToken();
      if (!isFree && !token) return;

      const id = ports.createId();
      const { orders } = await dispatch({ type: "tappedPay", id, shown, buyer, at: ports.now() });
      if (!orders.some((order) => order.id === id)) return;
      // With no answer, or no room to store it, the order stays pending until a re-check settles it.
      await send(id, request, token).catch(() => dispatch({ type: "unanswered", id }).catch(() => undefined));
    },
  };
}

function isOnItsWay({ waitingFor, createdAt }: TicketOrder, now: number): boolean {
  // The phone's clock may have been put back since.
  return waitingFor === "answer" && Math.abs(now - Date.parse(createdAt)) < SENDING_MS;
}
