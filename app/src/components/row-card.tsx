import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { Icon } from "./icon";
import { MutedText } from "./muted-text";
import { Tappable } from "./tappable";

interface Props {
  title: string;
  /** Lines beneath the title. Empty ones are left out. */
  details?: (string | undefined)[];
  /** An `IconTile` or a `Thumbnail`. */
  leading?: ReactNode;
  /** Takes the chevron's place. It sits outside the row's own tap area, so it may be a control. */
  trailing?: ReactNode;
  /** Tags or the like, beneath the details. */
  children?: ReactNode;
  onPress: () => void;
}

export function RowCard({ title, details = [], leading, trailing, children, onPress }: Props) {
  const colors = useColors();
  const lines = details.filter(Boolean);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Tappable label={[title, ...lines].join(", ")} onPress={onPress} style={styles.row}>
        {leading}
        <View style={styles.text}>
          <Text variant="titleSmall">{title}</Text>
          {lines.map((line, index) => (
            <MutedText key={index} numberOfLines={2}>
              {line}
            </MutedText>
          ))}
          {children}
        </View>
        {!trailing && <Icon name="chevron-right" />}
      </Tappable>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS },
  row: { flex: 1, minHeight: 56, flexDirection: "row", alignItems: "center", gap: GAP.medium, padding: 10 },
  text: { flex: 1, gap: 2 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: GAP.tiny },
});
