import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { FailureReason } from "@park/domain/orders/order-schema";
import type { ParkDate } from "@park/domain/time/time-schema";

/** What the processor shows on the receipt, and keeps so that a charge can be traced without our database. */
export interface Sale {
  orderNumber: string;
  amountMinor: number;
  description: string;
  visitDate: ParkDate;
  /** Empty if the buyer has been forgotten. */
  receiptEmail: string;
}

export interface Payment {
  id: string;
  orderId: string;
  amountMinor: number;
}

/** How the buyer pays. */
export interface Card {
  token: string;
  /** Where the bank's page sends the buyer after 3-D Secure. */
  returnUrl?: string;
}

/** All of a payment's refunds that have not failed, whoever made them. */
export interface Refunds {
  returnedMinor: number;
  pendingMinor: number;
}

export interface RefundClaim {
  /** What the payment's refunds should add up to. */
  dueMinor: number;
  /** How often the processor has refused one, so that a new try is not taken for a repeat of the refused one. */
  refusals: number;
}

export type PaymentState =
  | { status: "unconfirmed" | "processing" }
  /** `refunds` is left out by calls that do not read them. */
  | { status: "paid"; refunds?: Refunds }
  | { status: "authenticating"; clientSecret: string }
  /** Final: this payment has charged nothing and never can. */
  | { status: "failed"; reason: FailureReason };

/**
 * One payment charges at most once, however often and from however many servers these are called. Each call answers
 * with the payment's state afterwards, or throws a ProcessorError.
 */
export interface CardProcessor {
  /** Tells the app which PaymentForm to show. */
  setup: PaymentSetup;
  minimumMinor: number;
  /** Makes a payment and returns its id. No money moves. */
  open(sale: Sale): Promise<string>;
  confirm(payment: Payment, card: Card): Promise<PaymentState>;
  check(payment: Payment): Promise<PaymentState>;
  /** Fails the payment, unless it is too late for that. */
  cancel(payment: Payment): Promise<PaymentState>;
  /** `check` for a payment that is known to be paid, at less cost. */
  checkRefunds(payment: Payment): Promise<PaymentState>;
  /** Returns what the payment's refunds lack of the amount due, so asking again returns nothing more. */
  refund(payment: Payment, claim: RefundClaim): Promise<PaymentState>;
  /** Checks a webhook's signature, and returns the id of the payment that it is about, if any. */
  readWebhook?(body: Buffer, signature: string): string | undefined;
}

/** Enough to find a request in the processor's dashboard. Its message is left out, since it can quote the buyer. */
export interface ErrorDetails {
  type?: string;
  code?: string;
  param?: string;
  requestId?: string;
}

export abstract class ProcessorError extends Error {
  constructor(readonly details: ErrorDetails = {}) {
    super();
  }
}

/** It is not known whether the request did anything. */
export class ProcessorUnavailable extends ProcessorError {}

/** The request did nothing, and the buyer's card is not why: wrong keys, say, or an account that cannot charge yet. */
export class ProcessorRefusal extends ProcessorError {}
