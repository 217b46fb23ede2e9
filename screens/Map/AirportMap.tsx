import { type ReactElement, useCallback, useMemo, useState } from "react";
import { View } from "react-native";
import ActionButton from "../../components/common/ActionButton";
import Notice from "../../components/common/Notice";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useSettings } from "../../components/context/SettingsProvider";
import { useShowPlan } from "../../components/hooks/useShownPlan";
import AirportChooser from "../../components/Map/AirportChooser";
import MapCanvas from "../../components/Map/MapCanvas";
import MapControls from "../../components/Map/MapControls";
import NearbyList from "../../components/Map/NearbyList";
import NearbySheet from "../../components/Map/NearbySheet";
import { useMapStyles } from "../../styles/map/mapStyles";
import { useAppTheme } from "../../styles/theme";
import { type Camera, type Size, wholeWorld } from "../../utils/geo/viewport";
import { routeLine, type Waypoint } from "../../utils/plans/plan";
import { explain } from "../../utils/text/explain";
import { links, useFollow } from "../links";
import { mapAreaOf } from "./mapArea";
import {
  type MapParams,
  openingCamera,
  useCameraTargets,
} from "./useCameraTargets";
import { useMapCamera } from "./useMapCamera";
import { useMapTap } from "./useMapTap";
import { useMarkers } from "./useMarkers";
import { useNearby } from "./useNearby";
import type { Position } from "./usePosition";

interface AirportMapProps {
  params: MapParams;
  lastCamera: Camera | null;
  waypoints: readonly Waypoint[];
  location: Position;
  /** The room for the map and the Nearby sheet together. */
  room: Size;
}

const AirportMap = ({
  params,
  lastCamera,
  waypoints,
  location: { position, problem, retry },
  room,
}: AirportMapProps): ReactElement => {
  const styles = useMapStyles();
  const { dark, wide } = useAppTheme();
  const follow = useFollow();
  const { complain } = useFeedback();
  const fromCentre = useSettings().nearbyOrigin === "centre";
  const showPlan = useShowPlan();

  // A request from another screen sets the sheet; after that it is the pilot's.
  const [sheet, setSheet] = useState({
    params,
    open: params?.openNearby === true,
  });
  if (sheet.params !== params)
    setSheet({ params, open: params?.openNearby === true });
  const [choice, setChoice] = useState<string[] | null>(null);

  const { size, sheetHeight } = useMemo(
    () => mapAreaOf(room, wide, sheet.open),
    [room, wide, sheet.open],
  );
  const route = useMemo(() => routeLine(waypoints), [waypoints]);
  const [opening] = useState(
    () =>
      openingCamera({ params, route, size }) ?? lastCamera ?? wholeWorld(size),
  );
  const camera = useMapCamera(opening, size);
  const goToPosition = useCameraTargets(camera, {
    params,
    route,
    position,
    size,
  });
  const {
    markers,
    error,
    retry: reload,
  } = useMarkers(camera.viewport, {
    waypoints,
    chosen: params?.airport,
    position,
  });
  const nearby = useNearby(position, camera.viewport?.camera, problem !== null);

  const openAirport = useCallback(
    (icao: string) => {
      setChoice(null);
      follow(links.airport(icao));
    },
    [follow],
  );
  const onTap = useMapTap({
    markers,
    camera,
    size,
    onAirports: (codes) =>
      codes.length === 1 ? openAirport(codes[0]) : setChoice(codes),
  });

  const locate = (): void => {
    goToPosition();
    if (!position) retry();
  };

  return (
    <View style={styles.screen}>
      <View style={[styles.map, size]}>
        <MapCanvas
          camera={camera.request}
          markers={markers}
          route={route}
          dark={dark}
          onMove={camera.onMove}
          onRegion={camera.onRegion}
          onTap={onTap}
        />
        <MapControls
          showCentre={fromCentre}
          onFind={() => follow(links.findAirport())}
          onClearPlan={
            route.length > 0
              ? () => showPlan(null).catch(complain("Couldn't clear the plan"))
              : undefined
          }
          onZoom={(levels) =>
            camera.goTo({
              ...camera.current(),
              zoom: camera.current().zoom + levels,
            })
          }
          onLocate={locate}
        >
          {error && (
            <Notice text={explain(error)}>
              <ActionButton label="Try again" onPress={reload} />
            </Notice>
          )}
        </MapControls>
      </View>
      <NearbySheet
        open={sheet.open}
        onOpenChange={(open) => setSheet({ params, open })}
        height={sheetHeight}
        summary={nearby.summary}
      >
        <NearbyList
          airports={nearby.airports}
          message={nearby.message}
          onOpen={openAirport}
        />
      </NearbySheet>
      {choice && (
        <AirportChooser
          codes={choice}
          onOpen={openAirport}
          onCancel={() => setChoice(null)}
        />
      )}
    </View>
  );
};

export default AirportMap;
