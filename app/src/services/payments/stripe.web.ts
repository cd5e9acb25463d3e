import type { Stripe } from "@stripe/stripe-js";
// The package's main entry would fetch Stripe's script on every page. This one waits until it is asked.
import { loadStripe } from "@stripe/stripe-js/pure";

/** In a browser, the bank's window is a frame that Stripe's script closes by itself. */
export const bankReturnUrl = undefined;

const clients = new Map<string, Stripe | null>();

export async function startStripe(publishableKey: string): Promise<void> {
  if (!clients.has(publishableKey)) clients.set(publishableKey, await loadStripe(publishableKey));
}

/** Null until `startStripe` has finished. */
export function stripeClient(publishableKey: string): Stripe | null {
  return clients.get(publishableKey) ?? null;
}

export async function authenticateWithStripe(publishableKey: string, clientSecret: string): Promise<void> {
  await startStripe(publishableKey);
  // It throws when the payment no longer waits for the bank, which the server will say too.
  await stripeClient(publishableKey)
    ?.handleNextAction({ clientSecret })
    .catch(() => undefined);
}
