import { claimDatabaseForStripe } from "../db/mode-store";
import { openPostgres } from "../db/open-postgres";
import { createStripeProcessor } from "../payments/stripe-processor";
import { createLogger } from "./logger";
import { kindOfKey, liveSettingsSchema, readSettings, toSharedSettings } from "./settings";
import { type ListenOptions, serveUntilStopped, startServer } from "./start-server";

export async function runLive({ host, port }: ListenOptions): Promise<void> {
  const settings = readSettings(liveSettingsSchema, process.env);
  const log = createLogger(settings.LOG_LEVEL);
  const { db, close } = await openPostgres(settings.DATABASE_URL);
  try {
    await claimDatabaseForStripe(db, kindOfKey(settings.STRIPE_SECRET_KEY));
    const server = await startServer({
      ...toSharedSettings(settings),
      db,
      log,
      host,
      port,
      now: Date.now,
      staffToken: settings.STAFF_TOKEN,
      gateToken: settings.GATE_TOKEN,
      processor: createStripeProcessor({
        secretKey: settings.STRIPE_SECRET_KEY,
        publishableKey: settings.STRIPE_PUBLISHABLE_KEY,
        webhookSecret: settings.STRIPE_WEBHOOK_SECRET,
        apiUrl: settings.STRIPE_API_URL,
      }),
    });
    await serveUntilStopped(server);
    log.info("stopped");
  } finally {
    await close();
  }
}
