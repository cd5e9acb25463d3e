const { execFileSync } = require("node:child_process");
const { tsImport } = require("tsx/esm/api");
const { NOW } = require("./test-time");

module.exports = async () => {
  execFileSync(process.execPath, ["--import", "tsx", "scripts/park.ts", "--help"], { cwd: `${module.path}/../..` });
  const { startDemoServer } = await tsImport("../../scripts/demo-server.ts", module.filename);
  globalThis.backend = await startDemoServer(["--now", NOW]);
  process.env.TEST_BACKEND_URL = globalThis.backend.url;
  // Not the park's zone, so that every test shows whose clock the app follows.
  process.env.TZ = "America/Chicago";
};
