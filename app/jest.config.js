const { readFileSync } = require("node:fs");
const { globSync } = require("tinyglobby");
const pixelsProject = require("./jest/pixels-project");
const { phoneProject } = require("./jest/phone-project");

const testFiles = globSync(["src/**/__tests__/*.test.{ts,tsx}", "!**/*.pixels.test.ts"], { cwd: __dirname });
const branchesOnPlatform = (file) => readFileSync(`${__dirname}/${file}`, "utf8").includes("Platform.");

module.exports = {
  globalSetup: "<rootDir>/jest/start-backend.js",
  globalTeardown: "<rootDir>/jest/stop-backend.js",
  // With an empty cache, the first screen test also waits for Babel to compile the app.
  testTimeout: 300_000,
  // Each file that launches the app leaves some memory behind, so a worker that has grown this large is replaced.
  workerIdleMemoryLimit: "1.5GB",
  projects: [
    phoneProject("ios", testFiles),
    // `npm test -- --all` sets TEST_ALL.
    phoneProject("android", process.env.TEST_ALL ? testFiles : testFiles.filter(branchesOnPlatform)),
    pixelsProject,
  ],
};
