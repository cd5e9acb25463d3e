import { rankByWalk } from "@park/domain/map/place-search";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, GUTTER, RADIUS, TOUCH_SIZE } from "@/constants/layout";
import { PIN_STYLES } from "@/constants/map-pins";
import { useFloatingStyle } from "@/hooks/map/use-floating-style";
import { useWalkingNetwork } from "@/hooks/map/use-walking-network";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "../ui/icon";
import { MutedText } from "../ui/muted-text";
import { Tappable } from "../ui/tappable";
import type { FindingProps } from "./finding-props";

const NEEDS = ["restroom", "food", "firstaid", "exit"] as const;

/** One tap starts the walk to whichever is nearest on foot. */
export function NearestBar({
  spots,
  origin,
  dispatch,
  onHeight,
}: FindingProps & { onHeight: (height: number) => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const floating = useFloatingStyle();
  const getNetwork = useWalkingNetwork();
  const needs = NEEDS.filter((need) => spots.some(({ kind }) => kind === need));

  function walkToNearest(need: (typeof NEEDS)[number]) {
    const candidates = spots.filter(({ kind }) => kind === need);
    const [nearest] = origin ? rankByWalk(getNetwork(), candidates, origin) : [];
    if (nearest) dispatch({ type: "walkTo", id: nearest.place.id });
  }

  return (
    <View style={styles.dock} onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}>
      {needs.length > 0 && (
        <View style={[styles.bar, floating]}>
          <MutedText variant="labelSmall" aria-hidden maxFontSizeMultiplier={1.2} style={styles.title}>
            {t("map.nearest.title")}
          </MutedText>
          {needs.map((need) => (
            <Tappable
              key={need}
              label={t(`map.nearest.${need}`)}
              onPress={() => walkToNearest(need)}
              style={styles.need}
            >
              <Icon name={PIN_STYLES[need].icon} color={colors.primary} />
              <Text variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {t(`map.kind.${need}`)}
              </Text>
            </Tappable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { position: "absolute", left: GUTTER, right: GUTTER, bottom: 0, paddingBottom: GAP.small },
  bar: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS },
  title: { paddingLeft: GAP.medium, paddingRight: GAP.tiny, textTransform: "uppercase" },
  need: { flexGrow: 1, minWidth: TOUCH_SIZE, alignItems: "center", paddingVertical: 6 },
});
