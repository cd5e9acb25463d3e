import { AlphaType, ColorType, Skia, type SkImage } from "@shopify/react-native-skia";

const LINE_HEIGHT = 1.21;

function createCanvas(width: number, height: number): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext("2d", { willReadFrequently: true });
  if (!context) throw new Error("The browser gave no canvas");
  return context;
}

/** Skia cannot reach a browser's fonts and would draw emoji as empty boxes, so the browser sets the line. */
export async function typesetLine(text: string, fontSize: number, color: string): Promise<SkImage> {
  const font = `${fontSize}px Inter_600SemiBold, sans-serif`;
  await document.fonts.load(font);
  const ruler = Object.assign(createCanvas(1, 1), { font });
  const width = Math.max(1, Math.ceil(ruler.measureText(text).width));
  const height = Math.ceil(fontSize * LINE_HEIGHT);

  const context = Object.assign(createCanvas(width, height), { font, fillStyle: color, textBaseline: "middle" });
  context.fillText(text, 0, height * 0.53);
  const pixels = Skia.Data.fromBytes(new Uint8Array(context.getImageData(0, 0, width, height).data.buffer));
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, pixels, width * 4);
  if (!image) throw new Error("No memory for a line of text");
  return image;
}
