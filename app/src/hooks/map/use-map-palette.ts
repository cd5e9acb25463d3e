import { useTheme } from "react-native-paper";
import { MAP_PALETTES, type MapPalette } from "@/constants/map-palette";

export function useMapPalette(): MapPalette {
  return MAP_PALETTES[useTheme().dark ? "dark" : "light"];
}
