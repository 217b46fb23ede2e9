import type { Theme } from "@react-navigation/native";
import { type AppTheme, FONT } from "./theme";

// Each weight is its own font file, so the system must not embolden it again.
const face = (fontFamily: string): Theme["fonts"]["regular"] => ({
  fontFamily,
  fontWeight: "normal",
});

const navigationTheme = (
  dark: boolean,
  palette: AppTheme["palette"],
): Theme => ({
  dark,
  colors: {
    primary: palette.blue,
    background: palette.page,
    card: palette.card,
    text: palette.text,
    border: palette.line,
    notification: palette.danger,
  },
  fonts: {
    regular: face(FONT.regular),
    medium: face(FONT.medium),
    bold: face(FONT.bold),
    heavy: face(FONT.bold),
  },
});

export { navigationTheme };
