import { randomUUID } from "node:crypto";

interface CardError {
  type: string;
  code: string;
  decline_code?: string;
}

export interface FakeIntent {
  id: string;
  object: "payment_intent";
  amount: number;
  status: "requires_payment_method" | "requires_action" | "succeeded" | "canceled";
  client_secret: string;
  description?: string;
  receipt_email?: string;
  metadata: { order_number?: string };
  last_payment_error: CardError | null;
}

export interface FakeRefund {
  id: string;
  object: "refund";
  payment_intent: string;
  amount: number;
  status: "pending" | "succeeded" | "failed";
  metadata: { made_by?: string };
}

export interface FakeEvent {
  id: string;
  object: "event";
  type: string;
  data: { object: FakeIntent | FakeRefund };
}

export class StripeRefusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly error: Partial<CardError> & { param?: string; payment_intent?: FakeIntent },
  ) {
    super(error.code);
  }
}

const declined = (code: string, decline_code?: string) => ({ type: "card_error", code, decline_code });

/** Named as in Stripe's list of test PaymentMethods. */
const DECLINING_CARDS: Partial<Record<string, CardError>> = {
  pm_card_visa_chargeDeclined: declined("card_declined", "generic_decline"),
  pm_card_visa_chargeDeclinedInsufficientFunds: declined("card_declined", "insufficient_funds"),
  pm_card_visa_chargeDeclinedStolenCard: declined("card_declined", "stolen_card"),
  pm_card_chargeDeclinedExpiredCard: declined("expired_card"),
  pm_card_chargeDeclinedIncorrectCvc: declined("incorrect_cvc"),
};

const newId = (prefix: string) => `${prefix}_${randomUUID().replaceAll("-", "")}`;
const invalid = (code: string, param?: string, statusCode = 400) =>
  new StripeRefusal(statusCode, { type: "invalid_request_error", code, param });

/** PaymentIntents and refunds as Stripe's documentation describes them. A test holds it to the SDK's types. */
export class StripeAccount {
  readonly intents = new Map<string, FakeIntent>();
  readonly refunds: FakeRefund[] = [];
  /** One entry each time that money moved. */
  readonly charges: FakeIntent[] = [];
  /** Not delivered yet. */
  readonly events: FakeEvent[] = [];
  /** How the next refunds start. */
  refundOutcome: "succeeded" | "pending" | "disputed" = "succeeded";
  /** False until Stripe has activated the account. */
  canCharge = true;

  create(params: URLSearchParams): FakeIntent {
    const amount = Number(params.get("amount"));
    if (!this.canCharge) throw invalid("testmode_charges_only");
    // Stripe does not say which addresses it takes, so the fake takes the fewest.
    if (/\P{ASCII}/u.test(params.get("receipt_email") ?? "")) throw invalid("email_invalid", "receipt_email");
    if (params.get("currency") !== "usd") throw invalid("parameter_missing", "currency");
    if (!(amount >= 50)) throw invalid("amount_too_small", "amount");
    const id = newId("pi");
    const intent: FakeIntent = {
      id,
      object: "payment_intent",
      amount,
      status: "requires_payment_method",
      client_secret: `${id}_${newId("secret")}`,
      description: params.get("description") ?? undefined,
      receipt_email: params.get("receipt_email") ?? undefined,
      metadata: { order_number: params.get("metadata[order_number]") ?? undefined },
      last_payment_error: null,
    };
    this.intents.set(id, intent);
    return intent;
  }

  retrieve(id: string): FakeIntent {
    const intent = this.intents.get(id);
    if (!intent) throw invalid("resource_missing", "intent", 404);
    return intent;
  }

  confirm(id: string, card: string): FakeIntent {
    const intent = this.#unfinished(id);
    const error = DECLINING_CARDS[card];
    if (error) throw new StripeRefusal(402, { ...error, payment_intent: this.#decline(intent, error) });
    if (card === "pm_card_visa") return this.#charge(intent);
    if (card !== "pm_card_threeDSecure2Required") throw invalid("resource_missing", "payment_method");
    return this.#move(intent, "requires_action", "requires_action");
  }

  /** What the buyer does in the bank's 3-D Secure window. */
  authenticate(clientSecret: string, passes: boolean): void {
    const intent = this.retrieve(clientSecret.replace(/_secret_.*/, ""));
    if (intent.status !== "requires_action") return;
    if (passes) this.#charge(intent);
    else this.#decline(intent, { type: "invalid_request_error", code: "payment_intent_authentication_failure" });
  }

  cancel(id: string): FakeIntent {
    return this.#move(this.#unfinished(id), "canceled", "canceled");
  }

  /** With no amount, it returns what is left. */
  refund(id: string, amount?: number, metadata: FakeRefund["metadata"] = {}): FakeRefund {
    const { status, amount: charged } = this.retrieve(id);
    const left = charged - this.refundedOf(id);
    if (status !== "succeeded") throw invalid("payment_intent_unexpected_state");
    if (this.refundOutcome === "disputed") throw invalid("charge_disputed");
    if (left === 0) throw invalid("charge_already_refunded");
    if (amount !== undefined && amount < 1) throw invalid("parameter_invalid_integer", "amount");
    if (amount !== undefined && amount > left) throw invalid("amount_too_large", "amount");
    const refund = {
      id: newId("re"),
      object: "refund" as const,
      payment_intent: id,
      amount: amount ?? left,
      status: this.refundOutcome,
      metadata,
    };
    this.refunds.push(refund);
    this.#announce("refund.created", refund);
    return refund;
  }

  /** What the buyer's bank does with a refund, possibly days later. */
  finishRefund(refund: FakeRefund, status: "succeeded" | "failed"): void {
    refund.status = status;
    this.#announce(status === "failed" ? "refund.failed" : "refund.updated", refund);
  }

  refundsOf(id: string): FakeRefund[] {
    return this.refunds.filter((refund) => refund.payment_intent === id);
  }

  /** The money that has gone back or is on its way. */
  refundedOf(id: string): number {
    return this.refundsOf(id).reduce((sum, { status, amount }) => (status === "failed" ? sum : sum + amount), 0);
  }

  #unfinished(id: string): FakeIntent {
    const intent = this.retrieve(id);
    if (intent.status === "succeeded" || intent.status === "canceled") throw invalid("payment_intent_unexpected_state");
    return intent;
  }

  #charge(intent: FakeIntent): FakeIntent {
    this.charges.push(intent);
    return this.#move(intent, "succeeded", "succeeded");
  }

  #decline(intent: FakeIntent, error: CardError): FakeIntent {
    return this.#move(intent, "requires_payment_method", "payment_failed", error);
  }

  #move(intent: FakeIntent, status: FakeIntent["status"], event: string, error: CardError | null = null): FakeIntent {
    Object.assign(intent, { status, last_payment_error: error });
    this.#announce(`payment_intent.${event}`, intent);
    return intent;
  }

  #announce(type: string, object: FakeIntent | FakeRefund): void {
    this.events.push({ id: newId("evt"), object: "event", type, data: { object: structuredClone(object) } });
  }
}
