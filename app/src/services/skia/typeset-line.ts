import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { loadData, Skia, type SkImage } from "@shopify/react-native-skia";
import { paintImage } from "./paint-image";

const FAMILY = "Inter";
const UNBOUNDED_WIDTH = 100_000;

async function loadFonts() {
  const typeface = await loadData(Inter_600SemiBold, (data) => Skia.Typeface.MakeFreeTypeFaceFromData(data));
  if (!typeface) throw new Error("The bundled typeface could not be read");
  const provider = Skia.TypefaceFontProvider.Make();
  provider.registerFont(typeface, FAMILY);
  return provider;
}

let fonts: ReturnType<typeof loadFonts> | undefined;

/** One line of text on a clear ground. Emoji and scripts that Inter lacks come from the phone's own fonts. */
export async function typesetLine(text: string, fontSize: number, color: string): Promise<SkImage> {
  fonts ??= loadFonts();
  const paragraph = Skia.ParagraphBuilder.Make({ maxLines: 1 }, await fonts)
    .pushStyle({ fontFamilies: [FAMILY], fontSize, color: Skia.Color(color) })
    .addText(text)
    .build();
  paragraph.layout(UNBOUNDED_WIDTH);
  const size = { width: Math.max(1, Math.ceil(paragraph.getLongestLine())), height: Math.ceil(paragraph.getHeight()) };
  return paintImage(size, (canvas) => paragraph.paint(canvas, 0, 0));
}
