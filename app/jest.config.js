const pixelsProject = require("./jest/pixels-project");
const { phoneProject } = require("./jest/phone-project");

module.exports = {
  globalSetup: "<rootDir>/jest/start-backend.js",
  globalTeardown: "<rootDir>/jest/stop-backend.js",
  testTimeout: 120_000,
  projects: [phoneProject("ios"), phoneProject("android"), pixelsProject],
};
