import type { LatLon } from "../geo/sphere";

/** Largest first. The database stores a type as its place in this list. */
const AIRPORT_TYPES = [
  "large",
  "medium",
  "small",
  "seaplane",
  "heliport",
] as const;

type AirportType = (typeof AIRPORT_TYPES)[number];

const TYPE_NAMES: Record<AirportType, string> = {
  large: "Large airport",
  medium: "Medium airport",
  small: "Small airport",
  seaplane: "Seaplane base",
  heliport: "Heliport",
};

/** A value that the source lacks is null, never 0. */
interface Airport extends LatLon {
  /** Ids run from the largest airport to the smallest, and change when the data is rebuilt. */
  id: number;
  icao: string;
  iata: string | null;
  name: string;
  city: string | null;
  country: string;
  elevationFt: number | null;
  type: AirportType;
  longestRunwayFt: number | null;
}

/** Metres east and north of the airport, for the low end and then the high end. */
type RunwayEnds = [number, number, number, number];

interface Runway {
  id: number;
  icao: string;
  leIdent: string | null;
  heIdent: string | null;
  lengthFt: number | null;
  widthFt: number | null;
  surface: string | null;
  lighted: boolean;
  leHeadingDeg: number | null;
  /** The heading is magnetic and only good to 10°, because it comes from the runway's number. */
  headingFromNumber: boolean;
  ends: RunwayEnds | null;
}

interface AirportWithRunways extends Airport {
  runways: Runway[];
}

const placeOf = ({ city, country }: Airport): string =>
  city ? `${city}, ${country}` : country;

export { AIRPORT_TYPES, placeOf, TYPE_NAMES };
export type { Airport, AirportType, AirportWithRunways, Runway, RunwayEnds };
