import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import type { PropsWithChildren, ReactElement } from "react";
import { Platform } from "react-native";
import IconAction from "../components/common/IconAction";
import { FONT } from "../styles/theme";
import ScreenFrame from "./ScreenFrame";
import SettingsButton from "./SettingsButton";

type RouteOptions = (props: {
  route: { params?: object };
}) => NativeStackNavigationOptions;

const screenOptions = ({
  navigation,
}: {
  navigation: { goBack: () => void };
}): NativeStackNavigationOptions => ({
  headerTitleStyle: { fontFamily: FONT.bold, fontSize: 20 },
  headerBackButtonDisplayMode: "minimal",
  // The long-press menu on iOS would skip the question about unsaved changes.
  headerBackButtonMenuEnabled: false,
  // The browser's stock back arrow is too small for a thumb.
  ...(Platform.OS === "web" && {
    headerLeft: ({ canGoBack }) =>
      canGoBack && (
        <IconAction
          icon="arrow-left"
          label="Back"
          onPress={navigation.goBack}
        />
      ),
  }),
});

/** What every native stack shares. */
const STACK_DEFAULTS = {
  screenOptions,
  screenLayout: ({ children }: PropsWithChildren): ReactElement => (
    <ScreenFrame>{children}</ScreenFrame>
  ),
};

/** The header of a tab's first screen. */
const tabHome = (title: string): NativeStackNavigationOptions => ({
  title,
  headerRight: () => <SettingsButton />,
});

/** A header whose title is one of the route's parameters. */
const titleFrom =
  (name: string): RouteOptions =>
  ({ route }) => ({
    title: String(Reflect.get(route.params ?? {}, name)),
  });

/** An editor is given what it edits, under this name, unless that is new. */
const editorTitle =
  (subject: string): RouteOptions =>
  ({ route }) => ({
    title: `${subject in (route.params ?? {}) ? "Edit" : "New"} ${subject}`,
  });

export { editorTitle, STACK_DEFAULTS, tabHome, titleFrom };
