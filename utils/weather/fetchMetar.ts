import axios from "axios";
import { type MetarRecord, readRecords } from "./record";
import service from "./service.json";

interface WeatherEndpoint {
  origin: string;
  /** In a browser, the server that serves the app must relay the request. */
  relayed: boolean;
}

type WeatherProblem = "offline" | "service" | "noRelay";

/** The station's newest record, null if it has none, or why that could not be found out. */
const fetchMetar = async (
  { origin, relayed }: WeatherEndpoint,
  icao: string,
): Promise<MetarRecord | null | WeatherProblem> => {
  const response = await axios
    .get<string>(origin + service.path, {
      // The service refuses any other parameter.
      params: { ids: icao, format: "json" },
      headers: relayed ? {} : { "User-Agent": service.userAgent },
      timeout: service.timeoutMs,
      responseType: "text",
      validateStatus: null,
    })
    .catch(() => null);
  if (!response) return "offline";
  if (relayed && !response.headers[service.relayHeader]) return "noRelay";

  const records =
    response.status === 200 || response.status === 204
      ? readRecords(response.data ?? "")
      : null;
  if (records?.length === 0) return null;
  return (
    records
      ?.filter(({ icaoId }) => icaoId === icao)
      .sort((a, b) => b.obsTime - a.obsTime)[0] ?? "service"
  );
};

export { fetchMetar };
export type { WeatherEndpoint, WeatherProblem };
