import { checkedWaypoint, toName, toNumber } from "./fields";
import { PlanError } from "./limits";
import type { Route, Waypoint } from "./plan";
import { findAll, idOf, textAt, type XmlNode } from "./xml";

const LONGEST_POSITION = 200;

/** Signed degrees, or a hemisphere and up to three numbers. The symbols between them vary too much to rely on. */
const readAngle = (text = "", positive: string, negative: string): number => {
  const [hemisphere, other] = text.toUpperCase().match(/[NSEW]/g) ?? [];
  if (!hemisphere) return toNumber(text.trim());
  const [degrees, minutes = 0, seconds = 0, extra] = (
    text.match(/\d+(?:\.\d*)?/g) ?? []
  ).map(Number);
  if (
    other ||
    extra !== undefined ||
    minutes > 60 ||
    seconds > 60 ||
    ![positive, negative].includes(hemisphere)
  )
    return NaN;
  return (
    (hemisphere === negative ? -1 : 1) *
    (degrees + minutes / 60 + seconds / 3600)
  );
};

const readWaypoint = (node: XmlNode, order: number): Waypoint => {
  const ident = toName(textAt(node, "ICAO", "ICAOIdent")) ?? toName(idOf(node));
  const position = textAt(node, "WorldPosition") ?? "";
  // Some locales write a decimal comma, in the seconds or in the altitude.
  const [lat, lon, ...altitude] =
    position.length > LONGEST_POSITION
      ? []
      : position.replace(/(\d),(\d+["'])/g, "$1.$2").split(",");
  const feet = altitude.join(".").trim();
  return checkedWaypoint(
    {
      ident,
      type: toName(textAt(node, "ATCWaypointType")),
      lat: readAngle(lat, "N", "S"),
      lon: readAngle(lon, "E", "W"),
      altitudeFt: feet === "" ? null : toNumber(feet),
    },
    () => `Waypoint ${order + 1}${ident ? ` (${ident})` : ""}`,
  );
};

/** The XML plans of FSX, Prepar3D and MSFS. */
const readPln = (nodes: readonly XmlNode[]): Route => {
  const [plan] = findAll(nodes, "FlightPlan.FlightPlan");
  if (!plan) throw new PlanError("It holds no flight plan.");
  const points = findAll([plan], "ATCWaypoint");
  const placed = points.filter((point) =>
    textAt(point, "WorldPosition"),
  ).length;
  if (
    Number(textAt(plan, "AppVersion", "AppVersionMajor")) >= 12 &&
    placed < Math.max(2, points.length)
  ) {
    throw new PlanError(
      "MSFS 2024 saves its fixes without their positions. Export the plan for MSFS 2020 or FSX instead.",
    );
  }
  return {
    departure: toName(textAt(plan, "DepartureID")),
    destination: toName(textAt(plan, "DestinationID")),
    waypoints: points.map(readWaypoint),
  };
};

export { readPln };
