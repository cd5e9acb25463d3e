import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { Buyer } from "@park/domain/orders/order-schema";
import type { Ref } from "react";
import { LocalPaymentForm } from "./local-payment-form";
import { StripePaymentForm } from "./stripe-payment-form";

export interface PaymentFormHandle {
  /** Resolves with nothing when the card cannot be used. The form then says why. */
  createToken(buyer: Buyer): Promise<string | undefined>;
}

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
  return setup.processor === "stripe" ? (
    <StripePaymentForm ref={ref} publishableKey={setup.publishableKey} disabled={disabled} />
  ) : (
    <LocalPaymentForm ref={ref} disabled={disabled} />
  );
}
