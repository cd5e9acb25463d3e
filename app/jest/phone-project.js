const { readdirSync } = require("node:fs");
const path = require("node:path");

const rootDir = path.dirname(module.path);
const devices = path.join(module.path, "devices");

/** Packages that ship ES modules or JSX only. */
const UNCOMPILED = [
  "react-native",
  "@react-native",
  "@react-navigation",
  "standard-navigation",
  "expo",
  "@expo",
  "@gorhom",
  "@shopify",
  "@stripe",
  "@scure",
  "p-limit",
  "yocto-queue",
  "rbush",
  "quickselect",
  "flatqueue",
  "ngraph",
];

function phoneProject(platform, testFiles) {
  return {
    rootDir,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: "react-native-worklets/jest/resolver.js",
    testMatch: testFiles.map((file) => `<rootDir>/${file}`),
    transform: { "\\.[jt]sx?$": [require.resolve("./transformer"), { platform }] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED.join("|")})`,
      "/@react-native/babel-preset/",
      "/lib/commonjs/.*\\.js$",
    ],
    moduleNameMapper: {
      "^@/(.*)$": "<rootDir>/src/$1",
      // Its Node build, so that screens talk to the real backend.
      "^axios$": require.resolve("axios"),
    },
    setupFiles: [require.resolve("react-native-gesture-handler/jestSetup.js")],
    setupFilesAfterEnv: readdirSync(devices).map((file) => path.join(devices, file)),
  };
}

module.exports = { phoneProject };
