import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { IconName } from "@/constants/fonts";
import { RADIUS } from "@/constants/layout";
import { useImageUri } from "@/hooks/content/use-image-uri";
import { useColors } from "@/hooks/ui/use-colors";
import { FillingImage, type FillingImageProps } from "./filling-image";
import { Icon } from "./icon";

interface Props {
  /** A content image's URL. Without one, or until it loads, the icon shows. */
  url: string | undefined;
  /** Leave out when the text beside the picture says it all. */
  alt?: string;
  icon?: IconName;
  fit?: FillingImageProps["fit"];
  style?: StyleProp<ViewStyle>;
}

export function ParkImage({ url, alt, icon = "paw", fit = "cover", style }: Props) {
  const colors = useColors();
  const uri = useImageUri(url);

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]} aria-hidden={!alt}>
      <Icon name={icon} size={28} color={colors.outline} />
      {uri && <FillingImage key={url} uri={uri} alt={alt ?? ""} fit={fit} />}
    </View>
  );
}

export function Thumbnail({ size = 64, ...rest }: Pick<Props, "url" | "icon"> & { size?: number }) {
  return <ParkImage {...rest} style={{ width: size, height: size }} />;
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS, overflow: "hidden" },
});
