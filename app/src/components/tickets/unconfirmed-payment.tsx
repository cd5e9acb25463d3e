import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { findUnconfirmed } from "@park/domain/tickets/purchase-view";
import { useRoute } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useAtomValue, useStore } from "jotai";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { purchaseAtom } from "@/atoms/ticket-atoms";
import { GUTTER } from "@/constants/layout";
import { useOnline } from "@/hooks/shell/use-online";
import { useDescribeOrder } from "@/hooks/tickets/use-describe-order";
import { useIsPaying, usePaymentFlow } from "@/hooks/tickets/use-payment-flow";
import { useSnackbar } from "@/hooks/ui/use-feedback";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** Stays at the top of a screen while a payment is unconfirmed. It needs neither content nor a connection. */
export function UnconfirmedPayment() {
  const order = findUnconfirmed(useAtomValue(purchaseAtom));
  const isCheckout = useRoute().name === "Checkout";
  const isPaying = useIsPaying();
  const online = useOnline();
  // While Pay spins, Checkout says so beside it.
  if (!order || (isCheckout && isPaying && online)) return null;

  return (
    <ScrollView style={styles.banner} contentContainerStyle={styles.inset}>
      <UnconfirmedNotice order={order} />
    </ScrollView>
  );
}

export function UnconfirmedNotice({ order }: { order: TicketOrder }) {
  const { t } = useTranslation();
  const { recheck, finishAtBank, cancel } = usePaymentFlow();
  const tickets = useDescribeOrder()(order);
  const situation = order.waitingFor === "bank" ? "atBank" : order.refusal ? "rateLimited" : "unanswered";

  return (
    <Notice
      announced
      tone="accent"
      icon="clock-outline"
      title={t("tickets.unconfirmed.title")}
      text={`${tickets}. ${t(`tickets.unconfirmed.${situation}`)}`}
      actions={
        situation === "atBank" ? (
          <>
            <PaymentAction label={t("tickets.unconfirmed.cancel")} run={() => cancel(order.id)} />
            <PaymentAction label={t("tickets.unconfirmed.finish")} run={() => finishAtBank(order.id)} />
          </>
        ) : (
          <PaymentAction label={t("common.retry")} run={() => recheck(order.id)} />
        )
      }
    />
  );
}

function PaymentAction({ label, run }: { label: string; run: () => Promise<unknown> }) {
  const { t } = useTranslation();
  const store = useStore();
  const showSnackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: run,
    onSettled(_answer, error) {
      if (!findUnconfirmed(store.get(purchaseAtom))) return;
      showSnackbar(t(error ? "tickets.unconfirmed.unreachable" : "tickets.unconfirmed.still"));
    },
  });
  return <Button kind="text" label={label} busy={isPending} onPress={() => mutate()} />;
}

const styles = StyleSheet.create({
  // In large text it scrolls, and leaves the screen beneath it some room.
  banner: { flexGrow: 0, flexShrink: 0, maxHeight: "45%" },
  inset: { padding: GUTTER, paddingBottom: 0 },
});
