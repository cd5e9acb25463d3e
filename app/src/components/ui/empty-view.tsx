import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { IconName } from "@/constants/fonts";
import { GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "./icon";
import { MutedText } from "./muted-text";

interface Props {
  icon: IconName;
  title: string;
  hint?: string;
  /** Has a screen reader say the title as it appears, as for a failure or a search that found nothing. */
  announced?: boolean;
}

/** Says why there is nothing here. Its children offer what to do next, usually one button. */
export function EmptyView({ icon, title, hint, announced, children }: PropsWithChildren<Props>) {
  const colors = useColors();
  useAnnouncement(announced ? title : undefined);

  return (
    <View style={styles.view}>
      <View style={[styles.badge, { backgroundColor: colors.secondaryContainer }]}>
        <Icon name={icon} size={34} color={colors.secondary} />
      </View>
      <Text variant="titleMedium" role={announced ? "alert" : undefined} style={styles.centered}>
        {title}
      </Text>
      {hint && <MutedText style={styles.centered}>{hint}</MutedText>}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: GAP.small, padding: 28 },
  badge: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: GAP.tiny,
  },
  centered: { textAlign: "center" },
  actions: { marginTop: GAP.small, gap: GAP.small },
});
