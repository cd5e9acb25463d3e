import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from "@react-navigation/native";
import { StyleSheet } from "react-native";
// Paper's Babel plugin does not know the names of its MD3 themes, and would bundle the whole library for them.
import { configureFonts, type MD3Theme, DefaultTheme as PaperTheme } from "react-native-paper";
import { FONT } from "./fonts";

export type Colors = MD3Theme["colors"];

const face = (fontFamily: string) => ({ fontFamily, fontWeight: "400" as const });
const style = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  ...face(fontFamily),
  fontSize,
  lineHeight,
  letterSpacing,
});

/** As a style sheet, so that a browser gets one class for each and not inline styles on every text. */
const fonts = StyleSheet.create({
  ...configureFonts({ config: face(FONT.regular) }),
  headlineSmall: style(FONT.semibold, 22, 28, -0.3),
  titleLarge: style(FONT.semibold, 18, 24, -0.2),
  titleMedium: style(FONT.semibold, 16, 22, -0.1),
  titleSmall: style(FONT.semibold, 14, 20),
  bodyLarge: style(FONT.regular, 15, 22),
  bodyMedium: style(FONT.regular, 13, 19),
  bodySmall: style(FONT.regular, 12, 16),
  labelLarge: style(FONT.semibold, 14, 20),
  labelMedium: style(FONT.semibold, 12, 16),
  labelSmall: style(FONT.semibold, 11, 16, 0.3),
});

const flat = (surface: string) => ({
  level0: "transparent",
  level1: surface,
  level2: surface,
  level3: surface,
  level4: surface,
  level5: surface,
});

const lightColors: Colors = {
  ...PaperTheme.colors,
  primary: "#1D5138",
  onPrimary: "#FFFFFF",
  primaryContainer: "#D3E8D8",
  onPrimaryContainer: "#0C2E1D",
  secondary: "#6A5A3D",
  onSecondary: "#FFFFFF",
  secondaryContainer: "#EFE3CD",
  onSecondaryContainer: "#33280F",
  tertiary: "#A8480F",
  onTertiary: "#FFFFFF",
  tertiaryContainer: "#FCE0C8",
  onTertiaryContainer: "#522104",
  background: "#EEF2EC",
  onBackground: "#171D18",
  surface: "#FDFEFC",
  onSurface: "#171D18",
  surfaceVariant: "#DFE6DC",
  onSurfaceVariant: "#4B554C",
  outline: "#737E74",
  outlineVariant: "#CFD8CD",
  inverseSurface: "#232A24",
  inverseOnSurface: "#F1F3EF",
  inversePrimary: "#F7BE7C",
  backdrop: "rgba(12, 24, 16, 0.5)",
  elevation: flat("#FDFEFC"),
};

const darkColors: Colors = {
  ...PaperTheme.colors,
  primary: "#F5A03C",
  onPrimary: "#211301",
  primaryContainer: "#47300F",
  onPrimaryContainer: "#FFE0B8",
  secondary: "#D8C8A8",
  onSecondary: "#2B2312",
  secondaryContainer: "#322B21",
  onSecondaryContainer: "#F1E6D1",
  tertiary: "#F7BE7C",
  onTertiary: "#341A02",
  tertiaryContainer: "#45260E",
  onTertiaryContainer: "#FDDDC0",
  error: "#F2B8B5",
  onError: "#601410",
  errorContainer: "#4D1D19",
  onErrorContainer: "#FFDAD5",
  background: "#0C0E0C",
  onBackground: "#F1F3EF",
  surface: "#191C19",
  onSurface: "#F1F3EF",
  surfaceVariant: "#292E29",
  onSurfaceVariant: "#B6BEB5",
  surfaceDisabled: "rgba(241, 243, 239, 0.12)",
  onSurfaceDisabled: "rgba(241, 243, 239, 0.38)",
  outline: "#858E85",
  outlineVariant: "#343A34",
  inverseSurface: "#EEF2EC",
  inverseOnSurface: "#171D18",
  inversePrimary: "#1D5138",
  backdrop: "rgba(0, 0, 0, 0.7)",
  elevation: flat("#222622"),
};

function createTheme(navigation: NavigationTheme, colors: Colors) {
  return {
    // Paper multiplies roundness by five for buttons, which gives our radius.
    paper: { ...PaperTheme, dark: navigation.dark, roundness: 1, colors, fonts } satisfies MD3Theme,
    navigation: {
      ...navigation,
      colors: {
        primary: colors.primary,
        background: colors.background,
        card: colors.surface,
        text: colors.onSurface,
        border: colors.outlineVariant,
        notification: colors.tertiary,
      },
      fonts: {
        regular: face(FONT.regular),
        medium: face(FONT.semibold),
        bold: face(FONT.semibold),
        heavy: face(FONT.semibold),
      },
    } satisfies NavigationTheme,
  };
}

export const THEMES = {
  light: createTheme(DefaultTheme, lightColors),
  dark: createTheme(DarkTheme, darkColors),
};

export type Tone = "neutral" | "primary" | "sand" | "accent" | "error";

/** A tone's pale background color, and the text color that is readable on it. */
export function toneColors(colors: Colors, tone: Tone): { fill: string; ink: string } {
  return {
    neutral: { fill: colors.surfaceVariant, ink: colors.onSurfaceVariant },
    primary: { fill: colors.primaryContainer, ink: colors.onPrimaryContainer },
    sand: { fill: colors.secondaryContainer, ink: colors.onSecondaryContainer },
    accent: { fill: colors.tertiaryContainer, ink: colors.onTertiaryContainer },
    error: { fill: colors.errorContainer, ink: colors.onErrorContainer },
  }[tone];
}
