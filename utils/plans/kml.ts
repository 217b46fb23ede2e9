import { distanceNm, type LatLon } from "../geo/sphere";
import { METRES_PER_FOOT } from "../geo/units";
import { checkedWaypoint, toName, toNumber } from "./fields";
import { checkPointCount, checkPointMarks } from "./limits";
import type { Route, Waypoint } from "./plan";
import { childrenOf, findAll, textAt, textOf, type XmlNode } from "./xml";

const AIRPORT_NAME = /^([A-Z]{4})(?: Airport)?$/;
// A recorded track starts and ends a little way from the airport's own point.
const AIRPORT_REACH_NM = 25;

/** Longitude, latitude and perhaps metres. */
const readTuple = (parts: string[], ident: string | null): Waypoint => {
  const [lon, lat, metres] = parts;
  return checkedWaypoint(
    {
      ident,
      type: null,
      lat: parts.length > 3 ? NaN : toNumber(lat),
      lon: toNumber(lon),
      altitudeFt: metres ? toNumber(metres) / METRES_PER_FOOT : null,
    },
    () => `The point “${toName(parts.join(",").slice(0, 40)) ?? ""}”`,
  );
};

const readCoordinates = (
  geometry: XmlNode,
  ident: string | null = null,
): Waypoint[] => {
  // Edited files often have spaces round their commas.
  const text = (textAt(geometry, "coordinates") ?? "")
    .replace(/\s+/g, " ")
    .replace(/ ?, ?/g, ",");
  return text === ""
    ? []
    : text.split(" ").map((tuple) => readTuple(tuple.split(","), ident));
};

const placeKey = ({ lat, lon }: LatLon): string =>
  `${Math.round(lat * 1e5)} ${Math.round(lon * 1e5)}`;

/** The first line, and those after it while each starts where the last ended. A separate line is another route. */
const joinLines = (lines: readonly XmlNode[]): Waypoint[] => {
  const route: Waypoint[] = [];
  for (const line of lines) {
    const points = readCoordinates(line);
    if (points.length === 0) continue;
    if (
      route.length > 0 &&
      placeKey(points[0]) !== placeKey(route[route.length - 1])
    )
      break;
    for (const point of route.length > 0 ? points.slice(1) : points)
      route.push(point);
    checkPointCount(route.length);
  }
  return route;
};

/** The first track. A gx:MultiTrack is one flight in several pieces. */
const readTrack = (nodes: readonly XmlNode[]): Waypoint[] => {
  const [track] = [...findAll(nodes, "MultiTrack"), ...findAll(nodes, "Track")];
  return track
    ? findAll([track], "coord").map((coord) =>
        readTuple(textOf(coord).split(/[\s,]+/), null),
      )
    : [];
};

const airportAt = (
  end: Waypoint | undefined,
  pins: readonly Waypoint[],
): string | null => {
  if (!end) return null;
  const [nearest] = (end.ident ? [end] : pins)
    .filter(({ ident }) => AIRPORT_NAME.test(ident ?? ""))
    .map((pin) => ({ pin, nm: distanceNm(end, pin) }))
    .sort((a, b) => a.nm - b.nm);
  return nearest && nearest.nm <= AIRPORT_REACH_NM
    ? (nearest.pin.ident?.slice(0, 4) ?? null)
    : null;
};

/** Refuses a huge line before the parser spends time on it. */
const checkKmlPoints = (text: string): void => {
  checkPointMarks(text, /<(?:\w+:)?coord>/);
  checkPointMarks(text, /<(?:\w+:)?Point[\s>]/);
  for (const block of text.split("coordinates>")) {
    if (block.length > 1e5)
      checkPointMarks(block.slice(0, block.indexOf("<")), /\d\s+[-+\d]/);
  }
};

/** One geometry is the route: the line, else the track, else the points. Points also lend it their names. */
const readKml = (nodes: readonly XmlNode[]): Route => {
  const pins = findAll(nodes, "Placemark").flatMap((placemark) =>
    findAll(childrenOf(placemark), "Point").flatMap((point) =>
      readCoordinates(point, toName(textAt(placemark, "name"))),
    ),
  );
  const line = joinLines(findAll(nodes, "LineString"));
  const path = line.length > 1 ? line : readTrack(nodes);

  const names = new Map(
    [...pins].reverse().map((pin) => [placeKey(pin), pin.ident]),
  );
  if (names.size > 0)
    for (const point of path) point.ident = names.get(placeKey(point)) ?? null;

  const waypoints = path.length > 1 ? path : pins;
  return {
    departure: airportAt(waypoints[0], pins),
    destination: airportAt(waypoints[waypoints.length - 1], pins),
    waypoints,
  };
};

export { checkKmlPoints, readKml };
