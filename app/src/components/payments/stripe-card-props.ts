import type { Ref } from "react";
import type { Buyer } from "@park/domain/orders/order-schema";

export interface StripeCardHandle {
  /** Sends the card to Stripe. What comes back is a PaymentMethod's id, or Stripe's error. */
  tokenize(buyer: Buyer): Promise<{ token?: string; error?: { type?: string; message?: string } }>;
}

export interface StripeCardProps {
  ref: Ref<StripeCardHandle>;
  publishableKey: string;
  label: string;
  disabled: boolean;
  onChange(complete: boolean): void;
  onFocusChange(focused: boolean): void;
}
