// Draws the image markers that Google Maps shows. Run it after changing PIN_STYLES: npx tsx tools/map-pins/draw-map-pins.ts
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { ICON_PIN_SIZE } from "@park/domain/map/pin-layout";
import { mkdir } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import sharp from "sharp";
import { MAP_INK, PIN_STYLES } from "../../app/src/constants/map-pins";

const OUTPUT = join(import.meta.dirname, "../../app/src/assets/map-pins");
const FONT = createRequire(import.meta.url).resolve(
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf",
);
/** A clear margin makes the marker a full touch target. */
const MARKER_DP = 44;

await mkdir(OUTPUT, { recursive: true });
for (const [kind, { icon, color }] of Object.entries(PIN_STYLES)) {
  for (const density of [1, 2, 3]) {
    const side = MARKER_DP * density;
    const disc = `<svg xmlns="http://www.w3.org/2000/svg" width="${side}" height="${side}" viewBox="-22 -22 44 44">
      <circle cy="1" r="${ICON_PIN_SIZE / 2 + 0.5}" opacity="0.25"/>
      <circle r="${ICON_PIN_SIZE / 2 - 1}" fill="${color}" stroke="${MAP_INK.rim}" stroke-width="2"/></svg>`;
    const text = {
      text: `<span foreground="${MAP_INK.rim}">${String.fromCodePoint(glyphs[icon])}</span>`,
      font: "Material Design Icons 17",
      fontfile: FONT,
      dpi: 72 * density,
      rgba: true,
    };
    await sharp(Buffer.from(disc))
      .composite([{ input: { text } }])
      .png({ palette: true })
      .toFile(join(OUTPUT, `${kind}${density === 1 ? "" : `@${density}x`}.png`));
  }
}
