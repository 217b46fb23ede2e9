// Small plans in each format, made up for the tests and the benchmark.
import type { LatLon } from "../utils/geo/sphere";

interface NamedPoint extends LatLon {
  ident: string;
}

/** Along the equator, so that each leg is exactly one degree of arc. */
const SIX_POINTS: NamedPoint[] = [
  "AAAA",
  "ONE",
  "TWO",
  "THREE",
  "FOUR",
  "ZZZZ",
].map((ident, order) => ({ ident, lat: 0, lon: 10 + order }));

const windingRoute = (count: number): NamedPoint[] =>
  Array.from({ length: count }, (_, order) => ({
    ident: `P${order}`,
    lat: 45 + Math.sin(order / 50),
    lon: (20 * order) / count,
  }));

const isEnd = (points: readonly NamedPoint[], order: number): boolean =>
  order === 0 || order === points.length - 1;

const fms = (points: readonly NamedPoint[]): string =>
  [
    "I\n1100 Version\nCYCLE 2601",
    `NUMENR ${points.length}`,
    ...points.map(
      ({ ident, lat, lon }, order) =>
        `${isEnd(points, order) ? 1 : 11} ${ident} DRCT 5000.000000 ${lat.toFixed(6)} ${lon.toFixed(6)}`,
    ),
    "",
  ].join("\n");

const angle = (degrees: number, hemispheres: string): string => {
  const seconds = Math.round(Math.abs(degrees) * 360000) / 100;
  return `${hemispheres[Number(degrees < 0)]}${Math.floor(seconds / 3600)}° ${Math.floor(seconds / 60) % 60}' ${(seconds % 60).toFixed(2)}"`;
};

const plnAround = (content: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<SimBase.Document Type="AceXML">\n<FlightPlan.FlightPlan>\n${content}\n</FlightPlan.FlightPlan>\n</SimBase.Document>\n`;

const plnPoint = (ident: string, position: string): string =>
  `<ATCWaypoint id="${ident}"><ATCWaypointType>User</ATCWaypointType><WorldPosition>${position}</WorldPosition></ATCWaypoint>`;

const pln = (points: readonly NamedPoint[]): string =>
  plnAround(
    points
      .map(({ ident, lat, lon }) =>
        plnPoint(ident, `${angle(lat, "NS")},${angle(lon, "EW")},+005000.00`),
      )
      .join("\n"),
  );

const kmlAround = (content: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<kml xmlns="http://www.opengis.net/kml/2.2"><Document>\n${content}\n</Document></kml>\n`;

const kmlLine = (coordinates: string): string =>
  `<Placemark><LineString><coordinates>${coordinates}</coordinates></LineString></Placemark>`;

const kml = (points: readonly NamedPoint[]): string =>
  kmlAround(
    kmlLine(
      points
        .map(({ lat, lon }) => `${lon.toFixed(6)},${lat.toFixed(6)},1524`)
        .join("\n"),
    ),
  );

const WRITERS = { fms, pln, kml };

export {
  fms,
  kmlAround,
  kmlLine,
  pln,
  plnAround,
  plnPoint,
  SIX_POINTS,
  windingRoute,
  WRITERS,
};
