import { z } from "zod";
import type { StripeKeys } from "../db/mode-store";
import { OperatorError } from "../operator-error";

const required = { error: (issue: { input: unknown }) => (issue.input === undefined ? "is missing" : undefined) };
const text = z.string(required);
const positiveInt = z.coerce.number("must be a number").int("must be a whole number").positive("must be above zero");
const webAddress = text
  .pipe(z.url({ protocol: /^https?$/, error: "must be an address such as https://tickets.example.org" }))
  .refine((url) => !URL.canParse(url) || new URL(url).pathname === "/", "must not have a path")
  .transform((url) => new URL(url).origin);
const token = text.regex(/^[!-~]{16,}$/, "must be 16 or more characters with no spaces: try `openssl rand -hex 24`");
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "linklocal", "uniquelocal"])]);
const logLevel = z.enum(["info", "warn", "error", "silent"], "must be info, warn, error or silent");

// Phones ignore a wrong app-link file without a word, so a mistake in these stops the server instead.
const iosAppId = text.regex(/^[A-Z\d]{10}\.[\w.-]+$/, "must be the team id, a dot and the bundle id");
const fingerprints = text
  .transform((list) => list.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
  .refine(
    (list) => list.every((item) => /^([A-F\d]{2}:){31}[A-F\d]{2}$/.test(item)),
    "must list fingerprints like AB:CD:…",
  );

export const kindOfKey = (stripeKey: string): StripeKeys => (/^[psr]k_live_/.test(stripeKey) ? "live" : "test");

const sharedSchema = z
  .object({
    WRITE_RATE_LIMIT: positiveInt.default(120),
    AUTHENTICATION_TIMEOUT_SECONDS: positiveInt.default(900),
    TRUST_PROXY: text
      .refine(
        (list) => list === "none" || list.split(",").every((entry) => proxy.safeParse(entry.trim()).success),
        'must list the addresses or ranges of your proxies, such as "loopback" or "10.0.0.0/8", or be "none"',
      )
      .default("loopback"),
    IOS_APP_ID: iosAppId.optional(),
    ANDROID_PACKAGE: text.optional(),
    ANDROID_CERT_SHA256: fingerprints.optional(),
  })
  .refine((env) => !env.ANDROID_PACKAGE === !env.ANDROID_CERT_SHA256, {
    path: ["ANDROID_PACKAGE"],
    error: "and ANDROID_CERT_SHA256 must be set together",
  });

export const demoSettingsSchema = sharedSchema.extend({
  PUBLIC_URL: webAddress.optional(),
  STAFF_TOKEN: text.optional(),
  GATE_TOKEN: text.optional(),
  LOG_LEVEL: logLevel.default("warn"),
});

export const liveSettingsSchema = sharedSchema
  .extend({
    DATABASE_URL: text.regex(/^postgres(ql)?:\/\//, "must start with postgres://"),
    PUBLIC_URL: webAddress,
    STAFF_TOKEN: token,
    GATE_TOKEN: token,
    STRIPE_SECRET_KEY: text.regex(/^[sr]k_/, "must start with sk_ or rk_"),
    // This one is sent to every phone, so a secret key here by mistake must not pass.
    STRIPE_PUBLISHABLE_KEY: text.regex(/^pk_/, "must start with pk_"),
    STRIPE_WEBHOOK_SECRET: text.regex(/^whsec_/, "must start with whsec_"),
    STRIPE_API_URL: webAddress.default("https://api.stripe.com"),
    LOG_LEVEL: logLevel.default("info"),
  })
  .refine((env) => env.GATE_TOKEN !== env.STAFF_TOKEN, { path: ["GATE_TOKEN"], error: "must differ from STAFF_TOKEN" })
  .refine((env) => kindOfKey(env.STRIPE_SECRET_KEY) === kindOfKey(env.STRIPE_PUBLISHABLE_KEY), {
    path: ["STRIPE_PUBLISHABLE_KEY"],
    error: "and STRIPE_SECRET_KEY must both be live keys or both be test keys",
  });

/** Reads settings from the environment, where blank means unset. Names every problem at once, and never a value. */
export function readSettings<Settings>(schema: z.ZodType<Settings>, env: NodeJS.ProcessEnv): Settings {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `  ${path.join(".")} ${message}`);
  throw new OperatorError(["Fix these settings:", ...problems].join("\n"));
}

export function toSharedSettings(settings: z.infer<typeof sharedSchema> & { PUBLIC_URL?: string }) {
  const { IOS_APP_ID: iosAppId, ANDROID_PACKAGE: packageName, ANDROID_CERT_SHA256: certFingerprints } = settings;
  return {
    appLinks: { iosAppId, android: packageName && certFingerprints ? { packageName, certFingerprints } : undefined },
    publicUrl: settings.PUBLIC_URL,
    trustProxy: settings.TRUST_PROXY === "none" ? undefined : settings.TRUST_PROXY,
    writeRateLimit: settings.WRITE_RATE_LIMIT,
    authenticationTimeoutMs: settings.AUTHENTICATION_TIMEOUT_SECONDS * 1000,
  };
}
