import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { FMS_HEADER, readFms } from "./fms";
import { checkKmlPoints, readKml } from "./kml";
import {
  checkPlanSize,
  checkPointCount,
  checkPointMarks,
  PlanError,
} from "./limits";
import {
  type FlightPlan,
  type PlanFormat,
  type Route,
  routeLengthNm,
} from "./plan";
import { readPln } from "./pln";
import { readXml } from "./xml";

const READERS: Record<PlanFormat, (text: string) => Route> = {
  fms: readFms,
  pln: (text) => {
    checkPointMarks(text, /<ATCWaypoint[\s>/]/);
    return readPln(readXml(text));
  },
  kml: (text) => {
    checkKmlPoints(text);
    return readKml(readXml(text));
  },
};

/** Files that share an extension with a plan that can be read. */
const OTHER_FORMATS: [RegExp, string][] = [
  [
    /^\[flightplan\]/i,
    "It is an FS2004 plan. Save it again from FSX, Prepar3D or Little Navmap.",
  ],
  [
    /^\[FSCFP\]/i,
    "It is a FlightSim Commander plan. Export it for FSX instead.",
  ],
  [/^PK\x03\x04/, "It is a zip or KMZ archive. Unpack it first."],
  [/^$/, "The file is empty."],
];

const decode = (bytes: Uint8Array): string => legacyHookDecode(bytes).trim();

/** The content decides, because a shared file may have no name. */
const formatOf = (text: string): PlanFormat | null => {
  if (FMS_HEADER.test(text)) return "fms";
  const root = text.startsWith("<")
    ? /<(?:\w{1,20}:)?(kml|Document|Folder|Placemark|SimBase\.Document|FlightPlan\.FlightPlan)[\s>/]/.exec(
        text,
      )?.[1]
    : undefined;
  if (!root) return null;
  return root.includes(".") ? "pln" : "kml";
};

const startsLikePlan = (start: Uint8Array): boolean =>
  formatOf(decode(start)) !== null;

/** Reads a KML, PLN or FMS file, or throws a PlanError that says why not. */
const parsePlan = (bytes: Uint8Array): FlightPlan => {
  checkPlanSize(bytes.length);
  const text = decode(bytes);
  const format = formatOf(text);
  if (!format)
    throw new PlanError(
      OTHER_FORMATS.find(([start]) => start.test(text))?.[1] ??
        "It is not a KML, PLN or FMS plan.",
    );

  const route = READERS[format](text);
  checkPointCount(route.waypoints.length);
  if (route.waypoints.length < 2)
    throw new PlanError("It has fewer than two waypoints.");
  return { format, ...route, totalNm: routeLengthNm(route.waypoints) };
};

export { parsePlan, startsLikePlan };
