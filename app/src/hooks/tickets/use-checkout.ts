import type { Buyer, FailureReason, OrderLine } from "@park/domain/orders/order-schema";
import { totalMinor } from "@park/domain/orders/pricing";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue, useStore } from "jotai";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Refusal } from "@/api/orders-api";
import { basketAtom, sendOrderAtom, settlePendingOrdersAtom, storePendingOrderAtom } from "@/atoms/checkout-atoms";
import { orderKey, orders } from "@/atoms/order-atoms";
import { feelSuccess } from "@/services/haptics";
import { createId } from "@/services/ids";
import { useParkContent } from "../content/use-content";
import { useSyncState } from "../content/use-sync-state";
import { useConfirm } from "../use-feedback";

export type CheckoutProblem = FailureReason | Refusal["refused"] | "unconfirmed" | "no_room";

interface Attempt {
  visitDate: ParkDate;
  lines: OrderLine[];
  buyer: Buyer;
  /** Resolves with nothing when the card form shows a problem of its own. */
  createToken: () => Promise<string | undefined>;
}

const partyOf = (lines: OrderLine[]) => lines.map(({ ticketTypeId, qty }) => `${qty} ${ticketTypeId}`).join();

export function useCheckout() {
  const { t } = useTranslation();
  const store = useStore();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { refresh } = useSyncState();
  const { payment } = useParkContent().parkInfo;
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
    navigation.reset({ routes: [{ name: "Tabs" }, { name: "Ticket", params: { order: paidKey } }], index: 1 });
    store.set(basketAtom, { quantities: {} });
  }, [navigation, paidKey, store]);

  async function attempt({ createToken, ...wanted }: Attempt): Promise<CheckoutProblem | undefined> {
    const settledAsPaid = await store.set(settlePendingOrdersAtom);
    if (settledAsPaid) return void setOrderId(settledAsPaid.id);

    const twin = store
      .get(orders.allAtom)
      .find(
        ({ status, visitDate, lines }) =>
          status === "paid" && visitDate === wanted.visitDate && partyOf(lines) === partyOf(wanted.lines),
      );
    const question = {
      title: t("tickets.twinTitle"),
      message: t("tickets.twinMessage"),
      confirmLabel: t("tickets.twinBuy"),
      cancelLabel: t("tickets.twinShow"),
    };
    if (twin && !(await confirm(question))) return void setOrderId(twin.id);

    const isFree = totalMinor(wanted.lines) === 0;
    const token = isFree ? undefined : await createToken();
    if (!isFree && !token) return undefined;

    const purchase = { ...wanted, id: createId() };
    if (
      !(await store.set(storePendingOrderAtom, purchase).then(
        () => true,
        () => false,
      ))
    )
      return "no_room";
    setOrderId(purchase.id);

    const answer = await store.set(sendOrderAtom, purchase, token, payment);
    if (!("refused" in answer)) return undefined;
    store.set(basketAtom, (basket) => ({ ...basket, correctedTypes: answer.ticketTypes }));
    void refresh();
    return answer.refused;
  }

  async function pay(details: Attempt) {
    // A ref, because a double tap comes before the next render.
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setOrderId(undefined);
    setObstacle(await attempt(details).catch(() => "unconfirmed" as const));
    running.current = false;
    setBusy(false);
  }

  const orderProblem =
    order?.status === "failed"
      ? (order.reason ?? "card_declined")
      : order?.status === "pending"
        ? "unconfirmed"
        : obstacle;
  return { pay, busy, problem: busy ? undefined : (orderProblem satisfies CheckoutProblem | undefined) };
}
