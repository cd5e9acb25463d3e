import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "./icon";

/** What is wrong with the field above it. */
export function ErrorText({ children }: { children: string }) {
  const { error } = useColors();
  useAnnouncement(children);

  return (
    <View style={styles.row}>
      <Icon name="alert-circle-outline" size={16} color={error} />
      <Text variant="bodySmall" role="alert" style={[styles.words, { color: error }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.tiny },
  words: { flex: 1 },
});
