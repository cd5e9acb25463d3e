import { processColor } from "react-native";
import { MAP_INK, PIN_STYLES } from "../map-pins";
import { THEMES, toneColors } from "../theme";

/** WCAG's relative luminance. */
function luminance(color) {
  const [red, green, blue] = [16, 8, 0]
    .map((shift) => ((processColor(color) >> shift) & 255) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const tooFaint = (pairs: string[][]) => pairs.filter((pair) => !(contrast(pair) >= 4.5));

// Checked here because axe cannot measure text that is scrolled out of sight or lies over the map.
it.each(["light", "dark"])("gives every ink of the %s theme a contrast of 4.5 on its fills", (name) => {
  const { colors } = THEMES[name].paper;
  const inks = ["onSurface", "onSurfaceVariant", "primary", "secondary", "tertiary", "error"];
  const grounds = ["background", "surface", "surfaceVariant", "secondaryContainer"];
  const tones = ["neutral", "primary", "sand", "accent", "error"].map((tone) => toneColors(colors, tone));

  expect(
    tooFaint([
      ...inks.flatMap((ink) => grounds.map((ground) => [colors[ink], colors[ground]])),
      ...tones.map(({ ink, fill }) => [ink, fill]),
      [colors.onPrimary, colors.primary],
      [colors.onError, colors.error],
      [colors.inverseOnSurface, colors.inverseSurface],
      [colors.inversePrimary, colors.inverseSurface],
    ]),
  ).toEqual([]);
});

it("gives every pin's icon a contrast of 4.5", () => {
  expect(tooFaint(Object.values(PIN_STYLES).map(({ color }) => [MAP_INK.rim, color]))).toEqual([]);
});
