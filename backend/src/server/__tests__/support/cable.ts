import { once } from "node:events";
import { type AddressInfo, connect, createServer, type Socket } from "node:net";

/** A link between a server and its database, through a loopback relay that the test can break. */
export async function plugIn(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const [port, host] = [Number(url.port || 5432), url.hostname];
  const sockets = new Set<Socket>();
  let trigger: { text: string; unsentBytes: number; reached(): void } | undefined;
  let silent = false;

  const relay = createServer((near) => {
    const far = connect(port, host);
    for (const socket of [near, far]) sockets.add(socket.on("error", () => {}));
    far.on("data", (bytes) => silent || near.write(bytes)).on("end", () => silent || near.end());
    near.on("end", () => silent || far.end());
    near.on("data", (bytes) => {
      if (silent) return;
      if (!trigger || !bytes.includes(trigger.text)) return far.write(bytes);
      far.write(bytes.subarray(0, bytes.length - trigger.unsentBytes));
      silent = true;
      trigger.reached();
    });
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  return {
    url: url.href,
    /** Closes every connection, so that both ends know. */
    pull() {
      relay.close();
      for (const socket of sockets) socket.destroy();
    },
    restore: () => once(relay.listen(Number(url.port), "127.0.0.1"), "listening"),
    /** Passes on the first statement that holds `text`, but for its last bytes. Then it passes nothing, and tells nobody. */
    goSilentAfter: (text: string, unsentBytes = 0) =>
      new Promise<void>((reached) => (trigger = { text, unsentBytes, reached })),
  };
}
