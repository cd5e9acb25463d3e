import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import type { IconName } from "@/constants/fonts";
import { TOUCH_SIZE } from "@/constants/layout";
import { Icon } from "./icon";
import { Tappable } from "./tappable";

interface Props extends ComponentProps<typeof Tappable> {
  icon: IconName;
  color?: string;
}

export function IconButton({ icon, color, label, style, ...rest }: Props) {
  return (
    <Tappable label={label} style={[styles.button, style]} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: TOUCH_SIZE / 2,
  },
});
