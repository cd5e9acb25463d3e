import { useAtomValue } from "jotai";
import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { hasOpenDialogAtom } from "@/atoms/overlay-atoms";
import { InertView } from "../ui/inert-view";

/** Only iOS keeps a screen reader inside a modal view. Elsewhere, what lies beneath must step back. */
export function UnderDialogs({ children }: PropsWithChildren) {
  return (
    <InertView inert={useAtomValue(hasOpenDialogAtom)} style={styles.fill}>
      {children}
    </InertView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
