import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { keepBoothFiles } from "../booth-album";
import { resolvePhotoFile } from "../photo-files";
import { pickPhoto } from "../photo-picker";

const mockDisk = { documents: "file:///first/Documents", files: new Map<string, string>(), room: Infinity };

jest.mock("expo-file-system", () => {
  class Entry {
    uri: string;
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join("/");
    }
    get exists() {
      return mockDisk.files.has(this.uri);
    }
    bytes = async () => `bytes of ${this.uri}`;
    create = () => mockDisk.files.set(this.uri, "");
    delete = () => mockDisk.files.delete(this.uri);
    async move(target) {
      mockDisk.files.set(target.uri, mockDisk.files.get(this.uri));
      this.delete();
    }
    write(bytes) {
      if (mockDisk.room-- <= 0) throw new Error("ENOSPC");
      mockDisk.files.set(this.uri, bytes);
    }
  }
  const Paths = {
    get document() {
      return mockDisk.documents;
    },
  };
  return { File: Entry, Directory: Entry, Paths };
});
jest.mock("expo-image-manipulator", () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: "jpeg", PNG: "png" },
}));
jest.mock("expo-image-picker", () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

/** The manipulator decodes any file to this upright size, and names what it saves after what was done to it. */
function decodeAs(width: number, height: number) {
  ImageManipulator.manipulate.mockImplementation(() => {
    let size = { width, height };
    const saveAsync = async ({ format }) => ({ uri: `file:///cache/${size.width}x${size.height}.${format}` });
    const context = {
      resize: (next) => ((size = next), context),
      renderAsync: async () => ({ ...size, saveAsync, release() {} }),
      release() {},
    };
    return context;
  });
}

function offer(asset: object | null) {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: asset && [{ uri: "file:///picked", ...asset }] });
}

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockDisk, { files: new Map(), room: Infinity });
  decodeAs(1536, 2048);
});

describe("picking a photo", () => {
  it("brings 48 MP down by its upright size, not the sideways one that the picker reports", async () => {
    offer({ width: 8064, height: 6048, mimeType: "image/heic" });
    decodeAs(6048, 8064);
    expect(await pickPhoto("library")).toEqual({
      status: "picked",
      photo: { uri: "file:///cache/1536x2048.jpeg", width: 1536, height: 2048 },
    });
  });

  it("neither enlarges a tiny PNG nor flattens it", async () => {
    offer({ mimeType: "image/png" });
    decodeAs(8, 6);
    expect(await pickPhoto("library")).toMatchObject({ photo: { uri: "file:///cache/8x6.png" } });
  });

  it("tells a cancel, a bad file and a refusal apart", async () => {
    offer(null);
    expect(await pickPhoto("library")).toEqual({ status: "cancelled" });

    offer({});
    ImageManipulator.manipulate.mockReturnValue({
      renderAsync: () => Promise.reject(new Error("Corrupt")),
      release() {},
    });
    expect(await pickPhoto("library")).toEqual({ status: "unreadable" });

    ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await pickPhoto("library")).toEqual({ status: "denied" });
  });
});

describe("a saved booth photo", () => {
  it("still loads after iOS moves the app's folder", async () => {
    const record = jest.fn();
    await keepBoothFiles("1", "file:///cache/export.jpg", record);

    mockDisk.documents = "file:///second/Documents";
    mockDisk.files = new Map([...mockDisk.files].map(([uri, bytes]) => [uri.replace("first", "second"), bytes]));

    const [{ fileName, thumbnailName }] = record.mock.calls[0];
    expect(mockDisk.files.get(await resolvePhotoFile(fileName))).toBe("bytes of file:///cache/export.jpg");
    expect(mockDisk.files.get(await resolvePhotoFile(thumbnailName))).toBe("bytes of file:///cache/360x480.jpeg");
  });

  it("leaves no record and no half-written file when the disk fills", async () => {
    mockDisk.room = 1;
    const record = jest.fn();
    await expect(keepBoothFiles("1", "file:///cache/export.jpg", record)).rejects.toThrow("ENOSPC");
    expect(record).not.toHaveBeenCalled();
    expect(mockDisk.files.size).toBe(0);
  });
});
