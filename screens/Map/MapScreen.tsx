import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import Loaded from "../../components/common/Loaded";
import { useSettings } from "../../components/context/SettingsProvider";
import { useShownPlan } from "../../components/hooks/useShownPlan";
import LocationBanner from "../../components/Map/LocationBanner";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { loadCamera } from "../../utils/device/cameraStorage";
import type { Size } from "../../utils/geo/viewport";
import type { Waypoint } from "../../utils/plans/plan";
import AirportMap from "./AirportMap";
import type { MapParams } from "./useCameraTargets";
import { usePosition } from "./usePosition";

const NO_WAYPOINTS: Waypoint[] = [];

/** Waits for the route, the last region and its own size, so that the map opens in the right place. */
const MapScreen = ({
  route: { params },
}: StaticScreenProps<MapParams>): ReactElement => {
  const layout = useLayoutStyles();
  const plan = useShownPlan();
  const lastCamera = useQuery({
    queryKey: ["lastCamera"],
    queryFn: loadCamera,
    gcTime: 0,
  }).data;
  const location = usePosition();
  // A pilot who measures from the map's centre has no use for the banner, until they ask for their position.
  const needsPosition =
    useSettings().nearbyOrigin === "device" || location.retried;
  const [room, setRoom] = useState<Size | null>(null);

  const measure = ({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent): void => {
    // A browser gives a hidden screen no size.
    if (width > 0 && height > 0) setRoom({ width, height });
  };

  return (
    <View style={layout.page}>
      {location.problem && needsPosition && (
        <LocationBanner problem={location.problem} onRetry={location.retry} />
      )}
      <View testID="map-room" style={layout.fill} onLayout={measure}>
        <Loaded query={plan} subject="the map">
          {(shown) =>
            room &&
            lastCamera !== undefined && (
              <AirportMap
                params={params}
                lastCamera={lastCamera}
                waypoints={shown?.waypoints ?? NO_WAYPOINTS}
                location={location}
                room={room}
              />
            )
          }
        </Loaded>
      </View>
    </View>
  );
};

export default MapScreen;
