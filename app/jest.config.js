const pixelsProject = require("./jest/pixels-project");
const { phoneProject } = require("./jest/phone-project");

module.exports = {
  globalSetup: "<rootDir>/jest/start-backend.js",
  globalTeardown: "<rootDir>/jest/stop-backend.js",
  // With an empty cache, the first screen test also waits for Babel to compile the app.
  testTimeout: 300_000,
  projects: [phoneProject("ios"), phoneProject("android"), pixelsProject],
};
