jest.mock("expo-constants", () => ({
  __esModule: true,
  ...jest.requireActual("expo-constants"),
  default: {
    expoConfig: {
      name: "Wildlife Park Guide",
      scheme: "wildlifepark",
      extra: { publicUrl: process.env.TEST_BACKEND_URL, googleMaps: { android: false, ios: false } },
    },
  },
}));
jest.mock("expo-crypto", () => ({ getRandomBytes: require("node:crypto").randomBytes }));
jest.mock("expo-brightness", () => ({
  getBrightnessAsync: jest.fn(async () => 0.4),
  setBrightnessAsync: jest.fn(async () => {}),
  restoreSystemBrightnessAsync: jest.fn(async () => {}),
}));
