import { formatFeet } from "../geo/format";
import type { Waypoint } from "./plan";

const PLAN_REFUSED = "Couldn't read this flight plan";

const FMS_TYPES = new Map([
  ["1", "Airport"],
  ["2", "NDB"],
  ["3", "VOR"],
  ["11", "Fix"],
  ["13", "Position"],
  ["28", "Position"],
]);

const typeName = ({ type }: Waypoint): string =>
  type === null ? "Point" : (FMS_TYPES.get(type) ?? type);

/** Planners write 0 where no altitude was set. */
const altitudeText = ({ altitudeFt }: Waypoint): string =>
  altitudeFt ? formatFeet(altitudeFt) : "No altitude";

export { altitudeText, PLAN_REFUSED, typeName };
