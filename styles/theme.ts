import type { TextStyle, ViewStyle } from "react-native";
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from "react-native-paper";
import palettes from "./palette.json";

type Palette = typeof palettes.light;
type TextRole =
  "display" | "title" | "heading" | "body" | "strong" | "caption" | "label";

interface AppTheme extends MD3Theme {
  palette: Palette;
  text: Record<TextRole, TextStyle>;
  card: ViewStyle;
  /** Margins that keep content to a centred column on a tablet. */
  column: ViewStyle;
  gutter: number;
  wide: boolean;
}

const WIDE_FROM = 768;
const COLUMN_WIDTH = 760;
const TOUCH = 44;
const SPACE = { xs: 5, sm: 10, md: 15, lg: 20 };
const RADIUS = { small: 5, button: 8, card: 10 };
const FONT = {
  regular: "Roboto_400Regular",
  medium: "Roboto_500Medium",
  bold: "Roboto_700Bold",
};
const ICON = { small: 18, normal: 24, large: 48 };

const paperColors = (dark: boolean, palette: Palette): MD3Theme["colors"] => ({
  ...(dark ? MD3DarkTheme : MD3LightTheme).colors,
  primary: palette.blue,
  onPrimary: palette.onBlue,
  primaryContainer: palette.blue,
  onPrimaryContainer: palette.onBlue,
  secondary: palette.blue,
  onSecondary: palette.onBlue,
  secondaryContainer: palette.blueTint,
  onSecondaryContainer: palette.onBlueTint,
  background: palette.page,
  onBackground: palette.text,
  surface: palette.card,
  onSurface: palette.text,
  surfaceVariant: palette.raised,
  onSurfaceVariant: palette.muted,
  outline: palette.border,
  outlineVariant: palette.line,
  error: palette.danger,
  inverseSurface: palettes[dark ? "light" : "dark"].raised,
  inverseOnSurface: palettes[dark ? "light" : "dark"].text,
  inversePrimary: palettes[dark ? "light" : "dark"].onBlueTint,
  backdrop: `rgba(0, 0, 0, ${dark ? 0.7 : 0.45})`,
  elevation: {
    level0: "transparent",
    level1: palette.card,
    level2: palette.card,
    level3: palette.card,
    level4: palette.card,
    level5: palette.card,
  },
});

/** The Paper theme, extended with the app's own colours, type and layout. */
const createTheme = (dark: boolean, wide: boolean): AppTheme => {
  const palette = dark ? palettes.dark : palettes.light;
  const gutter = wide ? SPACE.lg : SPACE.sm;
  const type = (
    fontFamily: string,
    fontSize: number,
    color = palette.text,
  ): TextStyle => ({ fontFamily, fontSize, color });
  return {
    ...(dark ? MD3DarkTheme : MD3LightTheme),
    roundness: 2,
    colors: paperColors(dark, palette),
    fonts: configureFonts({
      config: { fontFamily: FONT.regular, fontWeight: "400", letterSpacing: 0 },
    }),
    palette,
    text: {
      display: type(FONT.bold, 24),
      title: type(FONT.bold, 20),
      heading: type(FONT.bold, 18),
      body: type(FONT.regular, 16),
      strong: type(FONT.bold, 16),
      caption: type(FONT.regular, 14, palette.muted),
      label: type(FONT.medium, 14),
    },
    card: {
      backgroundColor: palette.card,
      borderRadius: RADIUS.card,
      boxShadow: "0 2px 4px rgba(0, 0, 0, 0.1)",
    },
    column: {
      width: "100%",
      maxWidth: COLUMN_WIDTH,
      alignSelf: "center",
      paddingHorizontal: gutter,
    },
    gutter,
    wide,
  };
};

const useAppTheme = (): AppTheme => useTheme<AppTheme>();

export {
  createTheme,
  FONT,
  ICON,
  RADIUS,
  SPACE,
  TOUCH,
  useAppTheme,
  WIDE_FROM,
};
export type { AppTheme };
