import { Image } from "expo-image";
import { StyleSheet } from "react-native";

export interface FillingImageProps {
  uri: string;
  alt: string;
  fit: "cover" | "contain";
}

/** A picture over the whole of its parent. */
export function FillingImage({ uri, alt, fit }: FillingImageProps) {
  return <Image source={{ uri }} accessibilityLabel={alt} contentFit={fit} style={StyleSheet.absoluteFill} />;
}
