import { useAtom } from "jotai";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { snackbarAtom } from "@/atoms/feedback-atoms";
import { RADIUS } from "@/constants/layout";

/** Clear of the tab bar and of a screen's footer button. */
const LIFT = 76;

export function MessageSnackbar() {
  const [message, setMessage] = useAtom(snackbarAtom);
  if (!message) return null;

  return (
    <Portal key={message.text}>
      <Snackbar
        visible
        action={message.action}
        duration={message.action ? Snackbar.DURATION_MEDIUM : Snackbar.DURATION_SHORT}
        onDismiss={() => setMessage((current) => (current === message ? null : current))}
        style={styles.snackbar}
        wrapperStyle={styles.wrapper}
      >
        {message.text}
      </Snackbar>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: LIFT },
  snackbar: { borderRadius: RADIUS },
});
