import type { StaticScreenProps } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { type LayoutChangeEvent, View } from "react-native";
import Loaded from "../../components/common/Loaded";
import { useShownPlan } from "../../components/hooks/useShownPlan";
import { useLayoutStyles } from "../../styles/common/layoutStyles";
import { loadCamera } from "../../utils/device/cameraStorage";
import type { Size } from "../../utils/geo/viewport";
import type { Waypoint } from "../../utils/plans/plan";
import AirportMap from "./AirportMap";
import type { MapParams } from "./useCameraTargets";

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
    <View testID="map-room" style={layout.page} onLayout={measure}>
      <Loaded query={plan} subject="the map">
        {(shown) =>
          room &&
          lastCamera !== undefined && (
            <AirportMap
              params={params}
              lastCamera={lastCamera}
              waypoints={shown?.waypoints ?? NO_WAYPOINTS}
              room={room}
            />
          )
        }
      </Loaded>
    </View>
  );
};

export default MapScreen;
