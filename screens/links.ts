import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import type { StoredDocument } from "../utils/documents/document";
import type { MapParams } from "./Map/useCameraTargets";

/** A place inside one of the tabs. */
type Link = NonNullable<ReactNavigation.RootParamList["Tabs"]>;

// `pop` returns to a screen that is already open, and `initial: false` puts the tab's list under a new one.
const WITHIN_TAB = { pop: true, initial: false };

const links = {
  bindingSearch: (): Link => ({
    screen: "BindingsTab",
    params: { screen: "Bindings", params: { focusSearch: true } },
  }),
  checklists: (): Link => ({
    screen: "ChecklistsTab",
    params: { screen: "Checklists", pop: true },
  }),
  checklist: (id: string): Link => ({
    screen: "ChecklistsTab",
    params: { screen: "ChecklistRun", params: { id }, ...WITHIN_TAB },
  }),
  map: (params: MapParams): Link => ({
    screen: "MapTab",
    params: { screen: "Map", params, pop: true },
  }),
  findAirport: (): Link => ({
    screen: "MapTab",
    params: { screen: "FindAirport", ...WITHIN_TAB },
  }),
  airport: (icao: string): Link => ({
    screen: "MapTab",
    params: { screen: "Airport", params: { icao }, ...WITHIN_TAB },
  }),
  documents: (): Link => ({
    screen: "DocumentsTab",
    params: { screen: "Documents", pop: true },
  }),
  document: (params: StoredDocument): Link => ({
    screen: "DocumentsTab",
    params: {
      screen: params.kind === "pdf" ? "Pdf" : "Plan",
      params,
      ...WITHIN_TAB,
    },
  }),
  weather: (icao?: string): Link => ({
    screen: "WeatherTab",
    params: { screen: "Weather", params: { icao } },
  }),
};

/** Goes to a link from anywhere, closing whatever covers the tabs. */
const useFollow = (): ((link: Link) => void) => {
  const navigation = useNavigation();
  return useCallback(
    (link) => navigation.navigate("Tabs", link, { pop: true }),
    [navigation],
  );
};

export { links, useFollow };
export type { Link };
