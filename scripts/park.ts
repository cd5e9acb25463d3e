import { pathToFileURL } from "node:url";
import { buildBackend, COMMAND } from "./build-backend";
import { buildWeb } from "./build-web";

const servesTheApp = ["demo", "serve"].includes(process.argv[2] ?? "");
await Promise.all([buildBackend(), servesTheApp && buildWeb()]);

// npm runs scripts in the package's root, but a path on the command line means the caller's folder.
process.chdir(process.env.INIT_CWD ?? ".");
await import(pathToFileURL(COMMAND).href);
