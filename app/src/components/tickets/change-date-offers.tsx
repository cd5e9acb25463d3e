import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { canChangeDate } from "@park/domain/tickets/visit-days";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useContent } from "@/hooks/content/use-content";
import { useCarryPlan } from "@/hooks/tickets/use-carry-plan";
import { useTicketToday } from "@/hooks/tickets/use-my-orders";
import { useFormat } from "@/hooks/ui/use-format";
import { orderKey } from "@/utils/order-text";
import { Button } from "../ui/button";
import { Notice } from "../ui/notice";

/** For a ticket whose day the park has closed, this is the screen's main button. */
export function ChangeDateButton({ order, dayClosed }: { order: TicketOrder; dayClosed?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useTicketToday();
  if (!canChangeDate(order, today)) return null;
  return (
    <Button
      kind={dayClosed ? "primary" : "tonal"}
      icon="calendar-edit"
      label={t(dayClosed ? "tickets.move.another" : "tickets.move.title")}
      onPress={() => navigation.navigate("ChangeDate", { order: orderKey(order) })}
    />
  );
}

/** Shown on a ticket that has moved, here or elsewhere, while a plan is left on its old day. */
export function CarryPlanOffer({ order }: { order: TicketOrder }) {
  return useContent() && order.movedFrom ? <PlanOffer order={order} /> : null;
}

function PlanOffer({ order }: { order: TicketOrder }) {
  const { t } = useTranslation();
  const format = useFormat();
  const offer = useCarryPlan(order);
  if (!offer) return null;

  const text = [
    t("tickets.carry.text", { date: format.date(offer.from) }),
    offer.lost.length > 0 && t("tickets.carry.lost", { titles: offer.lost.join(", ") }),
  ];
  return (
    <Notice
      announced
      icon="calendar-arrow-right"
      title={t("tickets.carry.title")}
      text={text.filter(Boolean).join(" ")}
      actions={
        <>
          <Button kind="text" label={t("tickets.carry.decline")} onPress={offer.decline} />
          <Button kind="text" label={t("tickets.carry.accept")} onPress={offer.accept} />
        </>
      }
    />
  );
}
