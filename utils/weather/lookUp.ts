import type { UserDatabase } from "../database/userDatabase";
import { readCachedMetar, storeMetar } from "../database/weatherQueries";
import {
  fetchMetar,
  type WeatherEndpoint,
  type WeatherProblem,
} from "./fetchMetar";
import { decodeMetar, type MetarReport } from "./metar";

/** With neither a report nor a problem, the station has no current METAR. */
interface Weather {
  report: MetarReport | null;
  problem: WeatherProblem | null;
}

const CACHE_MS = 10 * 60 * 1000;

/** A station's weather: from the cache for ten minutes, then from the service, then from the cache again if that fails. */
const lookUpWeather = async (
  database: UserDatabase,
  endpoint: WeatherEndpoint,
  icao: string,
  skipCache: boolean,
): Promise<Weather> => {
  const cached = await readCachedMetar(database, icao);
  const kept = cached && decodeMetar(cached.record, cached.fetchedAt);
  const age = cached ? Date.now() - cached.fetchedAt : Infinity;
  if (!skipCache && age >= 0 && age < CACHE_MS)
    return { report: kept, problem: null };

  const answer = await fetchMetar(endpoint, icao);
  if (typeof answer === "string") return { report: kept, problem: answer };
  if (answer === null) return { report: null, problem: null };
  const fetchedAt = Date.now();
  // A full disk must not hide a report that has just arrived.
  await storeMetar(database, answer, fetchedAt).catch(() => undefined);
  return { report: decodeMetar(answer, fetchedAt), problem: null };
};

export { lookUpWeather };
export type { Weather };
