import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Icon } from "./icon";
import { MutedText } from "./muted-text";
import { Tag, type TagProps } from "./tag";
import { Tappable } from "./tappable";

interface Props {
  title: string;
  /** Lines beneath the title. Empty ones are left out. */
  details?: (string | undefined)[];
  /** An `IconTile` or a `Thumbnail`. */
  leading?: ReactNode;
  /** Takes the chevron's place. It sits outside the row's own tap area, so it may be a control. */
  trailing?: ReactNode;
  /** Beneath the details. Empty ones are left out. */
  tags?: (TagProps | false | undefined)[];
  onPress: () => void;
}

export function RowCard({ title, details = [], leading, trailing, tags = [], onPress }: Props) {
  const colors = useColors();
  const lines = details.filter(Boolean);
  const shownTags = tags.flatMap((tag) => tag || []);
  const spoken = [title, ...lines, ...shownTags.map(({ label }) => label)].join(", ");
  // Large text gets as many lines as it needs.
  const lineLimit = useLargeText() ? undefined : 2;

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      <Tappable label={spoken} onPress={onPress} style={styles.row}>
        {leading}
        <View style={styles.text}>
          <Text variant="titleSmall">{title}</Text>
          {lines.map((line, index) => (
            <MutedText key={index} numberOfLines={lineLimit}>
              {line}
            </MutedText>
          ))}
          {shownTags.length > 0 && (
            <View style={styles.tags}>
              {shownTags.map((tag) => (
                <Tag key={tag.label} {...tag} />
              ))}
            </View>
          )}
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
  tags: { flexDirection: "row", flexWrap: "wrap", gap: GAP.tiny, marginTop: 2 },
  trailing: { flexDirection: "row", alignItems: "center", paddingRight: GAP.tiny },
});
