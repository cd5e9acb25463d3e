import type Stripe from "stripe";
import type { FailureReason } from "@park/domain/orders/order-schema";
import type { PaymentState, Refunds } from "./card-processor";

/** Any other card error is a plain decline. Stripe asks that buyers not be told that a card is lost or stolen. */
const REASONS: Partial<Record<string, FailureReason>> = {
  insufficient_funds: "insufficient_funds",
  card_velocity_exceeded: "insufficient_funds",
  expired_card: "expired_card",
  incorrect_cvc: "incorrect_details",
  incorrect_number: "incorrect_details",
  incorrect_zip: "incorrect_details",
  invalid_cvc: "incorrect_details",
  invalid_expiry_month: "incorrect_details",
  invalid_expiry_year: "incorrect_details",
  invalid_number: "incorrect_details",
  authentication_failure: "authentication_failed",
  authentication_required: "authentication_failed",
  payment_intent_authentication_failure: "authentication_failed",
};

export function readIntent({ status, client_secret, last_payment_error: error }: Stripe.PaymentIntent): PaymentState {
  if (status === "succeeded") return { status: "paid" };
  if (status === "requires_action" && client_secret) return { status: "authenticating", clientSecret: client_secret };
  if (status !== "requires_payment_method" && status !== "canceled") return { status: "processing" };
  if (error) {
    const otherwise = error.type === "card_error" ? "card_declined" : "cancelled";
    return { status: "failed", reason: REASONS[error.decline_code ?? ""] ?? REASONS[error.code ?? ""] ?? otherwise };
  }
  return status === "canceled" ? { status: "failed", reason: "cancelled" } : { status: "unconfirmed" };
}

export function readRefunds(refunds: Stripe.Refund[]): Refunds {
  const totals = { returnedMinor: 0, pendingMinor: 0 };
  for (const { status, amount } of refunds) {
    if (status === "succeeded") totals.returnedMinor += amount;
    else if (status !== "failed" && status !== "canceled") totals.pendingMinor += amount;
  }
  return totals;
}
