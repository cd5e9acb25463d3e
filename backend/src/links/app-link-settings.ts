import { z } from "zod";
import { OperatorError } from "../operator-error";

const IOS_APP_ID = /^[A-Z\d]{10}\.[\w.-]+$/;
const SHA256_FINGERPRINT = /^([A-F\d]{2}:){31}[A-F\d]{2}$/;

const environmentSchema = z
  .object({
    IOS_APP_ID: z.string().regex(IOS_APP_ID, "must be the team id, a dot and the bundle id").optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: z
      .string()
      .transform((list) => list.split(",").map((fingerprint) => fingerprint.trim().toUpperCase()))
      .refine((list) => list.every((item) => SHA256_FINGERPRINT.test(item)), "must list fingerprints like AB:CD:…")
      .optional(),
  })
  .refine((env) => !env.ANDROID_PACKAGE === !env.ANDROID_CERT_SHA256, {
    path: ["ANDROID_PACKAGE"],
    message: "and ANDROID_CERT_SHA256 must be set together",
  });

/** Which apps may open this server's links. Without them, links open the web build. */
interface AppLinkSettings {
  iosAppId?: string;
  android?: { packageName: string; certFingerprints: string[] };
}

/** Phones ignore a wrong app-link file without a word, so a mistake stops the server instead. */
export function readAppLinkSettings(env: NodeJS.ProcessEnv): AppLinkSettings {
  const parsed = environmentSchema.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value)));
  if (!parsed.success)
    throw new OperatorError(parsed.error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(" "));

  const { IOS_APP_ID: iosAppId, ANDROID_PACKAGE: packageName, ANDROID_CERT_SHA256: certFingerprints } = parsed.data;
  return { iosAppId, android: packageName && certFingerprints ? { packageName, certFingerprints } : undefined };
}
