import Stripe from "stripe";
import { ApiError } from "../http/api-error";
import { type CardProcessor, type Payment, type PaymentState, ProcessorUnavailable } from "./card-processor";
import { readIntent, readRefunds } from "./stripe-states";

export interface StripeSettings {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  apiUrl: string;
}

/** The SDK waits 80 seconds by default, long after the buyer's phone has given up. */
const TIMEOUT_MS = 10_000;

const { StripeError, StripeCardError, StripeInvalidRequestError, StripeIdempotencyError } = Stripe.errors;

/** One PaymentIntent per order, confirmed on the server with a PaymentMethod that Stripe's own card fields made. */
export function createStripeProcessor(settings: StripeSettings): CardProcessor {
  const { hostname, port, protocol } = new URL(settings.apiUrl);
  const secure = protocol === "https:";
  const stripe = new Stripe(settings.secretKey, {
    host: hostname,
    port: port || (secure ? 443 : 80),
    protocol: secure ? "https" : "http",
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });

  /** A declined intent can be confirmed again, so it is cancelled before anyone is told that it failed. */
  async function settle(intent: Stripe.PaymentIntent): Promise<PaymentState> {
    const state = readIntent(intent);
    if (state.status !== "failed" || intent.status === "canceled") return state;
    const afterwards = await cancel(intent);
    return afterwards.status === "failed" ? state : afterwards;
  }

  async function cancel({ id }: { id: string }): Promise<PaymentState> {
    const intent = await stripe.paymentIntents.cancel(id).catch((error: unknown) => {
      if (!(error instanceof StripeInvalidRequestError)) throw error;
      return stripe.paymentIntents.retrieve(id);
    });
    const state = readIntent(intent);
    return state.status === "failed" && intent.status !== "canceled" ? { status: "processing" } : state;
  }

  async function confirm({ id }: Payment, token: string): Promise<PaymentState> {
    try {
      const params = { payment_method: token, use_stripe_sdk: true };
      return await settle(await stripe.paymentIntents.confirm(id, params, { idempotencyKey: `confirm-${id}` }));
    } catch (error) {
      // The token is unknown to Stripe, or was used before.
      if (error instanceof StripeInvalidRequestError && error.code !== "payment_intent_unexpected_state") {
        const state = await cancel({ id });
        return state.status === "failed" ? { status: "failed", reason: "incorrect_details" } : state;
      }
      // A decline, or another request confirmed or cancelled it first. The intent says which.
      if ([StripeCardError, StripeInvalidRequestError, StripeIdempotencyError].some((type) => error instanceof type)) {
        return settle(await stripe.paymentIntents.retrieve(id));
      }
      throw error;
    }
  }

  async function checkRefunds({ id, amountMinor }: Payment): Promise<PaymentState> {
    const refunds = await stripe.refunds.list({ payment_intent: id, limit: 100 });
    return readRefunds(refunds.data, amountMinor);
  }

  return {
    setup: { processor: "stripe", publishableKey: settings.publishableKey },
    minimumMinor: 50,
    open: orUnavailable(async ({ orderNumber, amountMinor, description, visitDate, receiptEmail }) => {
      const intent = await stripe.paymentIntents.create({
        amount: amountMinor,
        currency: "usd",
        allowed_payment_method_types: ["card"],
        description,
        receipt_email: receiptEmail,
        metadata: { order_number: orderNumber, visit_date: visitDate },
      });
      return intent.id;
    }),
    confirm: orUnavailable(confirm),
    cancel: orUnavailable(cancel),
    check: orUnavailable(async (payment) => {
      const state = await settle(await stripe.paymentIntents.retrieve(payment.id));
      return state.status === "paid" ? checkRefunds(payment) : state;
    }),
    refund: orUnavailable(async (payment) => {
      // With no amount, Stripe returns what is left, and refuses when that is nothing.
      await stripe.refunds.create({ payment_intent: payment.id }).catch((error: unknown) => {
        if (!(error instanceof StripeInvalidRequestError || error instanceof StripeCardError)) throw error;
      });
      return checkRefunds(payment);
    }),
    readWebhook(body, signature) {
      const { object } = verifyEvent(stripe, body, signature, settings.webhookSecret).data;
      if ("object" in object && object.object === "payment_intent") return object.id;
      return "payment_intent" in object && typeof object.payment_intent === "string"
        ? object.payment_intent
        : undefined;
    },
  };
}

function verifyEvent(stripe: Stripe, body: Buffer, signature: string, secret: string): Stripe.Event {
  try {
    return stripe.webhooks.constructEvent(body, signature, secret);
  } catch {
    throw new ApiError(400, "invalid", "The signature does not match.");
  }
}

/** Stripe's messages can quote the buyer's details, so only the kind of error is kept. */
function orUnavailable<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
  return (...args: Args) =>
    call(...args).catch((error: unknown) => {
      if (!(error instanceof StripeError)) throw error;
      throw new ProcessorUnavailable([error.type, error.code, error.requestId].filter(Boolean).join(" "));
    });
}
