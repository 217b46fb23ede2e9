import { formatFeet } from "../geo/format";
import { formatWhole } from "../text/quantity";
import type { MetarRecord } from "./record";

type FlightCategory = NonNullable<MetarRecord["fltCat"]>;

/** Null means not reported, except that a variable wind has a speed and no direction. */
interface MetarReport {
  icao: string;
  raw: string;
  observedAt: string;
  windDirDeg: number | null;
  windVariable: boolean;
  windKt: number | null;
  gustKt: number | null;
  visibility: string | null;
  clouds: string | null;
  tempC: number | null;
  dewpointC: number | null;
  /** hPa, with the tenths that an exact inHg needs. */
  altimeter: number | null;
  flightCategory: FlightCategory | null;
  fetchedAt: string;
}

const LAYERS = new Map([
  ["FEW", "Few"],
  ["SCT", "Scattered"],
  ["BKN", "Broken"],
  ["OVC", "Overcast"],
  ["OVX", "Sky obscured"],
]);
const CEILINGS = new Set<string | null>(["BKN", "OVC", "OVX"]);
const NO_CLOUD = /\b(CLR|SKC|NSC|NCD|CAVOK)\b/;
const UNKNOWN_CEILING = / (VV|BKN|OVC)\/\/\//;

/** The observation, without its remarks or its forecast. */
const observedPart = (raw: string): string =>
  raw.split(/ (?:RMK|TEMPO|BECMG|NOSIG)\b/)[0];

const describeVisibility = ({ visib, rawOb }: MetarRecord): string | null => {
  if (visib === null) return null;
  const observed = observedPart(rawOb);
  // Outside North America pilots expect metres, which only the raw text has.
  const metres =
    /(?:KT|MPS)(?: \d{3}V\d{3})? (\d{4})(?:NDV|[NESW]{1,2})?(?: |$)/.exec(
      observed,
    )?.[1];
  if (metres === "9999" || observed.includes("CAVOK")) return "10 km or more";
  if (metres) return `${formatWhole(Number(metres))} m (${visib} SM)`;
  if (/ M\d[\d/]*SM/.test(observed)) return `Under ${visib} SM`;
  return String(visib).endsWith("+")
    ? `${parseFloat(String(visib))} SM or more`
    : `${visib} SM`;
};

/** The ceiling is the lowest broken, overcast or obscured layer: Infinity if there is none, null if unknown. */
const readSky = ({
  clouds,
  cover,
  rawOb,
}: MetarRecord): { text: string | null; ceilingFt: number | null } => {
  const observed = observedPart(rawOb);
  const listed = (clouds ?? []).filter((layer) =>
    LAYERS.has(layer.cover ?? ""),
  );
  // The service drops some layers, such as SCT000, and keeps only their cover.
  const layers =
    listed.length === 0 && LAYERS.has(cover ?? "")
      ? [{ cover, base: null }]
      : listed;
  if (layers.length === 0) {
    const code = NO_CLOUD.exec(observed)?.[1];
    if (!code) return { text: null, ceilingFt: null };
    return {
      text: code === "CLR" || code === "SKC" ? "Clear" : "No significant cloud",
      ceilingFt: Infinity,
    };
  }
  const bases = layers
    .filter((layer) => CEILINGS.has(layer.cover))
    .map(({ base }) => base ?? NaN);
  const lowest = Math.min(...bases);
  return {
    text: layers
      .map(
        (layer) =>
          LAYERS.get(layer.cover ?? "") +
          (layer.base === null ? "" : ` at ${formatFeet(layer.base)}`),
      )
      .join("\n"),
    ceilingFt:
      Number.isNaN(lowest) || UNKNOWN_CEILING.test(observed) ? null : lowest,
  };
};

const categoryFor = (
  ceilingFt: number | null,
  miles: number | null,
): FlightCategory | null => {
  if (ceilingFt === null || miles === null) return null;
  if (ceilingFt < 500 || miles < 1) return "LIFR";
  if (ceilingFt < 1000 || miles < 3) return "IFR";
  return ceilingFt <= 3000 || miles <= 5 ? "MVFR" : "VFR";
};

// Adding 0 turns -0 into 0.
const wholeDegrees = (celsius: number | null): number | null =>
  celsius === null ? null : Math.round(celsius) + 0;

const decodeMetar = (record: MetarRecord, fetchedAt: number): MetarReport => {
  const sky = readSky(record);
  return {
    icao: record.icaoId,
    raw: record.rawOb,
    observedAt: new Date(record.obsTime * 1000).toISOString(),
    windDirDeg: record.wdir === "VRB" ? null : record.wdir,
    windVariable: record.wdir === "VRB",
    windKt: record.wspd,
    gustKt: record.wgst,
    visibility: describeVisibility(record),
    clouds: sky.text,
    tempC: wholeDegrees(record.temp),
    dewpointC: wholeDegrees(record.dewp),
    altimeter: record.altim,
    flightCategory:
      record.fltCat ??
      categoryFor(
        sky.ceilingFt,
        record.visib === null ? null : parseFloat(String(record.visib)),
      ),
    fetchedAt: new Date(fetchedAt).toISOString(),
  };
};

export { decodeMetar };
export type { FlightCategory, MetarReport };
