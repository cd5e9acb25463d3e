import type { ComponentProps } from "react";
import { TOUCH_SIZE } from "@/constants/layout";
import { useFloatingStyle } from "@/hooks/map/use-floating-style";
import { useColors } from "@/hooks/ui/use-colors";
import { IconButton } from "../ui/icon-button";

interface Props extends ComponentProps<typeof IconButton> {
  size?: number;
  isOn?: boolean;
}

/** A round button over the map. */
export function MapButton({ label, size = TOUCH_SIZE, isOn = false, ...button }: Props) {
  const colors = useColors();
  const floating = useFloatingStyle();
  return (
    <IconButton
      label={label}
      color={isOn ? colors.onPrimary : colors.primary}
      style={[
        floating,
        { width: size, height: size, borderRadius: size / 2 },
        isOn && { backgroundColor: colors.primary },
      ]}
      {...button}
    />
  );
}
