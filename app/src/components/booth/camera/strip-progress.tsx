import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import type { Photo } from "@/services/photos/photo-import";
import { LiveText } from "../../ui/live-text";
import { TRAY_HEIGHT } from "../tray";

export function StripProgress({ taken, total }: { taken: Photo[]; total: number }) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.progress}>
      <View style={styles.slots}>
        {Array.from({ length: total }, (_, index) => (
          <Image
            key={index}
            source={taken[index]?.uri}
            accessibilityLabel=""
            style={[styles.slot, { backgroundColor: colors.outlineVariant }]}
          />
        ))}
      </View>
      <LiveText variant="bodySmall">{t("booth.camera.shot", { number: taken.length + 1, total })}</LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: TRAY_HEIGHT, alignItems: "center", justifyContent: "center", gap: 4 },
  slots: { flexDirection: "row", gap: GAP.small },
  slot: { width: 72, height: 50, borderRadius: RADIUS },
});
