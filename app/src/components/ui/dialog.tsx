import { useAtom, useAtomValue } from "jotai";
import { type PropsWithChildren, type ReactNode, useEffect, useEffectEvent, useId } from "react";
import { useTranslation } from "react-i18next";
import { type HostInstance, ScrollView, StyleSheet, View } from "react-native";
import { Portal, Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { hasOpenDialogAtom, openDialogsAtom } from "@/atoms/overlay-atoms";
import { GAP } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { watchBackButton } from "@/services/screen/back-button";
import { lendFocus } from "@/services/screen/screen-reader";
import { Card } from "./card";
import { InertView } from "./inert-view";
import { KeyboardAvoidingView } from "./keyboard-views";
import { Tappable } from "./tappable";

interface Props {
  title: string;
  actions?: ReactNode;
  onDismiss: () => void;
}

const takeFocus = (heading: HostInstance | null) => (heading ? lendFocus(heading) : undefined);

/** Open for as long as it is rendered. A tap outside, Back and Escape all call `onDismiss`, which must lose nothing. */
export function Dialog({ title, actions, onDismiss, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isCovered } = useDialogLayer(onDismiss);
  const { top, bottom } = useSafeAreaInsets();

  // Paper's Modal is not used, because its backdrop would pass a double tap on to the screen beneath.
  return (
    <Portal>
      <InertView
        inert={isCovered}
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[styles.layer, { paddingTop: top, paddingBottom: bottom, backgroundColor: colors.backdrop }]}
      >
        <Tappable
          label={t("common.close")}
          importantForAccessibility="no"
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.frame}>
          <Card
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.card, { borderColor: colors.outlineVariant }]}
          >
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              <View ref={takeFocus} accessible role="heading" aria-level={2} tabIndex={0} style={styles.heading}>
                <Text variant="titleLarge">{title}</Text>
              </View>
              {children}
            </ScrollView>
            {actions && <View style={styles.actions}>{actions}</View>}
          </Card>
        </KeyboardAvoidingView>
      </InertView>
    </Portal>
  );
}

/** Keeps screen readers and the keyboard out of the app while a dialog is open. Only iOS does that by itself. */
export function UnderDialogs({ children }: PropsWithChildren) {
  return (
    <InertView inert={useAtomValue(hasOpenDialogAtom)} style={styles.fill}>
      {children}
    </InertView>
  );
}

/** Counts the dialog as open, lets Back or Escape close it, and tells whether another has opened above it. */
function useDialogLayer(onDismiss: () => void): { isCovered: boolean } {
  const id = useId();
  const [open, setOpen] = useAtom(openDialogsAtom);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);
  useEffect(() => watchBackButton(() => dismiss()), []);

  return { isCovered: open.slice(0, -1).includes(id) };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  layer: { position: "absolute", inset: 0, justifyContent: "center" },
  // A wider margin would make a calendar's days too narrow for a thumb on a small phone.
  frame: { marginHorizontal: 10, maxHeight: "92%" },
  // In the dark, only the border sets the card off from the backdrop.
  card: { flexShrink: 1, padding: GAP.large - 1, borderWidth: 1 },
  heading: { outlineStyle: "solid", outlineWidth: 0 },
  body: { gap: GAP.medium },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: GAP.small },
});
