import { clipLine } from "../text/lineRule";
import { PlanError } from "./limits";
import type { Waypoint } from "./plan";

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const LONGEST_NUMBER = 40;
const LONGEST_NAME = 80;
const HIGHEST_FT = 1e9;

/** NaN unless the text is a plain number. Number() alone would read "" as 0. */
const toNumber = (text: string | undefined): number =>
  text !== undefined && text.length <= LONGEST_NUMBER && DECIMAL.test(text)
    ? Number(text)
    : NaN;

const toName = (text: string | undefined): string | null =>
  (text && clipLine(text, LONGEST_NAME)) || null;

/** Checks a point's numbers. `where` names it in the message, and is worked out only for one that fails. */
const checkedWaypoint = (point: Waypoint, where: () => string): Waypoint => {
  const { lat, lon, altitudeFt } = point;
  if (Number.isNaN(lat) || Number.isNaN(lon))
    throw new PlanError(`${where()} has no readable position.`);
  if (Math.abs(lat) > 90 || Math.abs(lon) > 180)
    throw new PlanError(`${where()} has coordinates out of range.`);
  if (altitudeFt === null) return point;
  if (!(Math.abs(altitudeFt) < HIGHEST_FT))
    throw new PlanError(`${where()} has no readable altitude.`);
  // Adding 0 turns -0 into 0.
  point.altitudeFt = Math.round(altitudeFt) + 0;
  return point;
};

export { checkedWaypoint, toName, toNumber };
