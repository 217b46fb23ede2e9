import type { RunwayEnds } from "../../utils/airports/airport";
import type { Site } from "../../utils/database/airportSchema";
import {
  bearingDeg,
  distanceNm,
  type LatLon,
  RADIANS,
  wrapLon,
} from "../../utils/geo/sphere";
import { METRES_PER_FOOT, METRES_PER_NM } from "../../utils/geo/units";
import { type CsvRow, numberOrNull } from "./csv";
import { plainSurface } from "./surfaces";

type SiteRunway = Site["runways"][number];

const RUNWAY_COLUMNS = [
  "id",
  "airport_ref",
  "length_ft",
  "width_ft",
  "surface",
  "lighted",
  "closed",
  "le_ident",
  "he_ident",
  "le_heading_degT",
];

const FARTHEST_END_NM = 5;
const LARGEST_VARIATION = 60;
// Nearer the poles, magnetic and grid north can point anywhere.
const POLAR_LATITUDE = 70;

const sizeOrNull = (text: string): number | null => {
  const size = numberOrNull(text);
  return size !== null && size > 0 ? size : null;
};

/** Both ends, where they are at the airport and about the runway's length apart. */
const readEnds = (
  row: CsvRow,
  airport: LatLon,
  lengthFt: number | null,
): [LatLon, LatLon] | null => {
  const [low, high] = ["le", "he"].map((end) => {
    const [lat, lon] = [
      numberOrNull(row[`${end}_latitude_deg`]),
      numberOrNull(row[`${end}_longitude_deg`]),
    ];
    return lat !== null &&
      lon !== null &&
      distanceNm(airport, { lat, lon }) < FARTHEST_END_NM
      ? { lat, lon }
      : null;
  });
  if (!low || !high) return null;
  const apartFt = (distanceNm(low, high) * METRES_PER_NM) / METRES_PER_FOOT;
  return apartFt > 0 &&
    (lengthFt === null || (apartFt > lengthFt / 2 && apartFt < lengthFt * 2))
    ? [low, high]
    : null;
};

const metresFrom = (airport: LatLon, end: LatLon): number[] => {
  const [metres, angle] = [
    distanceNm(airport, end) * METRES_PER_NM,
    bearingDeg(airport, end) * RADIANS,
  ];
  return [
    Math.round(metres * Math.sin(angle)),
    Math.round(metres * Math.cos(angle)),
  ];
};

const headingOfNumber = (ident: string): number | null => {
  const number = Number(/^(\d{1,2})[A-SU-Z]?$/i.exec(ident)?.[1]);
  return number >= 1 && number <= 36 ? number * 10 : null;
};

/** The heading is the recorded one, else the ends', else the number's. One that contradicts the number is passed over. */
const readRunway = (row: CsvRow, airport: LatLon): SiteRunway => {
  const lengthFt = sizeOrNull(row.length_ft);
  const numbered = headingOfNumber(row.le_ident);
  const isCredible = (heading: number | null): boolean =>
    heading !== null &&
    heading >= 0 &&
    heading <= 360 &&
    (numbered === null ||
      Math.abs(airport.lat) > POLAR_LATITUDE ||
      Math.abs(wrapLon(heading - numbered)) <= LARGEST_VARIATION);

  const ends = readEnds(row, airport, lengthFt);
  const alongEnds = ends && Math.round(bearingDeg(...ends) * 10) / 10;
  const trueHeading =
    [numberOrNull(row.le_heading_degT), alongEnds].find(isCredible) ?? null;
  return {
    id: Number(row.id),
    leIdent: row.le_ident || null,
    heIdent: row.he_ident || null,
    lengthFt,
    widthFt: sizeOrNull(row.width_ft),
    surface: plainSurface(row.surface),
    lighted: row.lighted === "1",
    leHeadingDeg: trueHeading ?? numbered,
    headingFromNumber: trueHeading === null && numbered !== null,
    ends:
      ends && isCredible(alongEnds)
        ? (ends.flatMap((end) => metresFrom(airport, end)) as RunwayEnds)
        : null,
  };
};

export { readRunway, RUNWAY_COLUMNS };
