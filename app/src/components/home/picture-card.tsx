import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { MutedText } from "../ui/muted-text";
import { ParkImage } from "../ui/park-image";
import { Tappable } from "../ui/tappable";

interface Props {
  title: string;
  when?: string;
  detail: string | undefined;
  imageUrl: string | undefined;
  icon: IconName;
  onPress: () => void;
}

/** A card with a picture above its text. It stretches to the height of the tallest card beside it. */
export function PictureCard({ title, when, detail, imageUrl, icon, onPress }: Props) {
  const colors = useColors();
  return (
    <Tappable
      label={[title, when, detail].filter(Boolean).join(", ")}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      <ParkImage url={imageUrl} icon={icon} style={styles.picture} />
      <View style={styles.words}>
        {when && (
          <Text variant="labelMedium" style={{ color: colors.tertiary }}>
            {when}
          </Text>
        )}
        <Text variant="titleSmall">{title}</Text>
        {detail && <MutedText variant="bodySmall">{detail}</MutedText>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: RADIUS, overflow: "hidden" },
  picture: { aspectRatio: 3 / 2, borderRadius: 0 },
  words: { padding: GAP.small, gap: 2 },
});
