import { createHash, timingSafeEqual } from "node:crypto";
import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance, onRequestAsyncHookHandler, onRequestHookHandler } from "fastify";
import { ApiError } from "./api-error";

declare module "fastify" {
  interface FastifyContextConfig {
    /** Who may call the route. Unset, anyone may, and writes count against the caller's address. */
    access?: "staff" | "gate" | "processor";
  }
}

export interface AccessSettings {
  staffToken: string;
  gateToken: string;
  /** Public writes a minute from one address. */
  writeRateLimit: number;
}

const READ_METHODS = ["GET", "HEAD", "OPTIONS"];

/** Guards each route added to `app` from here on, by its `config.access`, before its body is read. */
export async function guardRoutes(app: FastifyInstance, settings: AccessSettings): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: settings.writeRateLimit,
    timeWindow: "1 minute",
    errorResponseBuilder: () => new ApiError(429, "rate_limited", "Too many requests. Try again in a minute."),
  });
  app.addHook("onRequest", warnOnceOfUntrustedProxy());
  const limitWrites: onRequestAsyncHookHandler = app.rateLimit();
  const guards = {
    staff: [requireToken([settings.staffToken])],
    gate: [requireToken([settings.gateToken, settings.staffToken])],
    // The card processor signs each request, and its route checks the signature.
    processor: [],
  };

  app.addHook("onRoute", (route) => {
    const access = route.config?.access;
    const isWrite = [route.method].flat().some((method) => !READ_METHODS.includes(method));
    const hooks = access ? guards[access] : isWrite ? [limitWrites] : [];
    route.onRequest = [...hooks, ...[route.onRequest ?? []].flat()];
  });
}

/** Behind a proxy that is not trusted, all visitors share its address, and so one write limit and one decline brake. */
function warnOnceOfUntrustedProxy(): onRequestHookHandler {
  let warned = false;
  return (request, _reply, done) => {
    // `ips` starts with the sender's address, and goes on into the header only if the sender is trusted.
    if (!warned && request.headers["x-forwarded-for"] && (request.ips?.length ?? 1) === 1) {
      warned = true;
      request.log.warn({ from: request.ip }, "X-Forwarded-For came from an address that is not in TRUST_PROXY");
    }
    done();
  };
}

const digest = (text: string) => createHash("sha256").update(text).digest();

function requireToken(tokens: string[]): onRequestAsyncHookHandler {
  const accepted = tokens.map((token) => digest(`Bearer ${token}`));
  return async (request, reply) => {
    reply.header("cache-control", "no-store");
    const offered = digest(request.headers.authorization ?? "");
    if (accepted.some((token) => timingSafeEqual(token, offered))) return;
    reply.header("www-authenticate", "Bearer");
    throw new ApiError(401, "unauthorized", "The token is missing or wrong.");
  };
}
