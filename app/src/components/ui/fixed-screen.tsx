import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** A page that does not scroll, because its picture takes whatever room the controls leave. */
export function FixedScreen({ children }: PropsWithChildren) {
  return <View style={[styles.screen, { paddingBottom: useSafeAreaInsets().bottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
