import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

/** Each weight is a family of its own: Android does not pick a loaded face by `fontWeight`. */
export const FONT = { regular: "Inter_400Regular", semibold: "Inter_600SemiBold" } as const;

export const FONT_FILES = {
  [FONT.regular]: Inter_400Regular,
  [FONT.semibold]: Inter_600SemiBold,
  ...MaterialCommunityIcons.font,
};

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;
