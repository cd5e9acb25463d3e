// Forked by Jest, whose loader cannot run these scripts. Sends the demo's address, and stops when its parent lets go.
import { startDemoServer } from "./demo-server";

const server = await startDemoServer(process.argv.slice(2));
process.once("disconnect", () => void server.stop());
process.send?.(server.url);
