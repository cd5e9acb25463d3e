import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { usePhotoUri } from "@/hooks/ui/use-photo-uri";
import { Icon } from "../../ui/icon";
import { Tappable } from "../../ui/tappable";

interface Props {
  thumbnailName: string;
  label: string;
  onPress: () => void;
}

export function PhotoTile({ thumbnailName, label, onPress }: Props) {
  const colors = useColors();
  const uri = usePhotoUri(thumbnailName);
  return (
    <Tappable label={label} onPress={onPress} style={[styles.tile, { backgroundColor: colors.surface }]}>
      {uri === null ? (
        <Icon name="image-broken-variant" size={32} color={colors.outline} />
      ) : (
        <Image source={uri} contentFit="contain" accessibilityLabel="" style={styles.picture} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, borderRadius: RADIUS, alignItems: "center", justifyContent: "center" },
  picture: { position: "absolute", inset: 6 },
});
