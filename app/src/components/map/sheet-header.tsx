import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/ui/use-announcement";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { IconButton } from "../ui/icon-button";

interface Props {
  title: string;
  leading: ReactNode;
  closeLabel: string;
  onClose: () => void;
}

export function SheetHeader({ title, leading, closeLabel, onClose, children }: PropsWithChildren<Props>) {
  useAnnouncement(title);

  return (
    <View style={styles.header}>
      {!useLargeText() && leading}
      <View style={styles.words}>
        <Text variant="titleMedium" role="heading" aria-level={2}>
          {title}
        </Text>
        {children}
      </View>
      <IconButton icon="close" label={closeLabel} onPress={onClose} style={styles.close} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: GAP.medium },
  words: { flex: 1 },
  close: { alignSelf: "flex-start", marginHorizontal: -GAP.small },
});
