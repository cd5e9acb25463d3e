import { useAtom } from "jotai";
import { useEffect } from "react";
import { Pressable, StyleSheet } from "react-native";
import { DOUBLE_TAP_REACH, recentTapAtom } from "@/atoms/tap-atoms";
import { OVER_WINDOW_STYLE } from "@/constants/browser-styles";

/** The taps of a double tap are 150 to 400 ms apart. */
const SHIELD_MS = 450;

/**
 * An invisible patch over the place of the last tap. It catches the second tap of a double tap, whatever has appeared
 * there since: a dialog, a map or another screen. Keyboards and screen readers do not go through it.
 */
export function TapShield() {
  const [tap, setTap] = useAtom(recentTapAtom);

  // Counted from the render, so that a screen which is slow to draw is still shielded when it shows.
  useEffect(() => {
    if (!tap) return;
    const timer = setTimeout(() => setTap(null), SHIELD_MS);
    return () => clearTimeout(timer);
  }, [tap, setTap]);

  if (!tap) return null;
  const place = { left: tap.pageX - DOUBLE_TAP_REACH, top: tap.pageY - DOUBLE_TAP_REACH };
  return (
    <Pressable
      testID="tap-shield"
      aria-hidden
      aria-label=""
      tabIndex={-1}
      // Each caught tap starts the time again, so a third and a fourth are caught too.
      onPressIn={() => setTap({ ...tap })}
      style={[styles.shield, OVER_WINDOW_STYLE, place]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: "absolute", width: 2 * DOUBLE_TAP_REACH, height: 2 * DOUBLE_TAP_REACH, userSelect: "none" },
});
