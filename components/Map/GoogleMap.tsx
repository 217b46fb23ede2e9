import { type ReactElement, useEffect, useMemo, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import MapView, {
  type Camera as GoogleCamera,
  type MapPressEvent,
  Polyline,
  PROVIDER_GOOGLE,
} from "react-native-maps";
import { ROUTE_STYLE } from "../../styles/map/markerArt";
import { type Camera, MAX_ZOOM, regionOf } from "../../utils/geo/viewport";
import type { Settings } from "../../utils/settings/settings";
import GoogleMarker from "./GoogleMarker";
import type { MapViewProps } from "./mapView";

type GoogleMapProps = MapViewProps & Pick<Settings, "mapType">;

// Android reads every field, whether or not it is set.
const toGoogleCamera = ({ lat, lon, zoom }: Camera): GoogleCamera => ({
  center: { latitude: lat, longitude: lon },
  zoom,
  heading: 0,
  pitch: 0,
  altitude: 0,
});

const GoogleMap = ({
  camera,
  markers,
  route,
  dark,
  mapType,
  onMove,
  onRegion,
  onTap,
}: GoogleMapProps): ReactElement => {
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [layouts, setLayouts] = useState(0);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const obeyed = useRef(camera.serial);
  const line = useMemo(
    () => route.map(({ lat, lon }) => ({ latitude: lat, longitude: lon })),
    [route],
  );
  // Camera calls crash on Android before the map is both ready and laid out.
  const usable = ready && layouts > 0;

  useEffect(() => {
    if (!usable || camera.serial === obeyed.current) return;
    obeyed.current = camera.serial;
    map.current?.animateCamera(toGoogleCamera(camera), { duration: 300 });
  }, [usable, camera]);

  // Neither platform promises a region report for the first view or after a resize.
  useEffect(() => {
    if (!usable) return;
    map.current?.getMapBoundaries().then(
      ({ southWest, northEast }) =>
        onRegion(
          regionOf({
            south: southWest.latitude,
            west: southWest.longitude,
            north: northEast.latitude,
            east: northEast.longitude,
          }),
        ),
      () => undefined,
    );
  }, [usable, layouts, onRegion]);

  const tapMap = ({
    nativeEvent: { action, coordinate },
  }: MapPressEvent): void => {
    // Android passes a marker's press on to the map as well.
    if (action !== "marker-press")
      onTap({ lat: coordinate.latitude, lon: coordinate.longitude });
  };

  return (
    <MapView
      ref={map}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType={mapType}
      userInterfaceStyle={dark ? "dark" : "light"}
      initialCamera={initialCamera}
      maxZoomLevel={MAX_ZOOM}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReady(true)}
      onLayout={() => setLayouts((count) => count + 1)}
      onRegionChangeStart={(_, details) =>
        usable && onMove(details?.isGesture === true)
      }
      onRegionChangeComplete={(region) => usable && onRegion(region)}
      onPress={tapMap}
      onPoiClick={({ nativeEvent: { coordinate } }) =>
        onTap({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {markers.map(({ key, lat, lon, shape, text }) => (
        // iOS loses a marker whose zIndex changes, so a new shape is a new marker.
        <GoogleMarker
          key={`${key} ${shape}`}
          lat={lat}
          lon={lon}
          shape={shape}
          text={text}
          onTap={onTap}
        />
      ))}
      {line.length > 0 && (
        <Polyline
          geodesic
          coordinates={line}
          strokeColor={ROUTE_STYLE.color}
          strokeWidth={ROUTE_STYLE.width}
        />
      )}
    </MapView>
  );
};

export default GoogleMap;
