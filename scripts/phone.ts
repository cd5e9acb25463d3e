import { networkInterfaces } from "node:os";
import { buildBackend, COMMAND } from "./build-backend";
import { buildWeb } from "./build-web";
import { APP, run } from "./workspace";

const { PORT = "4000", LAN_ADDRESS } = process.env;

const address =
  LAN_ADDRESS ??
  Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === "IPv4" && !network.internal)?.address;
if (!address) {
  console.error("This computer is on no network. Join the phone's Wi-Fi, or set LAN_ADDRESS.");
  process.exit(1);
}

await Promise.all([buildBackend(), buildWeb()]);

const env = { PUBLIC_URL: `http://${address}:${PORT}`, REACT_NATIVE_PACKAGER_HOSTNAME: address };
console.log(`Anyone on this network can reach the demo at ${env.PUBLIC_URL}.`);

// When either ends, so does the other.
const stop = new AbortController();
const options = { env, signal: stop.signal };
const demo = [process.execPath, COMMAND, "demo", "--host", address, "--port", PORT];
await Promise.race([
  run(demo, options),
  run(["expo", "start", "--lan", ...process.argv.slice(2)], { ...options, cwd: APP, stdio: "inherit" }),
]).finally(() => stop.abort());
