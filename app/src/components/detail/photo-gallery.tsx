import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { ParkImage, Thumbnail } from "../ui/park-image";
import { Tappable } from "../ui/tappable";

/** One large picture. When there are several, it swipes, and has thumbnails to choose by. */
export function PhotoGallery({ title, urls }: { title: string; urls: string[] }) {
  const { t } = useTranslation();
  const colors = useColors();
  const pager = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [shown, setShown] = useState(0);
  const describe = (index: number) => t("sights.photo", { title, number: index + 1, total: urls.length });

  if (urls.length === 0) return null;
  if (urls.length === 1) return <ParkImage url={urls[0]} alt={title} style={styles.picture} />;

  return (
    <View style={styles.gallery}>
      {/* A browser measures a screen that is behind another as zero. */}
      <View style={styles.picture} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        <ScrollView
          ref={pager}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
        >
          {urls.map((url, index) => (
            <ParkImage key={index} url={url} alt={describe(index)} style={[styles.picture, { width }]} />
          ))}
        </ScrollView>
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.thumbnails}>
        {urls.map((url, index) => (
          <Tappable
            key={index}
            role="radio"
            label={describe(index)}
            aria-checked={index === shown}
            onPress={() => pager.current?.scrollTo({ x: index * width, animated: false })}
            style={[styles.thumbnail, index === shown && { borderColor: colors.primary }]}
          >
            <Thumbnail url={url} size={52} />
          </Tappable>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { gap: GAP.small },
  picture: { aspectRatio: 3 / 2 },
  thumbnails: { gap: GAP.tiny },
  thumbnail: { borderWidth: 2, borderColor: "transparent", borderRadius: RADIUS + 2 },
});
