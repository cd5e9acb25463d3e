import "./picture-devices";
import { sharePath } from "@park/domain/sharing/share-link";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera, scanFromURLAsync } from "expo-camera";
import { getStringAsync } from "expo-clipboard";
import { File } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import * as MediaLibrary from "expo-media-library";
import { Linking, Share } from "react-native";
import NativeShare from "react-native-share";
import { SERVER_URL } from "@/constants/server";
import { files } from "../../../../jest/fakes/fake-file-system";
import { network } from "../../../../jest/fakes/fake-network";
import { launchApp, tap } from "../../../../jest/launch-app";

const GRANTED = { granted: true };
const REFUSED = { granted: false };
const PARKING = { kind: "parking", lat: 33.47, lng: -116.83, note: "Row 4", savedAt: "2027-03-10T17:00:00.000Z" };

const shows = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const keptFiles = () => [...files.keys()].filter((uri) => uri.includes("/photos/"));

/** Jest has no layout engine, so this gives the viewfinder and the picture the size that they wait for. */
const layOutStage = async () =>
  fireEvent(await screen.findByTestId("stage"), "layout", { nativeEvent: { layout: { width: 336, height: 448 } } });

async function followSettingsLink() {
  await tap("Open settings");
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
}

async function openEditor() {
  await launchApp("/booth");
  await tap("From library");
  await screen.findByRole("button", { name: "Save" });
}

beforeEach(() => {
  jest.clearAllMocks();
  File.prototype.bytes = async () => new Uint8Array(1);
  NativeShare.open.mockResolvedValue({});
  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: "file:///picked.heic" }] });
  MediaLibrary.requestPermissionsAsync.mockResolvedValue(GRANTED);
});

describe("the booth, on a phone that has never synced", () => {
  beforeEach(() => network.setConnected(false));

  test("a refused camera links to Settings, and a library photo is still dressed and shared with its link", async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue(REFUSED);
    await launchApp("/booth");
    await tap("Take a photo");
    await shows(/^Camera access is off/);
    await followSettingsLink();
    expect(screen.getByRole("button", { name: "My booth photos" })).toBeOnTheScreen();

    await tap("From library");
    await layOutStage();
    await tap("Stickers", "tab");
    await tap("Add lion ears");
    await screen.findByRole("button", { name: "Delete sticker" });
    await tap("Share");
    await waitFor(() =>
      expect(NativeShare.open).toHaveBeenCalledWith(
        expect.objectContaining({ type: "image/jpeg", message: `Our wild day out\n${SERVER_URL}/booth` }),
      ),
    );
    expect(files.has(NativeShare.open.mock.calls[0][0].url)).toBe(true);

    await tap("Back");
    await shows("Discard this picture?");
  });

  test("a refused library links to Settings, and the camera still works, with its flash and both lenses", async () => {
    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue(REFUSED);
    await launchApp("/booth");
    await tap("From library");
    await shows(/^Photo access is off/);
    await followSettingsLink();

    await tap("Take a photo");
    await screen.findByRole("switch", { name: "Flash" });
    await layOutStage();
    await tap("Flash", "switch");
    expect(screen.getByTestId("camera").props).toMatchObject({ facing: "front", mirror: true, flash: "screen" });
    await tap("Switch camera");
    expect(screen.getByTestId("camera").props).toMatchObject({ facing: "back", mirror: false, flash: "on" });
    await tap("Take the photo");
    await tap("Save");
    await shows("Saved to your gallery and My booth photos");
  });

  test("a photo that the gallery refuses is kept, and can be sent there after a restart", async () => {
    MediaLibrary.requestPermissionsAsync.mockResolvedValueOnce(REFUSED);
    await openEditor();
    await tap("Save");
    await shows(/^Saved to My booth photos. Allow photo access/);
    await followSettingsLink();
    expect(MediaLibrary.Asset.create).not.toHaveBeenCalled();

    await launchApp("/booth/photos");
    await tap(/^Booth photo from/);
    await tap("To gallery");
    await shows("Saved to your gallery");
    expect(MediaLibrary.requestPermissionsAsync).toHaveBeenLastCalledWith(true, []);
    expect(MediaLibrary.Asset.create.mock.calls).toEqual([[keptFiles()[0]]]);
  });

  test("a full disk is reported at whichever step it strikes, and the work can be saved once there is room", async () => {
    const { write } = File.prototype;
    let fullFolder = "file:///cache/";
    jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
      if (fullFolder && this.uri.startsWith(fullFolder)) throw new Error("ENOSPC");
      write.call(this, bytes);
    });
    await openEditor();
    await tap("Save");
    await shows(/^Couldn’t make the picture/);

    fullFolder = "file:///documents/";
    MediaLibrary.Asset.create.mockRejectedValueOnce(new Error("ENOSPC"));
    await tap("Save");
    await shows(/^Couldn’t save. Free up some space/);
    expect(keptFiles()).toEqual([]);

    fullFolder = undefined;
    await tap("Save");
    await tap("View");
    expect(await screen.findAllByRole("button", { name: /^Booth photo from/ })).toHaveLength(1);
  });
});

test("with the camera refused, the scanner links to Settings and reads a picture or a pasted link", async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(REFUSED);
  network.setConnected(false);
  await launchApp("/scan");
  await followSettingsLink();

  scanFromURLAsync.mockResolvedValue([{ data: "https://elsewhere.example/shared#v1" }]);
  await tap("Use a picture");
  await shows(/^That code isn't one that friends share/);

  Camera.requestCameraPermissionsAsync.mockResolvedValue(GRANTED);
  await tap("Retry");
  await screen.findByTestId("camera");

  getStringAsync.mockResolvedValue(`Here's where we parked.\n${SERVER_URL}${sharePath(PARKING)}`);
  await tap("Paste a link");
  await shows("Row 4");
});

test("a species is shared with its text and its link in the message, the one field that Android keeps", async () => {
  const openSheet = jest.spyOn(Share, "share").mockResolvedValue({ action: Share.dismissedAction });
  await launchApp("/animals/african-lion");
  await tap("Share");
  expect(openSheet.mock.calls).toEqual([
    [{ message: expect.stringMatching(`^African lion: .+\n${SERVER_URL}/animals/african-lion$`) }],
  ]);
  expect(screen.queryByText(/Couldn't share/)).toBeNull();
});
