import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useFloatingStyle } from "@/hooks/map/use-floating-style";
import { useColors } from "@/hooks/ui/use-colors";

interface Props {
  /** Without it the sheet cannot be swiped away, as a walk should not end by accident. */
  onSwipeAway?: () => void;
  onHeight: (height: number) => void;
}

const HANDLE_HEIGHT = 14;

/** Open for as long as it is rendered. It is as tall as its content, which scrolls past half of the screen. */
export function MapSheet({ onSwipeAway, onHeight, children }: PropsWithChildren<Props>) {
  const floating = useFloatingStyle();
  const maxHeight = useWindowDimensions().height / 2;

  return (
    <BottomSheet
      // Left to itself, the sheet reads as one slider and hides its content from screen readers.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={null}
      handleComponent={Handle}
      maxDynamicContentSize={maxHeight}
      enableOverDrag={false}
      enablePanDownToClose={Boolean(onSwipeAway)}
      onClose={onSwipeAway}
      containerStyle={styles.container}
      style={[styles.sheet, floating]}
    >
      <BottomSheetScrollView>
        <View
          style={styles.content}
          onLayout={({ nativeEvent: { layout } }) =>
            onHeight(layout.height && Math.min(layout.height + HANDLE_HEIGHT, maxHeight))
          }
        >
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function Handle() {
  const colors = useColors();
  return (
    <View style={styles.handle}>
      <View style={[styles.grip, { backgroundColor: colors.outlineVariant }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { zIndex: 2 },
  sheet: { borderTopLeftRadius: GAP.medium, borderTopRightRadius: GAP.medium },
  handle: { height: HANDLE_HEIGHT, alignItems: "center", justifyContent: "center" },
  grip: { width: 36, height: 4, borderRadius: 2 },
  content: { paddingHorizontal: GUTTER, paddingBottom: GAP.small, gap: GAP.small },
});
