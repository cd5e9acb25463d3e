import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type HostInstance, ScrollView, StyleSheet, View } from "react-native";
import { Modal, Portal, Text } from "react-native-paper";
import { useSafeAreaFrame, useSafeAreaInsets } from "react-native-safe-area-context";
import { GAP } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useDialogLayer } from "@/hooks/ui/use-dialog-layer";
import { lendFocus } from "@/services/screen/screen-reader";
import { Card } from "./card";
import { InertView } from "./inert-view";
import { KeyboardAvoidingView } from "./keyboard-views";

interface Props {
  title: string;
  actions?: ReactNode;
  onDismiss: () => void;
}

const HEIGHT_SHARE = 0.92;

const takeFocus = (heading: HostInstance | null) => (heading ? lendFocus(heading) : undefined);

/** Open for as long as it is rendered. */
export function Dialog({ title, actions, onDismiss, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { isCovered } = useDialogLayer(onDismiss);
  const { top, bottom } = useSafeAreaInsets();
  // Not a percentage: on iOS, Paper would take that of the dialog's own height.
  const maxHeight = HEIGHT_SHARE * (useSafeAreaFrame().height - top - bottom);

  return (
    <Portal>
      <InertView inert={isCovered} style={StyleSheet.absoluteFill}>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel={t("common.close")}
          contentContainerStyle={[styles.modal, { maxHeight }]}
        >
          <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.shrinking}>
            <Card
              role="dialog"
              aria-modal
              aria-label={title}
              style={[styles.card, styles.shrinking, { borderColor: colors.outlineVariant }]}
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
        </Modal>
      </InertView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // Any more, and a calendar's days would be too narrow for a thumb on a small phone.
  modal: { margin: 10, shadowOpacity: 0 },
  shrinking: { flexShrink: 1 },
  // In the dark, only the edge sets it off from the backdrop.
  card: { padding: GAP.large - 1, borderWidth: 1 },
  heading: { outlineStyle: "solid", outlineWidth: 0 },
  body: { gap: GAP.medium },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: GAP.small },
});
