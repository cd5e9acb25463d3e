import { useWindowDimensions } from "react-native";

/** From about here, two labels no longer fit side by side on a small phone. */
const LARGE_FONT_SCALE = 1.3;

/** Whether the phone's text is so large that a row should become a column. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}
