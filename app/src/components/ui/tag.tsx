import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP, RADIUS } from "@/constants/layout";
import { type Tone, toneColors } from "@/constants/theme";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "./icon";

export interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Tag({ label, tone = "neutral", icon }: TagProps) {
  const { fill, ink } = toneColors(useColors(), tone);
  return (
    <View style={[styles.tag, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="labelSmall" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.tiny,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS,
  },
  label: { flexShrink: 1 },
});
