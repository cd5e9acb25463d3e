// Stand-ins for the camera, the photo library and the graphics engine. Import this before the app.

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }));

jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock("expo-camera", () => {
  const { Component } = require("react");
  const { View } = require("react-native");
  class CameraView extends Component {
    componentDidMount() {
      this.props.onCameraReady();
    }
    takePictureAsync = async () => ({ uri: "file:///shot.jpg" });
    render() {
      return <View testID="camera" {...this.props} />;
    }
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() }, scanFromURLAsync: jest.fn() };
});

jest.mock("expo-image-manipulator", () => {
  const saveAsync = async () => ({ uri: "file:///imported.jpg" });
  const context = {
    resize: () => context,
    renderAsync: async () => ({ width: 3000, height: 4000, saveAsync, release() {} }),
    release() {},
  };
  return { ImageManipulator: { manipulate: () => context }, SaveFormat: {} };
});

jest.mock("expo-crypto", () => {
  const { randomBytes, randomUUID } = require("node:crypto");
  return { getRandomBytes: randomBytes, randomUUID };
});

// Takes any call and draws nothing. The pixels project checks the drawing, with real Skia.
jest.mock("@shopify/react-native-skia", () => {
  const known = { then: undefined, width: () => 400, height: () => 300, encodeToBytes: () => new Uint8Array(1) };
  const anything = new Proxy(() => {}, {
    get: (_, name) => (name in known ? known[name] : anything),
    apply: () => anything,
  });
  const image = { ...known, dispose() {} };
  return {
    Skia: anything,
    ImageFormat: {},
    loadData: async () => image,
    createPicture: () => ({}),
    Canvas: require("react-native").View,
    Picture: () => null,
  };
});
