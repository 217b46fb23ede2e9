import { memo, type ReactElement } from "react";
import { Platform } from "react-native";
import { Marker } from "react-native-maps";
import { BITMAPS } from "../../assets/markers";
import { badgeText } from "../../utils/airports/badges";
import { layerOf, type MapMarker } from "../../utils/airports/markers";
import type { MapViewProps } from "./mapView";

type GoogleMarkerProps = Pick<MapMarker, "lat" | "lon" | "shape" | "text"> &
  Pick<MapViewProps, "onTap">;

const CENTRE = { x: 0.5, y: 0.5 };

const GoogleMarker = ({
  lat,
  lon,
  shape,
  text,
  onTap,
}: GoogleMarkerProps): ReactElement => {
  const bitmap = BITMAPS[shape === "cluster" ? badgeText(Number(text)) : shape];
  return (
    <Marker
      coordinate={{ latitude: lat, longitude: lon }}
      anchor={CENTRE}
      zIndex={layerOf(shape)}
      tracksViewChanges={false}
      // On iOS `image` builds a live view for each marker, and Android has no `icon`.
      {...(Platform.OS === "ios" ? { icon: bitmap } : { image: bitmap })}
      onPress={() => onTap({ lat, lon })}
    />
  );
};

export default memo(GoogleMarker);
