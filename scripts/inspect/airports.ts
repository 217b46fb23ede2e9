import { findAirports } from "../../utils/airports/find";
import { nearbyAirports } from "../../utils/airports/nearby";
import { airportsInView } from "../../utils/airports/view";
import {
  readAirport,
  readAllAirports,
} from "../../utils/database/airportQueries";
import type { Sql } from "../../utils/database/sql";
import { lonsAround } from "../../utils/geo/box";
import { wrapLon } from "../../utils/geo/sphere";
import { openBundledAirports } from "../airports/bundled";
import type { Topic } from "./topic";

const perLine = (answer: (sql: Sql, line: string) => Promise<unknown>): Topic =>
  async function* (_, lines) {
    const sql = await openBundledAirports();
    for await (const line of lines()) yield await answer(sql, line);
  };

/** A topic whose lines hold the named numbers. */
const perNumbers = (
  names: string,
  isValid: (numbers: number[]) => boolean,
  answer: (sql: Sql, numbers: number[]) => Promise<unknown>,
): Topic =>
  perLine(async (sql, line) => {
    const numbers = line.trim().split(/\s+/).map(Number);
    const fits =
      numbers.length === names.split(" ").length &&
      numbers.every(Number.isFinite) &&
      isValid(numbers);
    return fits ? answer(sql, numbers) : { error: `Expected: ${names}` };
  });

const isLatitude = (lat: number): boolean => Math.abs(lat) <= 90;

const AIRPORT_TOPICS: Record<string, Topic> = {
  airports: async function* () {
    yield await readAllAirports(await openBundledAirports());
  },
  airport: async function* (codes) {
    const sql = await openBundledAirports();
    for (const code of codes)
      yield (
        (await readAirport(sql, code)) ?? {
          error: `No airport has the code ${code}`,
        }
      );
  },
  find: perLine(findAirports),
  nearby: perNumbers(
    "lat lon",
    ([lat]) => isLatitude(lat),
    (sql, [lat, lon]) => nearbyAirports(sql, { lat, lon: wrapLon(lon) }),
  ),
  view: perNumbers(
    "south west north east widthPt heightPt",
    ([south, , north, , width, height]) =>
      isLatitude(south) &&
      isLatitude(north) &&
      south <= north &&
      width > 0 &&
      height > 0,
    async (sql, [south, west, north, east, width, height]) => {
      const lons =
        east - west >= 360
          ? lonsAround(0, 360)
          : { west: wrapLon(west), east: wrapLon(east) };
      const { airports, clusters } = await airportsInView(
        sql,
        { south, north, ...lons },
        { width, height },
      );
      return [
        ...airports.map((airport) => ({ ...airport, count: 1 })),
        ...clusters.map((cluster) => ({ ...cluster, icao: null })),
      ];
    },
  ),
};

export { AIRPORT_TOPICS };
