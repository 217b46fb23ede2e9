import type { ImageStyle, TextStyle, ViewStyle } from "react-native";
import { StyleSheet } from "react-native";
import { type AppTheme, useAppTheme } from "./theme";

/** Turns a style sheet into a hook. It is built once per theme, however many rows use it. */
const defineStyles = <
  Sheet extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(
  describe: (theme: AppTheme) => Sheet,
): (() => Sheet) => {
  const sheets = new WeakMap<AppTheme, Sheet>();
  return function useStyles(): Sheet {
    const theme = useAppTheme();
    let sheet = sheets.get(theme);
    if (!sheet) {
      sheet = StyleSheet.create(describe(theme));
      sheets.set(theme, sheet);
    }
    return sheet;
  };
};

export { defineStyles };
