import { StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import { type CustomBlockRenderer, type MixedStyleRecord, RenderHTML } from "react-native-render-html";
import { FONT } from "@/constants/fonts";
import { GAP } from "@/constants/layout";
import { useOpenLink } from "@/hooks/ui/use-open-link";
import { ParkImage } from "../ui/park-image";

const SAFE_LINK = /^(https?|mailto|tel):/i;
const LIST_MARKER = { markerBoxStyle: { paddingRight: GAP.tiny } };
const FONTS = Object.values(FONT);

/** Only the park's own pictures, which are kept for offline use. The library's renderer would fetch any address. */
const Picture: CustomBlockRenderer = ({ tnode: { attributes } }) =>
  attributes.src?.startsWith("/") ? (
    <ParkImage url={attributes.src} alt={attributes.alt} fit="contain" style={styles.picture} />
  ) : null;

const RENDERERS = { img: Picture };

export function RichText({ html }: { html: string }) {
  const { colors, fonts } = useTheme();
  const openLink = useOpenLink();
  const heading = { marginTop: 0, marginBottom: GAP.tiny };
  const block = { marginTop: 0, marginBottom: GAP.large };
  const list = { ...block, paddingLeft: 24 };
  const bold = { fontFamily: FONT.semibold, fontWeight: "400" } as const;
  const tagsStyles: MixedStyleRecord = {
    h1: { ...fonts.titleLarge, ...heading },
    h2: { ...fonts.titleMedium, ...heading },
    ...Object.fromEntries(["h3", "h4", "h5", "h6"].map((tag) => [tag, { ...fonts.titleSmall, ...heading }])),
    p: block,
    ul: list,
    ol: list,
    li: { marginBottom: GAP.tiny },
    strong: bold,
    b: bold,
    th: bold,
    a: { color: colors.primary, textDecorationColor: colors.primary },
    hr: { backgroundColor: colors.outlineVariant },
  };

  return (
    <RenderHTML
      source={{ html }}
      // Only the library's own image renderer reads this.
      contentWidth={0}
      // React 19 ignores the library's `defaultProps`, without which phones lose headings, lists and italics.
      enableUserAgentStyles
      emSize={fonts.bodyLarge.fontSize}
      enableCSSInlineProcessing={false}
      systemFonts={FONTS}
      // The last block's margin would double the card's own padding.
      baseStyle={{ ...fonts.bodyLarge, color: colors.onSurface, marginBottom: -GAP.medium }}
      tagsStyles={tagsStyles}
      renderers={RENDERERS}
      renderersProps={{
        ul: LIST_MARKER,
        ol: LIST_MARKER,
        a: { onPress: (_event, href) => SAFE_LINK.test(href) && openLink(href) },
      }}
    />
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 3 / 2, marginVertical: GAP.small },
});
