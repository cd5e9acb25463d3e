import { useState } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { RADIUS } from "@/constants/layout";
import { useFullBrightness } from "@/hooks/use-full-brightness";

/** Scanners need a margin of four modules. The smallest code is 21 across, so this share is enough for any. */
const QUIET_ZONE_SHARE = 4 / 21;

interface Props {
  value: string;
  label: string;
  maxSize?: number;
}

/** Black on white in both themes, as wide as there is room for, with the screen at full brightness. */
export function QrCode({ value, label, maxSize = 340 }: Props) {
  const [size, setSize] = useState(maxSize);
  useFullBrightness();

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(Math.floor(nativeEvent.layout.width) || maxSize)}
      style={[styles.frame, { maxWidth: maxSize }]}
    >
      <QRCode value={value} size={size} quietZone={size * QUIET_ZONE_SHARE} color="#000" backgroundColor="#FFF" />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: "100%",
    aspectRatio: 1,
    alignSelf: "center",
    borderRadius: RADIUS,
    overflow: "hidden",
    backgroundColor: "#FFF",
  },
});
