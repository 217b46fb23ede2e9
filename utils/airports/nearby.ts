import { readAirportsById } from "../database/airportQueries";
import { nearestPoints } from "../database/mapQueries";
import type { Sql } from "../database/sql";
import { boxAround } from "../geo/box";
import { clamp } from "../geo/mercator";
import {
  bearingDeg,
  distanceNm,
  EARTH_RADIUS_NM,
  type LatLon,
  unitVector,
} from "../geo/sphere";
import type { Airport } from "./airport";

interface NearbyAirport extends Airport {
  distanceNm: number;
  bearingDeg: number;
}

const NEARBY_COUNT = 20;
const FIRST_RADIUS_NM = 40;
// An empty circle, as in mid-ocean, cost next to nothing and can grow faster.
const GROWTH = { empty: 2.5, short: 1.5 };
const HALF_WAY_ROUND_NM = Math.PI * EARTH_RADIUS_NM;
// Covers the rounding of the stored vectors.
const SLACK_NM = 0.001;

/** The closest map airports, nearest first. The search circle grows until it holds them all. */
const nearbyAirports = async (
  sql: Sql,
  origin: LatLon,
): Promise<NearbyAirport[]> => {
  let ids: number[] = [];
  let radius = 0;
  while (ids.length < NEARBY_COUNT && radius < HALF_WAY_ROUND_NM) {
    radius = clamp(
      radius * (ids.length === 0 ? GROWTH.empty : GROWTH.short),
      FIRST_RADIUS_NM,
      HALF_WAY_ROUND_NM,
    );
    const chord = 2 * Math.sin(radius / EARTH_RADIUS_NM / 2);
    ids = await nearestPoints(
      sql,
      boxAround(origin, radius + SLACK_NM),
      unitVector(origin),
      chord,
      NEARBY_COUNT,
    );
  }
  return (await readAirportsById(sql, ids))
    .map((airport) => ({
      ...airport,
      distanceNm: distanceNm(origin, airport),
      bearingDeg: bearingDeg(origin, airport),
    }))
    .sort((a, b) => a.distanceNm - b.distanceNm);
};

export { nearbyAirports };
export type { NearbyAirport };
