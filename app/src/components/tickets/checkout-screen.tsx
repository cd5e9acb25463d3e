import { zodResolver } from "@hookform/resolvers/zod";
import { buyerSchema } from "@park/domain/orders/order-schema";
import { formatMoney, totalMinor } from "@park/domain/orders/pricing";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useAtomValue, useStore } from "jotai";
import { useEffect, useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { buyerDraftAtom, paymentNewsAtom } from "@/atoms/ticket-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { useCheckout } from "@/hooks/tickets/use-checkout";
import { useDescribeOrder } from "@/hooks/tickets/use-describe-order";
import { useIsPaying } from "@/hooks/tickets/use-payment-flow";
import { useFormat } from "@/hooks/ui/use-format";
import { PaymentForm } from "../payments/payment-form";
import type { PaymentFormHandle } from "../payments/payment-form-handle";
import { PolicyLinks } from "../policies/policy-links";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { EmptyView } from "../ui/empty-view";
import { EmailField, FormField } from "../ui/form-field";
import { LoadingView } from "../ui/loading-view";
import { MutedText } from "../ui/muted-text";
import { FooterProblem } from "../ui/notice";
import { Screen } from "../ui/screen";
import { OrderSummary } from "./order-summary";
import { PriceReview } from "./price-review";

export function CheckoutScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const describeOrder = useDescribeOrder();
  const navigation = useNavigation();
  const { payment } = useParkContent().parkInfo;
  const { stage, problem, pay, accept, showTicket, buyAgain } = useCheckout();
  const isPaying = useIsPaying();
  const news = useAtomValue(paymentNewsAtom);
  const cardForm = useRef<PaymentFormHandle>(null);
  const { control, handleSubmit, setFocus } = useBuyerForm();
  const chooseTickets = () => navigation.dispatch(StackActions.popTo("Tickets", undefined, { merge: true }));

  // The confirmation is about to take this screen's place.
  if (news?.status === "paid") return <LoadingView />;
  if (stage.name === "bought") {
    return (
      <EmptyView announced icon="ticket-outline" title={t("tickets.twinTitle")} hint={describeOrder(stage.order)}>
        <Button label={t("tickets.showTicket")} onPress={() => showTicket(stage.order)} />
        <Button kind="text" label={t("tickets.buyAgain")} onPress={() => buyAgain(stage.order)} />
      </EmptyView>
    );
  }
  if (stage.name === "empty" || stage.name === "dayLapsed") {
    const title =
      stage.name === "empty"
        ? t("tickets.chooseFirst")
        : t("tickets.dayLapsed", { date: format.date(stage.quote.visitDate) });
    return (
      <EmptyView announced icon="ticket-outline" title={title} hint={problem}>
        <Button label={t("tickets.choose")} onPress={chooseTickets} />
      </EmptyView>
    );
  }

  const { quote } = stage;
  const total = totalMinor(quote.lines);
  const submit = () =>
    handleSubmit((buyer) =>
      pay({ shown: quote, buyer, createToken: async () => cardForm.current?.createToken(buyer) }),
    )();

  const footer =
    stage.name === "review" ? (
      <PriceReview
        before={quote}
        now={stage.changedTo}
        problem={problem}
        onAccept={() => accept(stage.changedTo)}
        onChangeTickets={chooseTickets}
      />
    ) : (
      <>
        {isPaying ? <MutedText>{t("tickets.confirming")}</MutedText> : problem && <FooterProblem text={problem} />}
        <Button
          icon="lock-outline"
          label={total === 0 ? t("tickets.getFree") : t("tickets.pay", { total: formatMoney(total) })}
          busy={isPaying}
          disabled={(stage.name === "unconfirmed" && !isPaying) || (total > 0 && payment.processor === "unknown")}
          onPress={submit}
        />
      </>
    );

  return (
    <Screen footer={footer}>
      <Card>
        <Text variant="titleMedium">{format.date(quote.visitDate, "full")}</Text>
        <OrderSummary lines={quote.lines} visitDate={quote.visitDate} />
      </Card>
      <FormField
        control={control}
        name="name"
        label={t("tickets.name")}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus("email")}
      />
      <EmailField control={control} name="email" label={t("tickets.email")} />
      {total > 0 && <PaymentForm ref={cardForm} setup={payment} disabled={isPaying} />}
      <PolicyLinks />
    </Screen>
  );
}

function useBuyerForm() {
  const store = useStore();
  const form = useForm({
    resolver: zodResolver(buyerSchema),
    defaultValues: store.get(buyerDraftAtom),
    mode: "onTouched",
  });
  const { getValues } = form;
  useEffect(() => () => store.set(buyerDraftAtom, getValues()), [getValues, store]);
  return form;
}
