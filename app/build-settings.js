// Everything that makes a build one park's own. Expo reads these from the environment, or from app/.env.local.
const { APP_NAME, APP_ID, PUBLIC_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } = process.env;

if (PUBLIC_URL && !URL.canParse(PUBLIC_URL)) throw new Error("PUBLIC_URL must be a whole address, starting https://");

const settings = {
  name: APP_NAME || "Wildlife Park Guide",
  id: APP_ID || "com.example.wildlifeparkguide",
  /** The backend, and so also the domain of shared links. */
  server: new URL(PUBLIC_URL || "http://localhost:4000"),
  googleMapsKeys: { android: GOOGLE_MAPS_ANDROID_KEY, ios: GOOGLE_MAPS_IOS_KEY },
};

/** A released app can reach no other kind of address, and would install without complaint. */
function checkReleaseServer() {
  if (settings.server.protocol === "https:") return;
  throw new Error("A release needs its server's address. Set PUBLIC_URL=https://… in app/.env.local.");
}

module.exports = { settings, checkReleaseServer };
