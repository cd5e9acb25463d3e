import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { Icon } from "./icon";
import { MutedText } from "./muted-text";
import { Tappable } from "./tappable";

interface Props {
  label: string;
  hint?: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

/** A checkbox whose whole row can be tapped. Paper's own tells a browser nothing of its state. */
export function CheckRow({ label, hint, checked, onChange }: Props) {
  const colors = useColors();
  return (
    <Tappable
      role="checkbox"
      label={[label, hint].filter(Boolean).join(", ")}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={styles.row}
    >
      <Icon
        name={checked ? "checkbox-marked" : "checkbox-blank-outline"}
        size={24}
        color={checked ? colors.primary : undefined}
      />
      <View style={styles.words}>
        <Text variant="bodyLarge">{label}</Text>
        {hint && <MutedText>{hint}</MutedText>}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: GAP.medium },
  words: { flex: 1 },
});
