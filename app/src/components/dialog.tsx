import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Modal, Portal, Text } from "react-native-paper";
import { GAP, GUTTER } from "@/constants/layout";
import { Card } from "./card";

interface Props {
  title: string;
  actions?: ReactNode;
  onDismiss: () => void;
}

/** Open for as long as it is rendered. */
export function Dialog({ title, actions, onDismiss, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t("common.close")}
        contentContainerStyle={styles.modal}
      >
        <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.shrinking}>
          <Card role="dialog" aria-modal aria-label={title} style={[styles.card, styles.shrinking]}>
            <Text variant="titleLarge" role="heading" aria-level={2}>
              {title}
            </Text>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            {actions && <View style={styles.actions}>{actions}</View>}
          </Card>
        </KeyboardAvoidingView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: GUTTER, maxHeight: "92%", shadowOpacity: 0 },
  shrinking: { flexShrink: 1 },
  card: { padding: GAP.large },
  body: { gap: GAP.medium },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end", gap: GAP.small },
});
