import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";

export function Section({ title, action, children }: PropsWithChildren<{ title: string; action?: ReactNode }>) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Text variant="titleMedium" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: GAP.small, marginTop: GAP.tiny },
  heading: { flexDirection: "row", alignItems: "center", gap: GAP.small },
  title: { flex: 1 },
  // The action keeps its full tap area without making the heading taller.
  action: { marginVertical: -10, marginRight: -GAP.tiny },
});
