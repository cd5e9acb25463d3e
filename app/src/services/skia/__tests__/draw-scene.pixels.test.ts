import { readFileSync } from "node:fs";
import jsQR from "jsqr";
import sharp from "sharp";
import { overlayFrame, stripFrame } from "@park/domain/booth/frames";
import { captionArt } from "@park/domain/booth/labels";
import { LOOK_IDS } from "@park/domain/booth/looks";
import { listArt, newShot, pictureArt, type Scene } from "@park/domain/booth/scene";
import { addLayer, applyLook, flipLayer, SPOTS } from "@park/domain/booth/scene-edits";
import { applyMove } from "@park/domain/booth/scene-moves";
import type { Size } from "@park/domain/booth/size";
import { composeTicket } from "@park/domain/tickets/ticket-scene";
import { drawRecap } from "../draw-recap";
import { drawScene } from "../draw-scene";
import { exportScene, exportSceneOnce } from "../export-scene";
import { loadAllArt } from "../load-art";
import { paintImage } from "../paint-image";

const PORTRAIT = { width: 1536, height: 2048 };
const PREVIEW = { width: 384, height: 512 };
const [RED, GREEN, BLUE, WHITE] = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 255],
];

async function picture({ width, height }: Size, body: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return { uri: `data:image/png;base64,${png.toString("base64")}`, width, height };
}

const filled = (color: string) => `<rect width="100%" height="100%" fill="${color}"/>`;
const halves = (left: string, right: string) => `${filled(right)}<rect width="50%" height="100%" fill="${left}"/>`;

async function sceneOf(photoSize: Size, photo: string, overlay = ""): Promise<Scene> {
  const frame = overlayFrame("frame", pictureArt((await picture(PREVIEW, overlay)).uri), PORTRAIT);
  return { frame, shots: [newShot(await picture(photoSize, photo))], layers: [] };
}

async function exported(scene: Scene) {
  return readFileSync(new URL(await exportScene(scene, await loadAllArt(listArt(scene)))));
}

async function previewed(scene: Scene) {
  const drawing = drawScene(scene, await loadAllArt(listArt(scene)), PREVIEW);
  return Buffer.from(paintImage(PREVIEW, (canvas) => canvas.drawPicture(drawing)).encodeToBytes());
}

/** Reads colors at fractions of the picture's width and height. */
async function sampler(file: Buffer) {
  const { data, info } = await sharp(file).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return (x: number, y: number) => {
    const start = 3 * (Math.floor(y * info.height) * info.width + Math.floor(x * info.width));
    return [...data.subarray(start, start + 3)];
  };
}

const about = (color: number[]) => color.map((channel) => expect.closeTo(channel, -1.3));

describe("the export", () => {
  it("matches the preview for a moved, scaled and turned sticker over a zoomed photo, with a caption", async () => {
    const sticker = await picture({ width: 400, height: 200 }, halves("red", "blue"));
    let scene = await sceneOf({ width: 800, height: 600 }, halves("lime", "gray"));
    scene = addLayer(scene, pictureArt(sticker.uri), sticker, { x: 0.5, y: 0.5, width: 0.2, height: 0.2 });
    scene = applyMove(scene, { kind: "layer", id: 1 }, { dx: -0.2, dy: -0.25, scale: 2, rotation: Math.PI / 2 });
    scene = applyMove(scene, { kind: "shot", index: 0 }, { dx: 0.2, scale: 1.5 });
    scene = addLayer(scene, captionArt({ text: "Roar", style: "night" }), { width: 2, height: 1 }, SPOTS.caption);

    const files = [await exported(scene), await previewed(scene)];
    for (const file of files) {
      const colorAt = await sampler(file);
      // A quarter turn clockwise puts the sticker's left half on top.
      expect(colorAt(0.3, 0.12)).toEqual(about(RED));
      expect(colorAt(0.3, 0.38)).toEqual(about(BLUE));
      expect(colorAt(0.42, 0.25)).toEqual(about(GREEN));
    }
    const [a, b] = await Promise.all(files.map((file) => sharp(file).resize(PREVIEW).removeAlpha().raw().toBuffer()));
    const meanDifference = a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
    expect(meanDifference).toBeLessThan(1.5);
  });

  it("is a 2048 px JPEG with no EXIF, in which lines one pixel wide survive", async () => {
    const lines = `<pattern id="p" width="2" height="1" patternUnits="userSpaceOnUse"><rect width="1" height="1"/></pattern>`;
    const file = await exported(await sceneOf(PORTRAIT, filled("white") + lines + filled("url(#p)")));

    const metadata = await sharp(file).metadata();
    expect(metadata).toMatchObject({ format: "jpeg", ...PORTRAIT });
    expect(metadata.exif).toBeUndefined();
    const colorAt = await sampler(file);
    expect(colorAt(769.5 / 1536, 0.5)[0] - colorAt(768.5 / 1536, 0.5)[0]).toBeGreaterThan(230);
  });

  it.each([
    ["a panorama", { width: 2048, height: 120 }, filled("blue"), BLUE],
    ["a tiny image", { width: 2, height: 2 }, filled("blue"), BLUE],
    ["a transparent PNG", { width: 64, height: 64 }, "", WHITE],
  ])("fills the frame with %s", async (_name, size, body, color) => {
    const colorAt = await sampler(await previewed(await sceneOf(size, body)));
    expect([colorAt(0.01, 0.01), colorAt(0.99, 0.99)]).toEqual([about(color), about(color)]);
  });
});

describe("a scene", () => {
  it("averages fine detail that is drawn small, rather than let it sparkle", async () => {
    const lines = `<pattern id="p" width="8" height="1" patternUnits="userSpaceOnUse"><rect width="2" height="1"/></pattern>`;
    const sticker = await picture({ width: 1900, height: 1900 }, filled("white") + lines + filled("url(#p)"));
    const scene = addLayer(await sceneOf(PREVIEW, ""), pictureArt(sticker.uri), sticker, SPOTS.sticker);

    const colorAt = await sampler(await previewed(scene));
    const row = Array.from({ length: 20 }, (_, pixel) => colorAt((180.5 + pixel) / PREVIEW.width, 0.42));
    expect(row).toEqual(Array(20).fill(about([191, 191, 191])));
  });

  it("flips a sticker and nothing else", async () => {
    const sticker = await picture({ width: 100, height: 100 }, halves("red", "blue"));
    const plain = await sceneOf(PREVIEW, halves("lime", "white"));
    const scene = addLayer(plain, pictureArt(sticker.uri), sticker, SPOTS.sticker);

    const colorAt = await sampler(await previewed(flipLayer(scene, scene.layers[0])));
    expect([colorAt(0.1, 0.42), colorAt(0.4, 0.42), colorAt(0.6, 0.42)]).toEqual([GREEN, BLUE, RED]);
  });

  it("gives the photo a different color in each look, and leaves the frame alone", async () => {
    const scene = await sceneOf(PREVIEW, filled("#B07850"), `<rect width="100%" height="10%" fill="red"/>`);
    const photoColors = new Set();
    for (const look of LOOK_IDS) {
      const colorAt = await sampler(await previewed(applyLook(scene, look)));
      expect(colorAt(0.5, 0.05)).toEqual(RED);
      photoColors.add(colorAt(0.5, 0.5).join());
    }
    expect(photoColors.size).toBe(LOOK_IDS.length);
  });

  it("stacks a strip's four shots in the order that they were taken", async () => {
    const photos = await Promise.all(["red", "lime", "blue", "white"].map((color) => picture(PREVIEW, filled(color))));
    const colorAt = await sampler(
      await exported({ frame: stripFrame("night"), shots: photos.map(newShot), layers: [] }),
    );
    expect([0.12, 0.34, 0.56, 0.78].map((y) => colorAt(0.5, y))).toEqual([RED, GREEN, BLUE, WHITE].map(about));
  });
});

describe("the recap", () => {
  it.each([
    ["story", 1920, [0.5, 0.38], [0.5, 0.62]],
    ["square", 1080, [0.26, 0.5], [0.74, 0.5]],
  ] as const)("shows the day's photo and animal as a %s", async (shape, height, photoSpot, animalSpot) => {
    const [photo, lion] = await Promise.all(["red", "blue"].map((color) => picture(PREVIEW, filled(color))));
    const words = {
      parkName: "Park",
      headline: "My day",
      date: "Today",
      tally: "1 animal",
      shows: "",
      link: "park.test",
    };
    const card = { ...words, photos: [photo.uri], animals: [{ name: "Lion", picture: lion.uri }] };

    const file = readFileSync(new URL(await drawRecap(card, shape, pictureArt(photo.uri))));
    expect(await sharp(file).metadata()).toMatchObject({ width: 1080, height });
    const colorAt = await sampler(file);
    expect([colorAt(...photoSpot), colorAt(...animalSpot)]).toEqual([about(RED), about(BLUE)]);
  });
});

test("the code in a ticket's picture scans, even at a third of its size", async () => {
  const codePayload = "54V6V3FMWW5P88TWHCDQMT25JD86";
  const words = { parkName: "Park", date: "March 10", guests: "3 guests", orderNumber: "ABCD-2345", footnote: "Keep" };
  const mark = pictureArt((await picture({ width: 64, height: 64 }, filled("green"))).uri);
  const uri = await exportSceneOnce(composeTicket({ ...words, codePayload, party: ["2 × Adult", "1 × Child"] }, mark));

  const small = sharp(readFileSync(new URL(uri))).resize(360);
  const { data, info } = await small.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  expect(jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data).toBe(codePayload);
});
