import { buildBackend } from "./build-backend";
import { buildWeb } from "./build-web";

// `npm start` and `npm test` install first and then build only what they need.
if (!process.env.BUILD_ON_DEMAND) await Promise.all([buildBackend(), buildWeb()]);
