import type { ComponentProps } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text, TextInput } from "react-native-paper";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { ErrorText } from "./error-text";
import { MutedText } from "./muted-text";

export interface TextFieldProps extends Omit<ComponentProps<typeof TextInput>, "label" | "error"> {
  label: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, ...input }: TextFieldProps) {
  const colors = useColors();
  const height = 24 + 24 * useWindowDimensions().fontScale;
  return (
    <View style={styles.field}>
      <Text variant="labelMedium" aria-hidden>
        {label}
      </Text>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        // Paper's default would stop enlarging the text at 150%.
        maxFontSizeMultiplier={0}
        outlineStyle={styles.outline}
        style={[styles.input, { height, backgroundColor: colors.surface }]}
        {...input}
      />
      {error ? <ErrorText>{error}</ErrorText> : hint && <MutedText variant="bodySmall">{hint}</MutedText>}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: GAP.tiny },
  // Below 16, Safari zooms the page on focus.
  input: { fontSize: 16 },
  outline: { borderRadius: RADIUS },
});
