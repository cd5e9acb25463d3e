// Drawing is checked with real Skia in the pixels project.
jest.mock("@shopify/react-native-skia", () => ({ Canvas: require("react-native").View, Picture: () => null }));
jest.mock("expo-media-library", () => ({ requestPermissionsAsync: jest.fn(), Asset: { create: jest.fn() } }));
