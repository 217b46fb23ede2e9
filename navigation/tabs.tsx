import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import Glyph, { type GlyphName } from "../components/common/Glyph";
import BindingsScreen from "../screens/Bindings/BindingsScreen";
import { STACK_DEFAULTS, tabHome } from "./stackDefaults";

const BindingsStack = createNativeStackNavigator({
  ...STACK_DEFAULTS,
  screens: {
    Bindings: { screen: BindingsScreen, options: tabHome("Bindings") },
  },
});

const tab = (title: string, icon: GlyphName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Glyph name={icon} color={color} />,
});

const Tabs = createBottomTabNavigator({
  screenOptions: { headerShown: false },
  screens: {
    BindingsTab: {
      screen: BindingsStack,
      options: tab("Bindings", "keyboard-outline"),
    },
  },
});

export { Tabs };
