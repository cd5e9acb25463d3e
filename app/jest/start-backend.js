const { fork } = require("node:child_process");
const { NOW } = require("./test-time");

module.exports = async () => {
  const backend = fork("scripts/serve-test-backend.ts", ["--now", NOW], {
    cwd: `${module.path}/../..`,
    execArgv: ["--import", "tsx"],
  });
  globalThis.backend = backend;
  process.env.TEST_BACKEND_URL = await new Promise((resolve, reject) => {
    backend.once("message", resolve);
    backend.once("exit", () => reject(new Error("The test backend stopped before it was ready.")));
  });
  // Not the park's zone, so that every test shows whose clock the app follows.
  process.env.TZ = "America/Chicago";
};
