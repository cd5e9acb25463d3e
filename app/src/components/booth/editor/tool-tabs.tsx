import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { Icon } from "../../icon";
import { Tappable } from "../../tappable";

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
    <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
      {TOOLS.map(({ id, icon }) => {
        const isSelected = id === selected;
        const color = isSelected ? colors.primary : colors.onSurfaceVariant;
        return (
          <Tappable
            key={id}
            role="tab"
            aria-selected={isSelected}
            label={t(`booth.tools.${id}`)}
            onPress={() => onSelect(id)}
            style={[styles.tab, isSelected && { borderTopColor: color }]}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="bodySmall" style={{ color }}>
              {t(`booth.tools.${id}`)}
            </Text>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minWidth: 64,
    paddingHorizontal: GAP.small,
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    borderTopWidth: 2,
    borderTopColor: "transparent",
  },
});
