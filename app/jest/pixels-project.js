// PLACEHOLDER(booth)
const { phoneProject } = require("./phone-project");

module.exports = {
  ...phoneProject("ios"),
  displayName: "pixels",
  testMatch: ["<rootDir>/src/**/__tests__/*.pixels.test.{ts,tsx}"],
  testPathIgnorePatterns: [],
};
