import type { Ref } from "react";

export interface StripeCardHandle {
  /** Sends the card to Stripe. What comes back is a PaymentMethod's id, or Stripe's error. */
  tokenize(cardholderName: string): Promise<{ token?: string; error?: { type?: string; message?: string } }>;
}

export interface StripeCardProps {
  ref: Ref<StripeCardHandle>;
  publishableKey: string;
  label: string;
  disabled: boolean;
  onChange(complete: boolean): void;
  onFocusChange(focused: boolean): void;
}
