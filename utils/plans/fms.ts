import { checkedWaypoint, toName, toNumber } from "./fields";
import { checkPointCount, PlanError } from "./limits";
import type { Route, Waypoint } from "./plan";

const FMS_HEADER = /^[IA][ \t]*[\r\n]\s*(\d+)[ \t]+version/i;
const AIRPORT = "1";
const PADDING = "0";

/** The column of the altitude, which latitude and longitude follow. Version 1100 has an airway before it. */
const ALTITUDE_COLUMN = new Map([
  ["3", 2],
  ["1100", 3],
]);

/** X-Plane's plans. Their declared row count is often wrong, so it is ignored. */
const readFms = (text: string): Route => {
  const version = FMS_HEADER.exec(text)?.[1] ?? "";
  const altitudeAt = ALTITUDE_COLUMN.get(version);
  if (altitudeAt === undefined)
    throw new PlanError(
      `It is FMS version ${version.slice(0, 10)}; versions 3 and 1100 can be read.`,
    );

  const keywords = new Map<string, string | undefined>();
  const waypoints: Waypoint[] = [];
  let headerLines = 2;
  text.split(/\r\n?|\n/).forEach((line, index) => {
    const fields = line.trim().split(/\s+/, 7);
    const [type, ident] = fields;
    if (type === "" || headerLines-- > 0) return;

    const isRow = /^\d+$/.test(type);
    if (
      waypoints.length === 0 &&
      (isRow
        ? version === "3" && fields.length === 1
        : version === "1100" && /^[A-Z]+$/i.test(type) && fields.length < 6)
    ) {
      keywords.set(type.toUpperCase(), ident);
    } else if (type !== PADDING) {
      const [altitudeFt, lat, lon] = [0, 1, 2].map((offset) =>
        isRow ? toNumber(fields[altitudeAt + offset]?.replace(",", ".")) : NaN,
      );
      waypoints.push(
        checkedWaypoint(
          { ident: toName(ident), type, lat, lon, altitudeFt },
          () => `Line ${index + 1}`,
        ),
      );
      checkPointCount(waypoints.length);
    }
  });

  const endOf = (names: string[], row: Waypoint | undefined): string | null =>
    toName(names.map((name) => keywords.get(name)).find(Boolean)) ??
    (row?.type === AIRPORT ? row.ident : null);
  return {
    departure: endOf(["ADEP", "DEP"], waypoints[0]),
    destination: endOf(["ADES", "DES"], waypoints[waypoints.length - 1]),
    waypoints,
  };
};

export { FMS_HEADER, readFms };
