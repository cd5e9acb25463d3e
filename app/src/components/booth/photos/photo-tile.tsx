import { Image } from "expo-image";
import { Pressable, StyleSheet } from "react-native";
import { Icon } from "react-native-paper";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { usePhotoUri } from "@/hooks/use-photo-uri";

interface Props {
  thumbnailName: string;
  label: string;
  onPress: () => void;
}

export function PhotoTile({ thumbnailName, label, onPress }: Props) {
  const colors = useColors();
  const uri = usePhotoUri(thumbnailName);
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.tile, { backgroundColor: colors.surface, opacity: pressed ? 0.6 : 1 }]}
    >
      {uri === null ? (
        <Icon source="image-broken-variant" size={32} color={colors.outline} />
      ) : (
        <Image source={uri} contentFit="contain" accessibilityLabel="" style={styles.picture} />
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: RADIUS, alignItems: "center", justifyContent: "center" },
  picture: { position: "absolute", inset: 6 },
});
