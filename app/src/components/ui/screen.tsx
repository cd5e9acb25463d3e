import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { type PropsWithChildren, type ReactNode, use, useEffect, useState } from "react";
import { type LayoutChangeEvent, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { footerHeightAtom } from "@/atoms/overlay-atoms";
import { GAP, GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { KeyboardAwareScrollView, KeyboardStickyView } from "./keyboard-views";

/** Room for a field's error line, and for the footer that rides on the keyboard. */
const KEYBOARD_CLEARANCE = { plain: 48, withFooter: 120 };

/** What the home bar covers. On a tab, the tab bar has already made room for it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The padding and gaps of a screen, for a virtualised list's `contentContainerStyle`. */
export function useListStyle() {
  return [styles.content, { gap: GAP.small, paddingBottom: GUTTER + useBottomInset() }];
}

/** A scrolling page that keeps the focused field above the keyboard. Its footer is always in view. */
export function Screen({ children, footer }: PropsWithChildren<{ footer?: ReactNode }>) {
  const colors = useColors();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <KeyboardAwareScrollView
        bottomOffset={footer ? KEYBOARD_CLEARANCE.withFooter : KEYBOARD_CLEARANCE.plain}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, !footer && { paddingBottom: GAP.large + bottomInset }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

function Footer({ children }: PropsWithChildren) {
  const colors = useColors();
  const bottomInset = useBottomInset();
  const paint = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View onLayout={useSnackbarClearance()} style={[styles.footer, paint, { paddingBottom: GUTTER + bottomInset }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

/** Returns the footer's `onLayout`. It keeps the snackbar above the footer while this screen is in front. */
function useSnackbarClearance(): (event: LayoutChangeEvent) => void {
  const isFocused = useIsFocused();
  const setFooterHeight = useSetAtom(footerHeightAtom);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    setFooterHeight(height);
    return () => setFooterHeight(0);
  }, [isFocused, height, setFooterHeight]);

  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER, gap: GAP.medium },
  footer: { padding: GUTTER, gap: GAP.small, borderTopWidth: StyleSheet.hairlineWidth },
});
