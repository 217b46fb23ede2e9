import { distanceNm, type LatLon } from "../geo/sphere";

type PlanFormat = "kml" | "pln" | "fms";

interface Waypoint extends LatLon {
  /** Null for an unnamed point, as on a KML line. */
  ident: string | null;
  /** As the file gives it: a word in PLN, a number in FMS, nothing in KML. */
  type: string | null;
  altitudeFt: number | null;
}

/** What a file says. */
interface Route {
  departure: string | null;
  destination: string | null;
  waypoints: Waypoint[];
}

interface FlightPlan extends Route {
  format: PlanFormat;
  totalNm: number;
}

const MOST_DRAWN_POINTS = 2000;

/** The sum of the legs. */
const routeLengthNm = (points: readonly LatLon[]): number =>
  points.reduce(
    (total, point, order) =>
      order === 0 ? 0 : total + distanceNm(points[order - 1], point),
    0,
  );

/** The points that the map joins. A long recorded track is thinned evenly, and keeps both ends. */
const routeLine = (waypoints: readonly LatLon[]): LatLon[] => {
  const stride = Math.ceil(waypoints.length / MOST_DRAWN_POINTS);
  return waypoints
    .filter(
      (_, order) => order % stride === 0 || order === waypoints.length - 1,
    )
    .map(({ lat, lon }) => ({ lat, lon }));
};

export { routeLengthNm, routeLine };
export type { FlightPlan, PlanFormat, Route, Waypoint };
