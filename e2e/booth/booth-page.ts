import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import sharp from "sharp";

export type Color = "red" | "green" | "blue" | "yellow" | "white" | "other";

/** Red, green, blue and yellow quarters, in reading order. */
export const QUARTERS: Color[] = ["red", "green", "blue", "yellow"];

export function quarteredPhoto(width: number, height: number) {
  const pixels = Buffer.from([255, 0, 0, 0, 255, 0, 0, 0, 255, 255, 255, 0]);
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    kernel: "nearest",
    fit: "fill",
  });
}

/** Names the color in the middle of each quarter of a picture. */
export async function readQuarters(picture: Buffer): Promise<Color[]> {
  const pixels = await sharp(picture).resize(6, 6, { fit: "fill", kernel: "nearest" }).removeAlpha().raw().toBuffer();
  const names: Record<string, Color> = { "100": "red", "010": "green", "001": "blue", "110": "yellow", "111": "white" };
  return [7, 10, 25, 28].map((cell) => {
    const channels = [...pixels.subarray(cell * 3, cell * 3 + 3)];
    return names[channels.map((value) => Number(value > 150)).join("")] ?? "other";
  });
}

/** The mean difference between two pictures, from 0 to 255, at a common small size. */
export async function difference(...pictures: [Buffer, Buffer]): Promise<number> {
  const [a, b] = await Promise.all(
    pictures.map((file) => sharp(file).resize(96, 96, { fit: "fill" }).removeAlpha().raw().toBuffer()),
  );
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

export function boothPage(page: Page) {
  const button = (name: string) => page.getByRole("button", { name, exact: true });

  /** A browser's gallery is its downloads. */
  async function download(action: string): Promise<Buffer> {
    const [file] = await Promise.all([page.waitForEvent("download"), button(action).click()]);
    return readFile(await file.path());
  }

  return {
    button,
    picture: page.getByRole("img", { name: "Your picture" }),
    tool: (name: string) => page.getByRole("tab", { name }).click(),
    choose: (name: string) => page.getByRole("radio", { name }).click(),
    async pick(buffer: Buffer, mimeType = "image/jpeg") {
      const [chooser] = await Promise.all([page.waitForEvent("filechooser"), button("From library").click()]);
      await chooser.setFiles({ name: "photo", mimeType, buffer });
    },
    /** Two fingers in the middle of `box` spread by `scale` while they make an eighth of a turn. */
    async twist(box: { x: number; y: number; width: number; height: number }, scale: number) {
      const screen = await page.context().newCDPSession(page);
      for (let step = 0; step <= 6; step++) {
        const [reach, angle] = [20 * scale ** (step / 6), (step / 6) * (Math.PI / 4)];
        const touchPoints = [-reach, reach].map((side, id) => ({
          id,
          x: box.x + box.width / 2 + side * Math.cos(angle),
          y: box.y + box.height / 2 + side * Math.sin(angle),
        }));
        await screen.send("Input.dispatchTouchEvent", { type: step === 0 ? "touchStart" : "touchMove", touchPoints });
      }
      await screen.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
    },
    download,
    save: () => download("Save"),
    /** Desktop Chromium has none. */
    addShareSheet: () =>
      page.addInitScript(() => {
        navigator.canShare = () => true;
        navigator.share = async (data) => void (window.shared = data);
      }),
    /** What the Share button hands to that sheet. */
    async share(): Promise<{ text?: string; file: Buffer }> {
      await button("Share").click();
      await page.waitForFunction(() => window.shared);
      const { text, bytes } = await page.evaluate(async () => {
        const { text, files } = window.shared;
        window.shared = undefined;
        return { text, bytes: new Uint8Array(await files[0].arrayBuffer()) };
      });
      return { text, file: Buffer.from(bytes) };
    },
  };
}
