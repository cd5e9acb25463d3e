import { fileURLToPath } from "node:url";
import { APP_RETURN_URL } from "@park/domain/orders/order-schema";
import ts from "typescript";
import { beforeAll, expect, it } from "vitest";
import { type StripeExchange, startStripeFake } from "../../__tests__/support/stripe-fake";
import { createStripeProcessor } from "../stripe-processor";

// What crosses the wire between the real SDK and the fake is written out as TypeScript, and compiled against the SDK.

const TYPES: Record<StripeExchange["name"], { params: string; answer: string }> = {
  create: { params: "Stripe.PaymentIntentCreateParams", answer: "Stripe.PaymentIntent" },
  confirm: { params: "Stripe.PaymentIntentConfirmParams", answer: "Stripe.PaymentIntent" },
  retrieve: { params: "Stripe.PaymentIntentRetrieveParams", answer: "Stripe.PaymentIntent" },
  cancel: { params: "Stripe.PaymentIntentCancelParams", answer: "Stripe.PaymentIntent" },
  refund: { params: "Stripe.RefundCreateParams", answer: "Stripe.Refund" },
  listRefunds: { params: "Stripe.RefundListParams", answer: "Stripe.ApiList<Stripe.Refund>" },
};
const ERROR_TYPE = "{ error: Stripe.PaymentIntent.LastPaymentError & Pick<Stripe.StripeRawError, 'payment_intent'> }";

/** The SDK's lists of codes also allow any other string, which `Listed` takes out. The fake may leave fields out. */
const PREAMBLE = `import type Stripe from "stripe";
type Literals<T> = T extends string ? (string extends T ? never : T) : never;
type Listed<T> = [Literals<T>] extends [never] ? T : Exclude<T, string> | Literals<T>;
type Known<T> = T extends string ? T : T extends (infer Item)[] ? Known<Listed<Item>>[] : { [K in keyof T]: Known<Listed<T[K]>> };
type Part<T> = T extends string ? T : T extends (infer Item)[] ? Part<Item>[] : { [K in keyof T]?: Part<Listed<T[K]>> };`;

const CARDS = [
  "pm_card_visa_chargeDeclined",
  "pm_card_visa_chargeDeclinedInsufficientFunds",
  "pm_card_visa_chargeDeclinedStolenCard",
  "pm_card_chargeDeclinedExpiredCard",
  "pm_card_chargeDeclinedIncorrectCvc",
  "pm_unknown",
];

/** Makes every call that the server can make, with every outcome that the fake has. */
async function recordTraffic() {
  const { account, exchanges, settings, stop } = await startStripeFake();
  const processor = createStripeProcessor(settings());
  const sale = { orderNumber: "CDFH-2345", amountMinor: 7500, description: "Tickets", visitDate: "2027-06-15" };
  const open = (changes = {}) => processor.open({ ...sale, receiptEmail: "ada@example.org", ...changes });
  async function pay(token: string) {
    const payment = { id: await open(), orderId: "", amountMinor: sale.amountMinor };
    await processor.confirm(payment, { token, returnUrl: APP_RETURN_URL }).catch(() => processor.cancel(payment));
    return payment;
  }

  for (const card of CARDS) await pay(card);
  for (const passes of [true, false]) {
    const payment = await pay("pm_card_threeDSecure2Required");
    account.authenticate(account.retrieve(payment.id).client_secret, passes);
    await processor.check(payment);
    await processor.confirm(payment, { token: "pm_card_visa" });
    await processor.cancel(payment);
  }
  for (const outcome of ["succeeded", "pending", "disputed"] as const) {
    account.refundOutcome = outcome;
    const payment = await pay("pm_card_visa");
    for (const dueMinor of [1500, 7500, 7500]) await processor.refund(payment, { dueMinor, refusals: 0 }).catch(String);
  }
  account.finishRefund(account.refunds[0], "failed");
  account.finishRefund(account.refunds[1], "succeeded");
  await Promise.allSettled([open({ amountMinor: 1 }), open({ receiptEmail: "é@example.org" })]);
  account.canCharge = false;
  await Promise.allSettled([open()]);
  await stop();
  return { exchanges, events: account.events };
}

/** Undoes the form encoding, in which `a[0]` is an item of a list, `a[b]` is a field, and every value is text. */
function decodeForm(params: URLSearchParams) {
  const decoded = {};
  for (const [key, text] of params) {
    const [name, inner] = key.split(/[[\]]/);
    const value = /^(\d+|true|false)$/.test(text) ? JSON.parse(text) : text;
    if (inner === undefined) decoded[name] = value;
    else (decoded[name] ??= /^\d+$/.test(inner) ? [] : {})[inner] = value;
  }
  return decoded;
}

const asRequest = (params: object, type: string) => `(${JSON.stringify(params)}) satisfies Known<${type}>;`;
const asAnswer = (json: string, type: string) => `(${json}) satisfies Part<${type}>;`;

/** Returns each line that does not compile, with the reason. */
function compile(lines: string[]): { line: string; message: string }[] {
  const fileName = fileURLToPath(new URL("traffic.ts", import.meta.url));
  const text = [PREAMBLE, ...lines].join("\n");
  const options = { strict: true, module: ts.ModuleKind.Preserve, lib: ["lib.es2022.d.ts"], types: [] };
  const host = ts.createCompilerHost(options);
  host.readFile = (name) => (name === fileName ? text : ts.sys.readFile(name));
  const program = ts.createProgram([fileName], options, host);
  const file = program.getSourceFile(fileName);
  return [...program.getSyntacticDiagnostics(file), ...program.getSemanticDiagnostics(file)].map((problem) => ({
    line: text.split("\n")[file.getLineAndCharacterOfPosition(problem.start).line],
    message: ts.flattenDiagnosticMessageText(problem.messageText, "\n"),
  }));
}

const MISTAKES = [
  asRequest({ amount: 7500 }, TYPES.create.params),
  asRequest({ amount: 7500, currency: "usd", allowed_payment_method_types: ["kard"] }, TYPES.create.params),
  asRequest({ returnUrl: APP_RETURN_URL }, TYPES.confirm.params),
  asAnswer('{ "status": "cancelled" }', TYPES.cancel.answer),
  asAnswer('{ "data": [{ "amount": "7500" }] }', TYPES.listRefunds.answer),
  asAnswer('{ "error": { "code": "card_was_declined" } }', ERROR_TYPE),
  asAnswer('{ "type": "refund.made" }', "Stripe.Event"),
];

let exchanges: StripeExchange[];
let problems: ReturnType<typeof compile>;
beforeAll(async () => {
  const traffic = await recordTraffic();
  exchanges = traffic.exchanges;
  problems = compile([
    ...exchanges.map(({ name, params }) => asRequest(decodeForm(params), TYPES[name].params)),
    ...exchanges.map(({ name, statusCode, json }) =>
      asAnswer(json, statusCode === 200 ? TYPES[name].answer : ERROR_TYPE),
    ),
    ...traffic.events.map((event) => asAnswer(JSON.stringify(event), "Stripe.Event")),
    ...MISTAKES,
  ]);
});

it("every request, answer and webhook fits the installed SDK's types", () => {
  expect(new Set(exchanges.map(({ name }) => name))).toEqual(new Set(Object.keys(TYPES)));
  expect(problems.filter(({ line }) => !MISTAKES.includes(line))).toEqual([]);
});

it.each(MISTAKES)("the check notices %s", (mistake) => {
  expect(problems.map(({ line }) => line)).toContain(mistake);
});
