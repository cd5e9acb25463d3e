import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { useColors } from "@/hooks/use-colors";

const TOOLS = [
  { id: "frames", icon: "image-frame" },
  { id: "stickers", icon: "sticker-emoji" },
  { id: "text", icon: "format-text" },
  { id: "looks", icon: "palette-outline" },
  { id: "adjust", icon: "arrow-all" },
] as const;

export type Tool = (typeof TOOLS)[number]["id"];

interface Props {
  selected: Tool;
  onSelect: (tool: Tool) => void;
}

export function ToolTabs({ selected, onSelect }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View role="tablist" style={styles.tabs}>
      {TOOLS.map(({ id, icon }) => {
        const isSelected = id === selected;
        const color = isSelected ? colors.primary : colors.onSurfaceVariant;
        return (
          <TouchableRipple
            key={id}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`booth.tools.${id}`)}
            onPress={() => onSelect(id)}
            style={[styles.tab, isSelected && { borderTopColor: color }]}
          >
            <>
              <Icon source={icon} size={22} color={color} />
              <Text variant="bodySmall" maxFontSizeMultiplier={1.3} numberOfLines={1} style={{ color }}>
                {t(`booth.tools.${id}`)}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row" },
  tab: {
    flex: 1,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    borderTopWidth: 2,
    borderTopColor: "transparent",
  },
});
