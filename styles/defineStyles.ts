import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { StyleSheet } from "react-native";
import { type AppTheme, useAppTheme } from "./theme";

/** Turns a style sheet into a hook. It is built once per theme, however many rows use it. */
const defineStyles = <
  Sheet extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(
  describe: (theme: AppTheme) => Sheet,
): (() => Sheet) => {
  const sheets = new WeakMap<AppTheme["text"], Sheet>();
  return function useStyles(): Sheet {
    const theme = useAppTheme();
    // Paper hands each caller its own copy of the theme, but the parts are shared.
    let sheet = sheets.get(theme.text);
    if (!sheet) {
      sheet = StyleSheet.create(describe(theme));
      sheets.set(theme.text, sheet);
    }
    return sheet;
  };
};

export { defineStyles };
