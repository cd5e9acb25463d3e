import { setTimeout as sleep } from "node:timers/promises";
import {
  type OfficeOrder,
  officeOrderSchema,
  type RefundRequest,
  type RefundStatus,
} from "@park/domain/orders/office-schema";
import { ServerRefusal, ServerUnreachable, type StaffClient } from "../shared/staff-client";

const MOST_TRIES = 3;
const PAUSE_MS = 500;

export const NOTHING_REFUNDED = "Nothing was refunded.";

export const OUTCOMES: Record<RefundStatus, string> = {
  succeeded: "is refunded",
  pending: "is being refunded; the card processor has not finished yet",
  requested: "will be refunded; the card processor did not answer, and the server keeps asking",
  failed: "could NOT be refunded; look at the payment in the card processor's dashboard, then try again",
};

/** The same request is safe to send again, which a command that is typed again may not be. So it is tried here first. */
export async function requestRefund(client: StaffClient, json: RefundRequest): Promise<OfficeOrder> {
  for (let tries = 1; ; tries++) {
    try {
      return await client.request("/staff/refunds", officeOrderSchema, { json });
    } catch (error) {
      if (!mayHaveHappened(error) || tries === MOST_TRIES) throw error;
      await sleep(PAUSE_MS);
    }
  }
}

/** True of an error that leaves it unknown whether the server acted. */
export const mayHaveHappened = (error: unknown): error is Error =>
  error instanceof ServerUnreachable || (error instanceof ServerRefusal && error.statusCode >= 500);
