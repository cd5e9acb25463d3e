import type { Buyer, FailureReason, OrderLine } from "@park/domain/orders/order-schema";
import { totalMinor } from "@park/domain/orders/pricing";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useStore } from "jotai";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { errorCodeOf } from "@/api/api-client";
import type { Refusal } from "@/api/orders-api";
import { basketAtom, sendOrderAtom, settlePendingOrdersAtom, storePendingOrderAtom } from "@/atoms/checkout-atoms";
import { orderKey, orders, type TicketOrder } from "@/atoms/order-atoms";
import { feelSuccess } from "@/services/screen/haptics";
import { createId } from "@/services/storage/ids";
import { describeParty } from "@/utils/order-text";
import { useParkContent } from "../content/use-content";
import { useSyncState } from "../content/use-sync-state";
import { useConfirm } from "../ui/use-feedback";
import { useFormat } from "../ui/use-format";

type CheckoutProblem = FailureReason | Refusal["refused"] | "unconfirmed" | "rate_limited" | "no_room";

interface Attempt {
  visitDate: ParkDate;
  lines: OrderLine[];
  buyer: Buyer;
  /** Resolves with nothing when the card form shows a problem of its own. */
  createToken: () => Promise<string | undefined>;
}

type Tickets = Pick<Attempt, "visitDate" | "lines">;

/** Equal for the same party on the same day, whatever it cost. */
const ticketsKey = ({ visitDate, lines }: Tickets) =>
  [visitDate, ...lines.map(({ ticketTypeId, qty }) => `${qty} ${ticketTypeId}`).sort()].join();

/** Neither proves that nothing arrived, so the order stays pending until a re-check or the next try ends it. */
const explainFailure = (error: unknown) => (errorCodeOf(error) === "rate_limited" ? "rate_limited" : "unconfirmed");

export function useCheckout() {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { refresh } = useSyncState();
  const { parkInfo, ticketTypes } = useParkContent();
  const [busy, setBusy] = useState(false);
  const [obstacle, setObstacle] = useState<CheckoutProblem>();
  // The screen follows the stored order, whether this screen or a background re-check settles it.
  const [orderId, setOrderId] = useState<string>();
  const order = useAtomValue(orders.allAtom).find(({ id }) => id === orderId);
  const running = useRef(false);

  const paidKey = order?.status === "paid" ? orderKey(order) : undefined;
  useEffect(() => {
    if (!paidKey) return;
    feelSuccess();
    navigation.reset({
      routes: [{ name: "Tabs" }, { name: "Ticket", params: { order: paidKey, booked: "yes" } }],
      index: 1,
    });
    store.set(basketAtom, { quantities: {} });
  }, [navigation, paidKey, store]);

  const buysAnyway = (title: string, message: string) =>
    confirm({ title, message, confirmLabel: t("tickets.twinBuy"), cancelLabel: t("tickets.twinShow") });

  /** Settles pending orders, and finds a paid one that the buyer wants in place of another charge. */
  async function findAlreadyBought(wanted: Tickets): Promise<TicketOrder | undefined> {
    const isWanted = (order: TicketOrder) => ticketsKey(order) === ticketsKey(wanted);
    const justPaid = await store.set(settlePendingOrdersAtom);
    if (justPaid) {
      if (isWanted(justPaid)) return justPaid;
      const paidFor = { party: describeParty(justPaid.lines), date: format.date(justPaid.visitDate) };
      if (!(await buysAnyway(t("tickets.earlierPaidTitle"), t("tickets.earlierPaidMessage", paidFor)))) return justPaid;
    }

    const twin = store.get(orders.allAtom).find((order) => order.status === "paid" && isWanted(order));
    return twin && !(await buysAnyway(t("tickets.twinTitle"), t("tickets.twinMessage"))) ? twin : undefined;
  }

  async function attempt({ createToken, ...wanted }: Attempt): Promise<CheckoutProblem | undefined> {
    const bought = await findAlreadyBought(wanted);
    if (bought) return void setOrderId(bought.id);

    const isFree = totalMinor(wanted.lines) === 0;
    const token = isFree ? undefined : await createToken();
    if (!isFree && !token) return undefined;

    const purchase = { ...wanted, id: createId() };
    try {
      await store.set(storePendingOrderAtom, purchase);
    } catch {
      return "no_room";
    }
    setOrderId(purchase.id);

    const answer = await store.set(sendOrderAtom, purchase, token, parkInfo.payment);
    if (!("refused" in answer)) return undefined;
    const correction = answer.ticketTypes && { corrects: ticketTypes, ticketTypes: answer.ticketTypes };
    store.set(basketAtom, (basket) => ({ ...basket, correction }));
    void refresh();
    return answer.refused;
  }

  async function pay(details: Attempt) {
    // A ref, because a double tap comes before the next render.
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setOrderId(undefined);
    setObstacle(await attempt(details).catch(explainFailure));
    running.current = false;
    setBusy(false);
  }

  function findProblem(): CheckoutProblem | undefined {
    if (obstacle === "rate_limited") return obstacle;
    if (order?.status === "failed") return order.reason ?? "card_declined";
    return order?.status === "pending" ? "unconfirmed" : obstacle;
  }

  return { pay, busy, problem: busy ? undefined : findProblem() };
}
