import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import Glyph, { type GlyphName } from "../components/common/Glyph";
import BindingsScreen from "../screens/Bindings/BindingsScreen";
import palettes from "../styles/palette.json";
import { deferred } from "./deferred";
import { STACK_DEFAULTS, tabHome, titleFrom } from "./stackDefaults";

const BindingsStack = createNativeStackNavigator({
  ...STACK_DEFAULTS,
  screens: {
    Bindings: { screen: BindingsScreen, options: tabHome("Bindings") },
  },
});

// Each of the other screens loads on first use, so none of them delays the bindings.
const ChecklistsStack = createNativeStackNavigator({
  ...STACK_DEFAULTS,
  screens: {
    Checklists: {
      screen: deferred(() => import("../screens/Checklists/ChecklistsScreen")),
      options: tabHome("Checklists"),
    },
    ChecklistRun: {
      screen: deferred(
        () => import("../screens/Checklists/ChecklistRunScreen"),
      ),
      options: { title: "Checklist" },
    },
  },
});

const MapStack = createNativeStackNavigator({
  ...STACK_DEFAULTS,
  screens: {
    Map: {
      screen: deferred(() => import("../screens/Map/MapScreen")),
      options: tabHome("Map"),
    },
    FindAirport: {
      screen: deferred(() => import("../screens/Map/FindAirportScreen")),
      options: { title: "Find airport" },
    },
    Airport: {
      screen: deferred(() => import("../screens/Map/AirportScreen")),
      options: titleFrom("icao"),
    },
  },
});

const WeatherStack = createNativeStackNavigator({
  ...STACK_DEFAULTS,
  screens: {
    Weather: {
      screen: deferred(() => import("../screens/Weather/WeatherScreen")),
      options: tabHome("Weather"),
    },
  },
});

const DocumentsStack = createNativeStackNavigator({
  ...STACK_DEFAULTS,
  screens: {
    Documents: {
      screen: deferred(() => import("../screens/Documents/DocumentsScreen")),
      options: tabHome("Documents"),
    },
    Pdf: {
      screen: deferred(() => import("../screens/Documents/PdfScreen")),
      options: titleFrom("title"),
    },
    Plan: {
      screen: deferred(() => import("../screens/Documents/PlanScreen")),
      options: titleFrom("title"),
    },
  },
});

const tab = (title: string, icon: GlyphName): BottomTabNavigationOptions => ({
  title,
  tabBarAccessibilityLabel: title,
  tabBarIcon: ({ color }) => <Glyph name={icon} color={color} />,
});

const Tabs = createBottomTabNavigator({
  screenOptions: ({ theme }) => ({
    headerShown: false,
    tabBarInactiveTintColor: palettes[theme.dark ? "dark" : "light"].muted,
    tabBarLabelStyle: { fontSize: 10, lineHeight: 14, flexShrink: 0 },
    tabBarIconStyle: { height: 24 },
  }),
  screens: {
    BindingsTab: {
      screen: BindingsStack,
      options: tab("Bindings", "keyboard-outline"),
    },
    ChecklistsTab: {
      screen: ChecklistsStack,
      options: tab("Checklists", "clipboard-check-outline"),
    },
    MapTab: { screen: MapStack, options: tab("Map", "map-outline") },
    WeatherTab: {
      screen: WeatherStack,
      options: tab("Weather", "weather-partly-cloudy"),
    },
    DocumentsTab: {
      screen: DocumentsStack,
      options: tab("Documents", "file-document-multiple-outline"),
    },
  },
});

export { Tabs };
