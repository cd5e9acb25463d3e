import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { failureOf } from "@park/domain/tickets/purchase-view";
import { useNavigation } from "@react-navigation/native";
import { useAtom, useAtomValue, useSetAtom } from "jotai";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { dispatchPurchaseAtom, paymentNewsAtom, purchaseAtom } from "@/atoms/ticket-atoms";
import { useContent } from "@/hooks/content/use-content";
import { useInFront } from "@/hooks/shell/use-on-foreground";
import { useOnline } from "@/hooks/shell/use-online";
import { useDescribeOrder } from "@/hooks/tickets/use-describe-order";
import { feelSuccess } from "@/services/screen/haptics";
import { orderKey } from "@/utils/order-text";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";

/** Tells the buyer how a payment ended. At Checkout that is the confirmation or the form's error, and elsewhere a dialog. */
export function PaymentNews({ atCheckout }: { atCheckout: boolean }) {
  const navigation = useNavigation();
  const [news, markAnnounced] = useAtom(paymentNewsAtom);
  const dispatch = useSetAtom(dispatchPurchaseAtom);
  const { basket } = useAtomValue(purchaseAtom);
  const inFront = useInFront();
  const online = useOnline();
  const hasContent = useContent() !== undefined;

  useEffect(() => {
    // If this cannot be stored, the next foreground tries again.
    if (inFront) dispatch({ type: "arrived" }).catch(() => undefined);
  }, [dispatch, inFront]);

  const formShowsFailure = news?.status === "failed" && basket.failure !== undefined && online && hasContent;
  const isShownInPlace = atCheckout && (news?.status === "paid" || formShowsFailure);

  useEffect(() => {
    if (!news || !isShownInPlace || !inFront) return;
    markAnnounced(news.id);
    if (news.status !== "paid") return;
    feelSuccess();
    const confirmation = { name: "Ticket", params: { order: orderKey(news), booked: "yes" } } as const;
    navigation.reset({ routes: [{ name: "Tabs" }, confirmation], index: 1 });
  }, [inFront, isShownInPlace, markAnnounced, navigation, news]);

  if (!news || isShownInPlace) return null;
  const canPayAgain = basket.agreed !== undefined && !atCheckout;
  return <NewsDialog key={news.id} order={news} canPayAgain={canPayAgain} onClose={() => markAnnounced(news.id)} />;
}

function NewsDialog({ order, canPayAgain, onClose }: { order: TicketOrder; canPayAgain: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tickets = useDescribeOrder()(order);
  const outcome = order.status === "paid" || order.status === "refunded" ? order.status : "failed";

  function showTicket() {
    onClose();
    navigation.navigate("Ticket", { order: orderKey(order) });
  }
  function goToCheckout() {
    onClose();
    navigation.navigate("Checkout", undefined, { pop: true });
  }

  return (
    <Dialog
      title={t(`tickets.news.${outcome}`)}
      onDismiss={onClose}
      actions={
        <>
          <Button kind="text" label={t("tickets.news.close")} onPress={onClose} />
          {outcome === "paid" && <Button label={t("tickets.showTicket")} onPress={showTicket} />}
          {outcome === "failed" && canPayAgain && (
            <Button label={t("tickets.news.toCheckout")} onPress={goToCheckout} />
          )}
        </>
      }
    >
      <Text variant="titleSmall">{tickets}</Text>
      <Text variant="bodyLarge">
        {t(outcome === "failed" ? `tickets.problems.${failureOf(order)}` : `tickets.explained.${outcome}`)}
      </Text>
    </Dialog>
  );
}
