import { useState } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { RADIUS } from "@/constants/layout";
import { useFullBrightness } from "@/hooks/ui/use-full-brightness";

/** Scanners need a margin of four modules. A code is at least 21 across, and takes about 14 for each character. */
const quietZoneShare = (value: string) => 4 / Math.max(21, Math.sqrt(14 * value.length));

interface Props {
  value: string;
  label: string;
  maxSize?: number;
}

/** A code with the screen at full brightness. It uses the navigator's focus, so it cannot be used inside a dialog. */
export function QrCode(props: Props) {
  useFullBrightness();
  return <QrPicture {...props} />;
}

/** Black on white in both themes, and as wide as there is room for. */
export function QrPicture({ value, label, maxSize = 340 }: Props) {
  const [size, setSize] = useState(maxSize);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setSize(Math.floor(nativeEvent.layout.width) || maxSize)}
      style={[styles.frame, { maxWidth: maxSize }]}
    >
      <QRCode value={value} size={size} quietZone={size * quietZoneShare(value)} color="#000" backgroundColor="#FFF" />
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
