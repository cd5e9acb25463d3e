import type { Buyer } from "@park/domain/orders/order-schema";

export interface PaymentFormHandle {
  /** Resolves with nothing when the card cannot be used. The form then says why. */
  createToken(buyer: Buyer): Promise<string | undefined>;
}
