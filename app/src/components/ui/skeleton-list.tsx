import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Animated, StyleSheet, View } from "react-native";
import { GAP, GUTTER, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useReducedMotion } from "@/hooks/ui/use-reduced-motion";
import { Card } from "./card";

const ROWS = [0, 1, 2, 3];

export function SkeletonList() {
  const { t } = useTranslation();
  const colors = useColors();
  const [opacity] = useState(() => new Animated.Value(1));
  const isStill = useReducedMotion();
  const fill = { backgroundColor: colors.surfaceVariant };

  useEffect(() => {
    if (isStill) return;
    const fadeTo = (toValue: number) => Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(0.45), fadeTo(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, isStill]);

  return (
    <View style={styles.page}>
      <ActivityIndicator color={colors.primary} aria-label={t("common.loading")} />
      <Animated.View style={[styles.list, { opacity }]} aria-hidden>
        {ROWS.map((row) => (
          <Card key={row} style={styles.row}>
            <View style={[styles.picture, fill]} />
            <View style={styles.lines}>
              <View style={[styles.line, fill]} />
              <View style={[styles.line, styles.short, fill]} />
            </View>
          </Card>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { padding: GUTTER, gap: GAP.medium },
  list: { gap: GAP.small },
  row: { flexDirection: "row", alignItems: "center" },
  picture: { width: 64, height: 64, borderRadius: RADIUS },
  lines: { flex: 1, gap: GAP.small },
  line: { height: 12, width: "70%", borderRadius: RADIUS },
  short: { width: "40%" },
});
