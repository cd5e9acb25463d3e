jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
