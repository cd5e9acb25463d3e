import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { useColors } from "@/hooks/use-colors";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 22, color }: Props) {
  const colors = useColors();
  return <MaterialCommunityIcons name={name} size={size} color={color ?? colors.onSurfaceVariant} aria-hidden />;
}
