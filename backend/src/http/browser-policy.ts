import cors from "@fastify/cors";
import type { FastifyInstance } from "fastify";
import helmet from "helmet";

/** The hosts that Stripe's card fields and 3-D Secure need, from its integration security guide. */
const STRIPE_SCRIPTS = ["https://js.stripe.com", "https://*.js.stripe.com"];

/** Security headers, and CORS for a web app that is served from elsewhere, such as Expo's dev server. */
export async function applyBrowserPolicy(app: FastifyInstance): Promise<void> {
  // Fastify's helmet plugin would parse this policy again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'", ...STRIPE_SCRIPTS],
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'", "data:"],
        mediaSrc: ["'self'", "blob:"],
        workerSrc: ["'self'", "blob:"],
        connectSrc: ["'self'", "blob:", "data:", "https://api.stripe.com"],
        frameSrc: [...STRIPE_SCRIPTS, "https://hooks.stripe.com"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        formAction: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
    crossOriginResourcePolicy: { policy: "cross-origin" },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook("onRequest", (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  // Any origin is safe: there are no cookies, and other sites may not send the Authorization that staff routes need.
  await app.register(cors, { methods: ["GET", "POST", "PUT"], allowedHeaders: ["content-type"], maxAge: 7200 });
}

/** The part of that policy which matters for public JSON, at a fraction of the cost. */
export const PUBLIC_DATA_HEADERS = { "access-control-allow-origin": "*", "x-content-type-options": "nosniff" };
