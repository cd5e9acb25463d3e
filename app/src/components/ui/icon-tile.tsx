import { StyleSheet, View } from "react-native";
import type { IconName } from "@/constants/fonts";
import { RADIUS } from "@/constants/layout";
import { type Tone, toneColors } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "./icon";

export function IconTile({ icon, tone = "primary", size = 40 }: { icon: IconName; tone?: Tone; size?: number }) {
  const { fill, ink } = toneColors(useColors(), tone);
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: fill }]}>
      <Icon name={icon} size={size * 0.55} color={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS },
});
