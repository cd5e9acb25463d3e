// Real Skia, compiled to WebAssembly, with the phone's files and assets standing on this machine's disk.
jest.mock("@shopify/react-native-skia", () => {
  const { readFile } = require("node:fs/promises");
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const Skia = JsiSkApi(globalThis.CanvasKit);
  const read = async (source) => (source.startsWith("data:") ? (await fetch(source)).arrayBuffer() : readFile(source));

  return {
    ...require("@shopify/react-native-skia/lib/commonjs/skia/types"),
    Skia,
    loadData: async (source, decode) => decode(Skia.Data.fromBytes(new Uint8Array(await read(source)))),
    createPicture(draw, bounds) {
      const recorder = Skia.PictureRecorder();
      draw(recorder.beginRecording(bounds));
      return recorder.finishRecordingAsPicture();
    },
  };
});

jest.mock("@expo-google-fonts/inter/600SemiBold", () => ({
  Inter_600SemiBold: require.resolve("@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf"),
}));

jest.mock("expo-crypto", () => require("node:crypto"));

jest.mock("expo-file-system", () => {
  const { mkdtempSync, rmSync, writeFileSync } = require("node:fs");
  const cache = mkdtempSync(`${require("node:os").tmpdir()}/park-pixels-`);
  globalThis.removeCache = () => rmSync(cache, { recursive: true });

  class File {
    constructor(folder, name) {
      this.uri = require("node:url").pathToFileURL(`${folder}/${name}`).href;
    }
    create() {}
    write(bytes) {
      writeFileSync(new URL(this.uri), bytes);
    }
  }
  return { File, Paths: { cache } };
});

afterAll(() => globalThis.removeCache?.());

// WebAssembly takes most of a second over each full-size export.
jest.setTimeout(30_000);
