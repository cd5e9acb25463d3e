import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Icon } from "../../ui/icon";
import { Tappable } from "../../ui/tappable";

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
  const isLarge = useLargeText();
  return (
    <View role="tablist" style={styles.tabs}>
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
            style={[styles.tab, isLarge && styles.wideTab, isSelected && { borderTopColor: color }]}
          >
            <Icon name={icon} size={22} color={color} />
            <Text variant="bodySmall" style={{ color }}>
              {t(`booth.tools.${id}`)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: "row", flexWrap: "wrap" },
  tab: {
    flexGrow: 1,
    flexBasis: "20%",
    minHeight: 52,
    alignItems: "center",
    justifyContent: "center",
    borderTopWidth: 2,
    borderTopColor: "transparent",
  },
  wideTab: { flexBasis: "33%" },
});
