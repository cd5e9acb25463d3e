import Fastify, { type FastifyReply, type FastifyRequest } from "fastify";
import Stripe from "stripe";
import type { StripeSettings } from "../../payments/stripe-processor";
import { type FakeEvent, StripeAccount, StripeRefusal } from "./stripe-account";

const WEBHOOK_SECRET = "whsec_fake";
/** The one secret key that the fake does not take. */
export const REVOKED_KEY = "sk_test_revoked";

export interface StripeCall {
  name: "create" | "confirm" | "retrieve" | "cancel" | "refund" | "listRefunds";
  /** Before the account has acted on the call, or after it has and before the answer leaves. */
  phase: "before" | "after";
  secretKey: string;
}

/** A request that the account acted on, and its answer. */
export interface StripeExchange {
  name: StripeCall["name"];
  params: URLSearchParams;
  statusCode: number;
  json: string;
  requestId: string;
}

/** Decides what goes wrong with a call: the connection is cut, Stripe answers 500, or nothing. */
export type Interference = (call: StripeCall) => "drop" | "error" | undefined | Promise<"drop" | "error" | undefined>;

export type StripeFake = Awaited<ReturnType<typeof startStripeFake>>;

type Request = FastifyRequest<{ Params: { id: string }; Body?: string; Querystring: { payment_intent: string } }>;

/** Stripe's HTTP API on a loopback port, for the real SDK to talk to. */
export async function startStripeFake() {
  const account = new StripeAccount();
  const answersByKey = new Map<unknown, { params?: string; statusCode: number; json: string }>();
  const exchanges: StripeExchange[] = [];
  let interfere: Interference = () => undefined;

  function answerOnce({ headers, body: params }: Request, act: () => object) {
    const key = headers["idempotency-key"];
    const earlier = answersByKey.get(key);
    if (earlier && earlier.params !== params) return refusal(400, { type: "idempotency_error" });
    const answer = earlier ?? { params, ...attempt(act) };
    if (key) answersByKey.set(key, answer);
    return answer;
  }

  const handle =
    (name: StripeCall["name"], act: (params: URLSearchParams, request: Request) => object) =>
    async (request: Request, reply: FastifyReply) => {
      const secretKey = request.headers.authorization?.replace("Bearer ", "") ?? "";
      const params = new URLSearchParams(request.body ?? request.query);
      const requestId = `req_${request.id.replace(/\D/g, "")}`;
      let fault = await interfere({ name, phase: "before", secretKey });
      let answer = refusal(500, { type: "api_error" });
      if (!fault) {
        const result =
          secretKey === REVOKED_KEY
            ? refusal(401, { type: "invalid_request_error" })
            : answerOnce(request, () => act(params, request));
        exchanges.push({ ...result, name, params, requestId });
        fault = await interfere({ name, phase: "after", secretKey });
        if (!fault) answer = result;
      }
      if (fault === "drop") return void reply.hijack().raw.destroy();
      // Stripe says so with most of its 500s, since a retry would only replay them.
      return reply
        .code(answer.statusCode)
        .header("stripe-should-retry", "false")
        .header("request-id", requestId)
        .type("application/json")
        .send(answer.json);
    };

  const app = Fastify({ forceCloseConnections: true });
  app.addContentTypeParser("application/x-www-form-urlencoded", { parseAs: "string" }, (_, body, done) =>
    done(null, body),
  );
  app.post(
    "/v1/payment_intents",
    handle("create", (params) => account.create(params)),
  );
  app.get(
    "/v1/payment_intents/:id",
    handle("retrieve", (_, { params }) => account.retrieve(params.id)),
  );
  app.post(
    "/v1/payment_intents/:id/confirm",
    handle("confirm", (form, { params }) => account.confirm(params.id, form.get("payment_method") ?? "")),
  );
  app.post(
    "/v1/payment_intents/:id/cancel",
    handle("cancel", (_, { params }) => account.cancel(params.id)),
  );
  app.post(
    "/v1/refunds",
    handle("refund", (form) =>
      account.refund(form.get("payment_intent") ?? "", form.has("amount") ? Number(form.get("amount")) : undefined, {
        made_by: form.get("metadata[made_by]") ?? undefined,
      }),
    ),
  );
  app.get(
    "/v1/refunds",
    handle("listRefunds", (_, { query }) => ({
      object: "list",
      data: account.refundsOf(query.payment_intent),
      has_more: false,
    })),
  );
  const apiUrl = await app.listen({ host: "127.0.0.1", port: 0 });

  return {
    account,
    exchanges,
    settings: (secretKey = "sk_test_fake"): StripeSettings => ({
      apiUrl,
      secretKey,
      publishableKey: "pk_test_fake",
      webhookSecret: WEBHOOK_SECRET,
    }),
    interfereWith(interference: Interference = () => undefined) {
      interfere = interference;
    },
    /** What Stripe does with an idempotency key after 24 hours. */
    forgetKeys: () => answersByKey.clear(),
    stop: () => app.close(),
  };
}

export function sendWebhook(serverUrl: string, event: FakeEvent, secret = WEBHOOK_SECRET): Promise<Response> {
  const payload = JSON.stringify(event, null, 2);
  const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret });
  return fetch(`${serverUrl}/webhooks/stripe`, {
    method: "POST",
    headers: { "content-type": "application/json; charset=utf-8", "stripe-signature": signature },
    body: payload,
  });
}

function refusal(statusCode: number, error: object) {
  return { statusCode, json: JSON.stringify({ error }) };
}

function attempt(act: () => object) {
  try {
    return { statusCode: 200, json: JSON.stringify(act()) };
  } catch (error) {
    if (!(error instanceof StripeRefusal)) throw error;
    return refusal(error.statusCode, error.error);
  }
}
