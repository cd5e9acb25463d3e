import Stripe from "stripe";
import { ApiError } from "../http/api-error";
import { withAsciiDomain } from "../people/email-domains";
import {
  type Card,
  type CardProcessor,
  type Payment,
  type PaymentState,
  ProcessorRefusal,
  ProcessorUnavailable,
  type RefundClaim,
} from "./card-processor";
import { readIntent, readRefunds } from "./stripe-states";

export interface StripeSettings {
  secretKey: string;
  publishableKey: string;
  webhookSecret: string;
  apiUrl: string;
}

/** The SDK waits 80 seconds by default, long after the buyer's phone has given up. */
const TIMEOUT_MS = 10_000;

const { StripeError, StripeIdempotencyError, StripeInvalidRequestError } = Stripe.errors;

/** The errors with which Stripe says that it did not act on a request, and would not if it were sent again. */
const REFUSALS = ["StripeInvalidRequestError", "StripeAuthenticationError", "StripePermissionError", "StripeCardError"];

/** Marks the part refunds that a park server made. */
const PART_REFUND = { made_by: "wildlife-park" };

const hasCode = (error: unknown, code: Stripe.PaymentIntent.LastPaymentError.Code) =>
  error instanceof StripeError && error.code === code;

export function createStripeClient({ apiUrl, secretKey }: StripeSettings): Stripe {
  const { hostname, port, protocol } = new URL(apiUrl);
  const secure = protocol === "https:";
  return new Stripe(secretKey, {
    host: hostname,
    port: port || (secure ? 443 : 80),
    protocol: secure ? "https" : "http",
    timeout: TIMEOUT_MS,
    maxNetworkRetries: 1,
    telemetry: false,
  });
}

/** One PaymentIntent per order, confirmed on the server with a PaymentMethod that Stripe's own card fields made. */
export function createStripeProcessor(settings: StripeSettings): CardProcessor {
  const stripe = createStripeClient(settings);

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
      // It has been paid or cancelled already.
      return stripe.paymentIntents.retrieve(id);
    });
    const state = readIntent(intent);
    return state.status === "failed" && intent.status !== "canceled" ? { status: "processing" } : state;
  }

  async function confirm({ id }: Payment, { token, returnUrl }: Card): Promise<PaymentState> {
    const intent = await stripe.paymentIntents
      .confirm(
        id,
        { payment_method: token, use_stripe_sdk: true, return_url: returnUrl },
        { idempotencyKey: `confirm-${id}` },
      )
      .catch((error: unknown) => {
        // A decline carries the intent as it was then. Read again, it may have been cancelled and lost its reason.
        if (error instanceof StripeError && error.rawType === "card_error") {
          return error.payment_intent ?? stripe.paymentIntents.retrieve(id);
        }
        const anotherCameFirst =
          error instanceof StripeIdempotencyError || hasCode(error, "payment_intent_unexpected_state");
        if (anotherCameFirst) return stripe.paymentIntents.retrieve(id);
        throw error;
      });
    return settle(intent);
  }

  const listRefunds = async ({ id }: Payment) => (await stripe.refunds.list({ payment_intent: id, limit: 100 })).data;

  async function checkRefunds(payment: Payment): Promise<PaymentState> {
    return { status: "paid", refunds: readRefunds(await listRefunds(payment)) };
  }

  /** With no amount, Stripe returns what is left, and refuses when that is nothing. */
  async function refundRest(payment: Payment): Promise<PaymentState> {
    await stripe.refunds.create({ payment_intent: payment.id }).catch((error: unknown) => {
      if (!hasCode(error, "charge_already_refunded")) throw error;
    });
    return checkRefunds(payment);
  }

  /**
   * The list shows what earlier tries did, however long ago. The key covers tries that are under way: all who read the
   * same list use the same key, so Stripe makes one refund for them.
   */
  async function refundPart(payment: Payment, claim: RefundClaim): Promise<PaymentState> {
    const listed = await listRefunds(payment);
    const refunds = readRefunds(listed);
    const amount = claim.dueMinor - refunds.returnedMinor - refunds.pendingMinor;
    if (amount <= 0) return { status: "paid", refunds };

    // A refund from the dashboard is not counted, or it would give two tries different keys.
    const earlierParts = listed.filter(({ metadata }) => metadata?.made_by === PART_REFUND.made_by).length;
    await stripe.refunds.create(
      { payment_intent: payment.id, amount, metadata: PART_REFUND },
      { idempotencyKey: `refund-${payment.id}-${earlierParts}-${claim.refusals}` },
    );
    return checkRefunds(payment);
  }

  return {
    setup: { processor: "stripe", publishableKey: settings.publishableKey },
    minimumMinor: 50,
    open: withOurErrors(async ({ orderNumber, amountMinor, description, visitDate, receiptEmail }) => {
      const intent = await stripe.paymentIntents.create({
        amount: amountMinor,
        currency: "usd",
        allowed_payment_method_types: ["card"],
        description,
        receipt_email: withAsciiDomain(receiptEmail) || undefined,
        metadata: { order_number: orderNumber, visit_date: visitDate },
      });
      return intent.id;
    }),
    confirm: withOurErrors(confirm),
    cancel: withOurErrors(cancel),
    check: withOurErrors(async (payment) => {
      const state = await settle(await stripe.paymentIntents.retrieve(payment.id));
      return state.status === "paid" ? checkRefunds(payment) : state;
    }),
    checkRefunds: withOurErrors(checkRefunds),
    refund: withOurErrors((payment, claim) =>
      claim.dueMinor < payment.amountMinor ? refundPart(payment, claim) : refundRest(payment),
    ),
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

function withOurErrors<Args extends unknown[], Result>(call: (...args: Args) => Promise<Result>) {
  return (...args: Args) =>
    call(...args).catch((error: unknown) => {
      if (!(error instanceof StripeError)) throw error;
      const { type, code, param, requestId } = error;
      const details = { type, code, param, requestId };
      throw REFUSALS.includes(type) ? new ProcessorRefusal(details) : new ProcessorUnavailable(details);
    });
}
