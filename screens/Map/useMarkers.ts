import { keepPreviousData } from "@tanstack/react-query";
import { useMemo } from "react";
import { useAirportQuery } from "../../components/hooks/useAirports";
import { layOutMarkers, type MapMarker } from "../../utils/airports/markers";
import { airportsInView } from "../../utils/airports/view";
import type { LatLon } from "../../utils/geo/sphere";
import type { Viewport } from "../../utils/geo/viewport";
import type { Waypoint } from "../../utils/plans/plan";

interface Extras {
  waypoints: readonly Waypoint[];
  chosen: (LatLon & { icao: string }) | undefined;
  position: LatLon | null;
}

interface Markers {
  markers: MapMarker[];
  error: Error | null;
  retry: () => void;
}

/** The markers for a view. The old ones stay until the new ones are ready. */
const useMarkers = (
  viewport: Viewport | null,
  { waypoints, chosen, position }: Extras,
): Markers => {
  const { data, error, refetch } = useAirportQuery(
    ["view", viewport],
    async (sql) =>
      viewport && {
        viewport,
        view: await airportsInView(sql, viewport.box, viewport),
      },
    { enabled: viewport !== null, placeholderData: keepPreviousData },
  );
  const laidOut = useMemo(
    () => (data ? layOutMarkers(data.view, waypoints, data.viewport) : []),
    [data, waypoints],
  );

  const markers = useMemo(() => {
    const all = [...laidOut];
    if (chosen)
      all.push({
        ...chosen,
        key: "chosen",
        shape: "chosen",
        text: chosen.icao,
        label: null,
      });
    if (position)
      all.push({
        ...position,
        key: "position",
        shape: "position",
        text: "",
        label: null,
      });
    return all;
  }, [laidOut, chosen, position]);

  return { markers, error, retry: () => void refetch() };
};

export { useMarkers };
