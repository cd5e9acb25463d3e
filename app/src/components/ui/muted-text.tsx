import { Text, type TextProps } from "react-native-paper";
import { useColors } from "@/hooks/ui/use-colors";

export function MutedText({ style, ...rest }: TextProps<never>) {
  const colors = useColors();
  return <Text variant="bodyMedium" style={[{ color: colors.onSurfaceVariant }, style]} {...rest} />;
}
