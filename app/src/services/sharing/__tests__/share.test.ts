import { shareAsync } from "expo-sharing";
import NativeShare from "react-native-share";
import { shareFile, shareFileWithLink } from "../share";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("react-native-share", () => ({ open: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    constructor(...parts) {
      this.uri = parts.join("/");
    }
    async copy(destination) {
      mockCopies.push([this.uri, destination.uri]);
    }
  },
}));

const mockCopies = [];
const LION = { text: "Come and meet the lion.", url: "https://park.example/animals/lion" };
const MESSAGE = "Come and meet the lion.\nhttps://park.example/animals/lion";
const PHOTO = { uri: "file:///documents/booth-1.jpg", name: "booth-1.jpg", mimeType: "image/jpeg" };

it("sends a photo with its text and link from the cache, and lets the visitor cancel", async () => {
  await shareFileWithLink(PHOTO, LION);

  expect(mockCopies).toEqual([[PHOTO.uri, "file:///cache/shared-booth-1.jpg"]]);
  expect(NativeShare.open).toHaveBeenCalledWith({
    url: "file:///cache/shared-booth-1.jpg",
    type: "image/jpeg",
    message: MESSAGE,
    failOnCancel: false,
  });
});

it("sends a file alone through expo-sharing", async () => {
  await shareFile(PHOTO);

  expect(shareAsync).toHaveBeenCalledWith(PHOTO.uri, { mimeType: "image/jpeg" });
});
