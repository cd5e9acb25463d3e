import { zodResolver } from "@hookform/resolvers/zod";
import { buyerSchema } from "@park/domain/orders/order-schema";
import { formatMoney } from "@park/domain/orders/pricing";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useStore } from "jotai";
import { useEffect, useRef } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { buyerDraftAtom } from "@/atoms/checkout-atoms";
import { useParkContent } from "@/hooks/content/use-content";
import { useBasket } from "@/hooks/tickets/use-basket";
import { useCheckout } from "@/hooks/tickets/use-checkout";
import { useFormat } from "@/hooks/ui/use-format";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { EmptyView } from "../ui/empty-view";
import { ErrorText } from "../ui/error-text";
import { EmailField, FormField } from "../ui/form-field";
import { Notice } from "../ui/notice";
import { PaymentForm } from "../payments/payment-form";
import type { PaymentFormHandle } from "../payments/payment-form-handle";
import { Screen } from "../ui/screen";
import { OrderSummary } from "./order-summary";

export function CheckoutScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const store = useStore();
  const navigation = useNavigation();
  const { payment } = useParkContent().parkInfo;
  const { day, dayLapsed, lines, total } = useBasket();
  const { pay, busy, problem } = useCheckout();
  const isLargeText = useLargeText();
  const cardForm = useRef<PaymentFormHandle>(null);
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(buyerSchema),
    defaultValues: store.get(buyerDraftAtom),
    mode: "onTouched",
  });
  useEffect(() => () => store.set(buyerDraftAtom, getValues()), [getValues, store]);

  if (!day || dayLapsed || lines.length === 0) {
    return (
      <EmptyView icon="ticket-outline" title={t(dayLapsed ? "tickets.problems.date_closed" : "tickets.chooseFirst")}>
        <Button label={t("tickets.choose")} onPress={() => navigation.dispatch(StackActions.popTo("Tickets"))} />
      </EmptyView>
    );
  }

  const submit = () =>
    handleSubmit((buyer) =>
      pay({ visitDate: day.date, lines, buyer, createToken: async () => cardForm.current?.createToken(buyer) }),
    )();
  const payLabel = total === 0 ? t("tickets.getFree") : t("tickets.pay", { total: formatMoney(total) });
  const message = problem && t(`tickets.problems.${problem}`);

  return (
    <Screen
      footer={
        <>
          {/* In large text, a whole notice would leave the form no room above the footer. */}
          {message && (isLargeText ? <ErrorText>{message}</ErrorText> : <Notice tone="error" text={message} />)}
          <Button
            icon="lock-outline"
            label={problem === "unconfirmed" ? t("common.retry") : payLabel}
            busy={busy}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <Text variant="titleMedium">{format.date(day.date, "full")}</Text>
        <OrderSummary lines={lines} />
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
      {total > 0 && <PaymentForm ref={cardForm} setup={payment} disabled={busy} />}
    </Screen>
  );
}
