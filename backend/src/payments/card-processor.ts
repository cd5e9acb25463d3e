import type { PaymentSetup } from "@park/domain/content/park-info-schema";
import type { FailureReason } from "@park/domain/orders/order-schema";
import type { ParkDate } from "@park/domain/time/time-schema";

/** What the processor shows on the receipt, and keeps so that a charge can be traced without our database. */
export interface Sale {
  orderNumber: string;
  amountMinor: number;
  description: string;
  visitDate: ParkDate;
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

export type PaymentState =
  | { status: "unconfirmed" | "processing" | "paid" }
  | { status: "authenticating"; clientSecret: string }
  /** Final: this payment has charged nothing and never can. */
  | { status: "failed"; reason: FailureReason }
  | { status: "refunded"; settled: boolean };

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
  /** Returns whatever has not been returned yet. */
  refund(payment: Payment): Promise<PaymentState>;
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
