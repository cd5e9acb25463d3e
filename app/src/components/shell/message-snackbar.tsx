import { useAtom, useAtomValue } from "jotai";
import { StyleSheet, View } from "react-native";
import { Portal, Snackbar, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { footerHeightAtom, hasOpenDialogAtom } from "@/atoms/overlay-atoms";
import { shownMessageAtom, type SnackbarMessage } from "@/atoms/feedback-atoms";
import { GAP, RADIUS, TAB_BAR_HEIGHT, TOUCH_SIZE } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useColors } from "@/hooks/ui/use-colors";
import { useReducedMotion } from "@/hooks/ui/use-reduced-motion";
import { Tappable } from "../ui/tappable";

export function MessageSnackbar() {
  const [message, setMessage] = useAtom(shownMessageAtom);
  if (!message) return null;

  const dismiss = () => setMessage((current) => (current === message ? null : current));
  return (
    <Portal key={message.text}>
      <MessageBar {...message} onDismiss={dismiss} />
    </Portal>
  );
}

function MessageBar({ text, action, onDismiss }: SnackbarMessage & { onDismiss: () => void }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const footerHeight = useAtomValue(footerHeightAtom);
  // A tall dialog has its buttons where the snackbar would be.
  const position = useAtomValue(hasOpenDialogAtom)
    ? { top: insets.top }
    : { bottom: footerHeight ? footerHeight - insets.bottom : TAB_BAR_HEIGHT };
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  useAnnouncement(text);

  // Paper's own action is too small for a thumb, and leaves large text no room.
  return (
    <Snackbar
      visible
      role="status"
      accessibilityLiveRegion={undefined}
      duration={action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
      onDismiss={onDismiss}
      theme={{ animation }}
      style={styles.snackbar}
      wrapperStyle={position}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <Text variant="bodyMedium" style={[styles.words, { color: colors.inverseOnSurface }]}>
          {text}
        </Text>
        {action && (
          <Tappable
            label={action.label}
            onPress={() => {
              action.onPress();
              onDismiss();
            }}
            style={styles.action}
          >
            <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
              {action.label}
            </Text>
          </Tappable>
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: RADIUS },
  content: { marginVertical: 2, marginHorizontal: GAP.small, justifyContent: "center" },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, padding: GAP.small },
  action: { minHeight: TOUCH_SIZE, justifyContent: "center", paddingHorizontal: GAP.small },
});
