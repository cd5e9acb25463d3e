import { buildBackend } from "./build-backend";
import { buildWeb } from "./build-web";

await Promise.all([buildBackend(), buildWeb()]);
