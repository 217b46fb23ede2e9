import { keepPreviousData } from "@tanstack/react-query";
import { useSettings } from "../../components/context/SettingsProvider";
import { useAirportQuery } from "../../components/hooks/useAirports";
import {
  type NearbyAirport,
  nearbyAirports,
} from "../../utils/airports/nearby";
import { formatNm } from "../../utils/geo/format";
import type { LatLon } from "../../utils/geo/sphere";
import { explain } from "../../utils/text/explain";

interface Nearby {
  airports: NearbyAirport[] | undefined;
  /** The nearest one, in a few words. */
  summary: string;
  /** Why there are none to list. */
  message: string;
}

/** The airports nearest to the device or to the map's centre, whichever the pilot chose. */
const useNearby = (
  position: LatLon | null,
  centre: LatLon | undefined,
  hasLocationProblem: boolean,
): Nearby => {
  const { nearbyOrigin } = useSettings();
  const origin = nearbyOrigin === "device" ? position : centre;
  const { data, error } = useAirportQuery(
    ["nearby", origin?.lat, origin?.lon],
    async (sql) => (origin ? nearbyAirports(sql, origin) : []),
    {
      enabled: Boolean(origin),
      placeholderData: keepPreviousData,
    },
  );
  const airports = origin ? data : undefined;
  const nearest = airports?.[0];

  let message = "Looking for airports…";
  if (error) message = explain(error);
  else if (!position && nearbyOrigin === "device") {
    message = hasLocationProblem
      ? "Your position isn't available. Choose Map centre to measure from the middle of the map."
      : "Finding your position…";
  }
  return {
    airports,
    message,
    summary: nearest ? `${nearest.icao} · ${formatNm(nearest.distanceNm)}` : "",
  };
};

export { useNearby };
