import { useIsFocused } from "@react-navigation/native";
import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useDatabase } from "../../components/context/StorageProvider";
import { useAppActive } from "../../components/hooks/useAppActive";
import { weatherEndpoint } from "../../utils/device/weatherEndpoint";
import { lookUpWeather, type Weather } from "../../utils/weather/lookUp";

interface StationWeather {
  weather: UseQueryResult<Weather>;
  refreshing: boolean;
  /** Asks the service, however fresh the cache is. */
  refresh: () => void;
}

/** Each station has its own query, so a slow reply cannot replace a newer station's. */
const useWeather = (icao: string | undefined): StationWeather => {
  const database = useDatabase();
  const client = useQueryClient();
  const focused = useIsFocused();
  const active = useAppActive();

  // Always stale, so that coming back to the screen looks again; the ten-minute cache is in SQLite.
  const weather = useQuery({
    queryKey: ["weather", icao],
    queryFn: icao
      ? () => lookUpWeather(database, weatherEndpoint(), icao, false)
      : skipToken,
    enabled: focused && active,
    staleTime: 0,
  });
  const refresh = useMutation({
    mutationFn: (station: string) =>
      lookUpWeather(database, weatherEndpoint(), station, true),
    onSuccess: (fresh, station) =>
      client.setQueryData(["weather", station], fresh),
  });

  return {
    weather,
    refreshing: refresh.isPending && refresh.variables === icao,
    refresh: () => icao && refresh.mutate(icao),
  };
};

export { useWeather };
