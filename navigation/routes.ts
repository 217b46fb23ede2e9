import type { StaticParamList } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import BindingEditorScreen from "../screens/Bindings/BindingEditorScreen";
import SettingsScreen from "../screens/Settings/SettingsScreen";
import { deferred } from "./deferred";
import { editorTitle, STACK_DEFAULTS } from "./stackDefaults";
import { Tabs } from "./tabs";

/** The tabs, and the screens that cover them. */
const RootStack = createNativeStackNavigator({
  ...STACK_DEFAULTS,
  screens: {
    Tabs: {
      screen: Tabs,
      options: { headerShown: false },
      layout: ({ children }) => children,
    },
    BindingEditor: {
      screen: BindingEditorScreen,
      options: editorTitle("binding"),
    },
    ChecklistEditor: {
      screen: deferred(
        () => import("../screens/Checklists/ChecklistEditorScreen"),
      ),
      options: editorTitle("checklist"),
    },
    Settings: { screen: SettingsScreen },
  },
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merged into the library's interface
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}

export { RootStack };
