import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "react-native-paper";
import { TOUCH_SIZE } from "@/constants/layout";

type Props = Omit<ComponentProps<typeof IconButton>, "style" | "accessibilityLabel"> & {
  label: string;
  /** Makes it a switch. */
  isOn?: boolean;
};

/** An icon button of exactly a thumb's size, so that seven fit across a small phone. */
export function ToolButton({ label, isOn, ...props }: Props) {
  const asSwitch = isOn === undefined ? {} : { role: "switch" as const, "aria-checked": isOn, selected: isOn };
  return <IconButton {...props} {...asSwitch} accessibilityLabel={label} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: { width: TOUCH_SIZE, height: TOUCH_SIZE, margin: 0, borderRadius: TOUCH_SIZE / 2 },
});
