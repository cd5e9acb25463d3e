import { APP_SECTIONS } from "@park/domain/sharing/app-sections";
import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";

/** Which apps may open this server's links. Without them, links open the web build. */
export interface AppLinks {
  iosAppId?: string;
  android?: { packageName: string; certFingerprints: string[] };
}

/** The files that iOS and Android fetch to learn that the installed app may open this server's links. */
export const appLinkRoutes: FastifyPluginAsyncZod<{ appLinks: AppLinks }> = async (
  app,
  { appLinks: { iosAppId, android } },
) => {
  if (iosAppId) {
    // Other addresses, such as an unsubscribe link, must stay in the browser.
    const paths = ["/", ...APP_SECTIONS.flatMap((section) => [`/${section}`, `/${section}/*`])];
    app.get("/.well-known/apple-app-site-association", () => ({
      applinks: { details: [{ appIDs: [iosAppId], components: paths.map((path) => ({ "/": path })) }] },
    }));
  }

  if (android) {
    app.get("/.well-known/assetlinks.json", () => [
      {
        relation: ["delegate_permission/common.handle_all_urls"],
        target: {
          namespace: "android_app",
          package_name: android.packageName,
          sha256_cert_fingerprints: android.certFingerprints,
        },
      },
    ]);
  }
};
