import type { BottomTabBarProps, BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import useLatestCallback from "use-latest-callback";
import { TAB_BAR_HEIGHT } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { Tappable } from "../ui/tappable";

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const colors = useColors();
  const open = useLatestCallback((index: number) => {
    const route = state.routes[index];
    if (!route) return;
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (index !== state.index) navigation.navigate(route.name, route.params);
  });

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.surface, borderColor: colors.outlineVariant },
      ]}
    >
      {state.routes.map(({ key, name }, index) => {
        const { title = name, tabBarIcon } = descriptors[key]?.options ?? {};
        return (
          <Tab key={key} index={index} title={title} icon={tabBarIcon} focused={index === state.index} onOpen={open} />
        );
      })}
    </View>
  );
}

interface TabProps {
  index: number;
  title: string;
  icon: BottomTabNavigationOptions["tabBarIcon"];
  focused: boolean;
  onOpen: (index: number) => void;
}

// The bar renders with every navigation, and at most two tabs change.
const Tab = memo(function Tab({ index, title, icon, focused, onOpen }: TabProps) {
  const colors = useColors();
  const color = focused ? colors.primary : colors.onSurfaceVariant;

  return (
    <Tappable role="tab" label={title} aria-selected={focused} onPress={() => onOpen(index)} style={styles.tab}>
      {icon?.({ focused, color, size: 25 })}
      <Text variant="labelSmall" numberOfLines={1} maxFontSizeMultiplier={1.2} style={{ color }}>
        {title}
      </Text>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: "center", justifyContent: "center", gap: 1 },
});
