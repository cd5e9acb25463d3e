import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useAnnouncement } from "@/hooks/ui/use-announcement";

/** Lies over the viewfinder: the seconds left, then a white blink as the photo is taken. */
export function Countdown({ secondsLeft }: { secondsLeft: number }) {
  useAnnouncement(secondsLeft > 0 ? String(secondsLeft) : undefined);
  if (secondsLeft === 0) return <View style={styles.blink} />;
  return (
    <View style={styles.badge}>
      <Text variant="displayLarge" role="alert" style={styles.seconds}>
        {secondsLeft}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  blink: { position: "absolute", inset: 0, backgroundColor: "white", opacity: 0.5 },
  badge: { minWidth: 104, minHeight: 104, borderRadius: 52, backgroundColor: "#000000A0", justifyContent: "center" },
  seconds: { color: "white", textAlign: "center" },
});
