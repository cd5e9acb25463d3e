import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP, RADIUS } from "@/constants/layout";
import { type Tone, toneColors } from "@/constants/theme";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { ErrorText } from "./error-text";
import { Icon } from "./icon";

interface Props {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A text button or two, beneath the words. */
  actions?: ReactNode;
  /** Has a screen reader say it as it appears. Errors always are. */
  announced?: boolean;
}

/** A message that stays in the page. */
export function Notice({ text, title, tone = "sand", icon, actions, announced }: Props) {
  const { fill, ink } = toneColors(useColors(), tone);
  const isAlert = announced ?? tone === "error";
  useAnnouncement(isAlert ? [title, text].filter(Boolean).join(". ") : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <View style={styles.row} role={isAlert ? "alert" : undefined}>
        <Icon
          name={icon ?? (tone === "error" ? "alert-circle-outline" : "information-outline")}
          size={20}
          color={ink}
        />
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

/** A problem that stands above a screen's main button. In large text, a whole notice would leave the page no room. */
export function FooterProblem({ text }: { text: string }) {
  return useLargeText() ? <ErrorText>{text}</ErrorText> : <Notice tone="error" text={text} />;
}

const styles = StyleSheet.create({
  notice: { padding: GAP.medium, borderRadius: RADIUS },
  row: { flexDirection: "row", gap: 10 },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", marginBottom: -GAP.small },
});
