import { Roboto_400Regular } from "@expo-google-fonts/roboto/400Regular";
import { Roboto_500Medium } from "@expo-google-fonts/roboto/500Medium";
import { Roboto_700Bold } from "@expo-google-fonts/roboto/700Bold";
import iconFont from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useMemo } from "react";
import { useColorScheme, useWindowDimensions, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import Glyph, { type GlyphName } from "../common/Glyph";
import { createTheme, WIDE_FROM } from "../../styles/theme";

const FONT_FILES = {
  Roboto_400Regular,
  Roboto_500Medium,
  Roboto_700Bold,
  MaterialDesignIcons: iconFont,
};

// Paper's own icons are announced as unlabelled images in a browser.
const PAPER_SETTINGS = {
  icon: ({ name, color }: { name: string; color?: string }) => (
    <Glyph name={name as GlyphName} color={color} />
  ),
};

/** Follows the system's colour scheme and the window's width. */
const ThemeProvider = ({ children }: PropsWithChildren): ReactElement => {
  const dark = useColorScheme() === "dark";
  const wide = useWindowDimensions().width > WIDE_FROM;
  const theme = useMemo(() => createTheme(dark, wide), [dark, wide]);
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar style="auto" />
      <View style={{ flex: 1, backgroundColor: theme.palette.page }}>
        {(fontsLoaded || fontError) && children}
      </View>
    </PaperProvider>
  );
};

export default ThemeProvider;
