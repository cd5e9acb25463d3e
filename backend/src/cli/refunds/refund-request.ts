import { officeOrderSchema, type RefundRequest, type RefundStatus } from "@park/domain/orders/office-schema";
import type { StaffClient } from "../shared/staff-client";

export const NOTHING_REFUNDED = "Nothing was refunded.";

export const OUTCOMES: Record<RefundStatus, string> = {
  succeeded: "is refunded",
  pending: "is being refunded; the card processor has not finished yet",
  requested: "will be refunded; the card processor did not answer, and the server keeps asking",
  failed: "could NOT be refunded; look at the payment in the card processor's dashboard, then try again",
};

export const requestRefund = (client: StaffClient, json: RefundRequest) =>
  client.request("/staff/refunds", officeOrderSchema, { json });
