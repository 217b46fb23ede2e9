import type { ReactElement } from "react";
import { hasGoogleMap } from "../../utils/device/mapKey";
import { useSettings } from "../context/SettingsProvider";
import GoogleMap from "./GoogleMap";
import type { MapViewProps } from "./mapView";
import OutlineMap from "./OutlineMap";

const WEB_VIEW = {
  scrollEnabled: false,
  bounces: false,
  contentInsetAdjustmentBehavior: "never",
} as const;

/** Google's map where the build has a key, and the offline outline map otherwise. */
const MapCanvas = (props: MapViewProps): ReactElement => {
  const { mapType } = useSettings();
  if (!hasGoogleMap()) return <OutlineMap {...props} dom={WEB_VIEW} />;
  // Android reads the colour scheme only when it creates the map.
  return <GoogleMap key={String(props.dark)} {...props} mapType={mapType} />;
};

export default MapCanvas;
