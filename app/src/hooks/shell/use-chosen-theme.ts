import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { themeChoiceAtom } from "@/atoms/theme-atoms";
import { THEMES } from "@/constants/theme";
import { paintWindow } from "@/services/screen/app-chrome";

export function useChosenTheme() {
  const choice = useAtomValue(themeChoiceAtom) ?? "system";
  const system = useColorScheme() === "dark" ? "dark" : "light";
  const theme = THEMES[choice === "system" ? system : choice];

  useEffect(() => paintWindow(theme.paper.colors.background), [theme]);
  return theme;
}
