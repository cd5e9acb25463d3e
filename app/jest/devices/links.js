jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  openURL: jest.fn(async () => true),
}));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
