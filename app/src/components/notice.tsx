import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, RADIUS } from "@/constants/layout";
import { type Tone, toneColors } from "@/constants/theme";
import { useColors } from "@/hooks/use-colors";
import { Icon, type IconName } from "./icon";

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A text button or two, beneath the words. */
  actions?: ReactNode;
}

/** A message that stays in the page. With the error tone, a screen reader announces it. */
export function Notice({ text, title, tone = "sand", icon, actions }: Props) {
  const { fill, ink } = toneColors(useColors(), tone);
  const isError = tone === "error";

  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <View style={styles.row} role={isError ? "alert" : undefined} aria-live={isError ? "assertive" : undefined}>
        <Icon name={icon ?? (isError ? "alert-circle-outline" : "information-outline")} size={20} color={ink} />
        <View style={styles.words}>
          {title && (
            <Text variant="titleSmall" style={{ color: ink }}>
              {title}
            </Text>
          )}
          <Text variant="bodyMedium" style={{ color: ink }}>
            {text}
          </Text>
        </View>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: GAP.medium, borderRadius: RADIUS },
  row: { flexDirection: "row", gap: 10 },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", marginBottom: -GAP.small },
});
