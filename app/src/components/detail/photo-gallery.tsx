import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { ParkImage, Thumbnail } from "../park-image";
import { Tappable } from "../tappable";

/** One large picture, with thumbnails to choose it by when there are several. */
export function PhotoGallery({ title, urls }: { title: string; urls: string[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [chosen, setChosen] = useState(0);
  if (urls.length === 0) return null;

  // A sync may have removed the chosen picture.
  const shown = Math.min(chosen, urls.length - 1);
  const describe = (index: number) => t("sights.photo", { title, number: index + 1, total: urls.length });

  return (
    <View style={styles.gallery}>
      <ParkImage url={urls[shown]} alt={describe(shown)} style={styles.picture} />
      {urls.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.thumbnails}>
          {urls.map((url, index) => (
            <Tappable
              key={index}
              role="radio"
              label={describe(index)}
              aria-checked={index === shown}
              onPress={() => setChosen(index)}
              style={[styles.thumbnail, index === shown && { borderColor: colors.primary }]}
            >
              <Thumbnail url={url} size={52} />
            </Tappable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: GAP.small },
  picture: { width: "100%", aspectRatio: 3 / 2 },
  thumbnails: { gap: GAP.tiny },
  thumbnail: { borderWidth: 2, borderColor: "transparent", borderRadius: RADIUS + 2 },
});
