import { useTheme } from "react-native-paper";
import type { Colors } from "@/constants/theme";

export function useColors(): Colors {
  return useTheme().colors;
}
