import type { Page } from "@playwright/test";

/**
 * Serves a stand-in for Stripe.js, written from its type definitions. Its card field takes the id of a test
 * PaymentMethod, and its 3-D Secure calls `authenticate`. Returns the addresses that the page asked Stripe for.
 */
export async function stubStripeScript(page: Page, authenticate: (clientSecret: string) => unknown): Promise<string[]> {
  const requested: string[] = [];
  await page.exposeFunction("authenticateAtBank", authenticate);
  await page.route("https://js.stripe.com/**", (route) => {
    requested.push(route.request().url());
    return route.fulfill({ contentType: "text/javascript", body: SCRIPT });
  });
  return requested;
}

const SCRIPT = `
window.Stripe = () => {
  const input = document.createElement("input");
  input.ariaLabel = "Card number";
  const card = {
    mount: (container) => container.append(input),
    destroy: () => input.remove(),
    update() {},
    off() {},
    on(event, listener) {
      input.addEventListener(event === "change" ? "input" : event, () => listener({ complete: input.value !== "" }));
    },
  };
  return {
    elements: () => ({ create: () => card, getElement: () => card, update() {} }),
    createPaymentMethod: async () => ({ paymentMethod: { id: input.value } }),
    handleNextAction: ({ clientSecret }) => window.authenticateAtBank(clientSecret).then(() => ({})),
    createToken() {},
    confirmCardPayment() {},
  };
};
`;
