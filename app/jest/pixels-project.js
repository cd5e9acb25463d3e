/** Tests that draw with real Skia and read the pixels back. They import no React Native, so need no preset. */
module.exports = {
  displayName: "pixels",
  testMatch: ["**/*.pixels.test.ts"],
  testEnvironment: "@shopify/react-native-skia/jestEnv.js",
  setupFilesAfterEnv: ["<rootDir>/jest/pixels-setup.js"],
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: [["babel-preset-expo", { worklets: false, reanimated: false }]], configFile: false },
    ],
  },
  transformIgnorePatterns: ["node_modules/(?!@shopify/react-native-skia/jestEnv)"],
};
