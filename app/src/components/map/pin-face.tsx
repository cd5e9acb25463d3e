import { isRinged, type PlacedPin } from "@park/domain/map/pin-layout";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { MAP_INK, PIN_STYLES } from "@/constants/map-pins";
import { Icon } from "../ui/icon";
import { ParkImage } from "../ui/park-image";

/** How far the selection ring and the cluster count reach past the pin itself. */
export const PIN_BLEED = 12;
const RIM = 2;
const RING = 4;
const DIGIT_WIDTH = 6.5;
const SHADOW = "0 1px 3px rgba(0, 0, 0, 0.4)";

/** A pin as both views draw it: an icon, a stop's number or an animal's picture, with a count when it is a cluster. */
export function PinFace({ pin }: { pin: PlacedPin }) {
  const { kind, size, imageUrl, number, others } = pin;
  const { icon, color } = PIN_STYLES[kind];
  // A place that is visited twice has both numbers.
  const width = Math.max(size, (number?.length ?? 0) * DIGIT_WIDTH + 4 * RIM);

  return (
    <View style={[styles.pin, circle(size)]}>
      {isRinged(pin) && <View style={[styles.ring, circle(size + 2 * RING)]} />}
      <View style={[styles.disc, circle(size), { width, backgroundColor: color }]}>
        {number ? (
          <PinText text={number} color={MAP_INK.rim} />
        ) : (
          <Icon name={icon} size={size * 0.56} color={MAP_INK.rim} />
        )}
        {imageUrl && <ParkImage url={imageUrl} style={[styles.picture, circle(size - 3 * RIM)]} />}
      </View>
      {others.length > 0 && (
        <View style={styles.count}>
          <PinText text={`+${others.length}`} color={MAP_INK.count} />
        </View>
      )}
    </View>
  );
}

/** It keeps its size under large text, which would burst the pin; the list of places scales instead. */
function PinText({ text, color }: { text: string; color: string }) {
  return (
    <Text variant="labelSmall" allowFontScaling={false} numberOfLines={1} style={[styles.text, { color }]}>
      {text}
    </Text>
  );
}

const circle = (size: number) => ({ width: size, height: size, borderRadius: size / 2 });

const styles = StyleSheet.create({
  pin: { alignItems: "center", justifyContent: "center" },
  ring: { position: "absolute", backgroundColor: MAP_INK.selection },
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: RIM,
    borderColor: MAP_INK.rim,
    boxShadow: SHADOW,
  },
  picture: { position: "absolute" },
  count: {
    position: "absolute",
    top: -5,
    right: -8,
    paddingHorizontal: 3,
    borderRadius: 9,
    backgroundColor: MAP_INK.rim,
    boxShadow: SHADOW,
  },
  text: { letterSpacing: 0 },
});
