import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { Ref } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../ui/notice";
import { LocalPaymentForm } from "./local-payment-form";
import type { PaymentFormHandle } from "./payment-form-handle";
import { StripePaymentForm } from "./stripe-payment-form";

/** Card entry. Checkout only ever sees the token. */
export function PaymentForm({
  ref,
  setup,
  disabled,
}: {
  ref: Ref<PaymentFormHandle>;
  setup: PaymentSetup;
  disabled: boolean;
}) {
  const { t } = useTranslation();
  if (setup.processor === "unknown") return <Notice tone="error" text={t("payments.updateNeeded")} />;
  return setup.processor === "stripe" ? (
    <StripePaymentForm ref={ref} publishableKey={setup.publishableKey} disabled={disabled} />
  ) : (
    <LocalPaymentForm ref={ref} disabled={disabled} />
  );
}
