import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { TAB_BAR_HEIGHT } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { Tappable } from "../tappable";

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const title = options?.title ?? route.name;
        const focused = index === state.index;
        const color = focused ? colors.primary : colors.onSurfaceVariant;
        const open = () => {
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!focused) navigation.navigate(route.name, route.params);
        };
        return (
          <Tappable key={route.key} role="tab" label={title} aria-selected={focused} onPress={open} style={styles.tab}>
            {options?.tabBarIcon?.({ focused, color, size: 25 })}
            <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
              {title}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: "center", justifyContent: "center", gap: 1 },
});
