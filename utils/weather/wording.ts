import { formatDegrees } from "../geo/format";
import type { Settings } from "../settings/settings";
import { countOf } from "../text/quantity";
import type { FlightCategory, MetarReport } from "./metar";

const INHG_PER_HPA = 0.02953;
const NOT_REPORTED = "Not reported";

const CATEGORY_NAMES: Record<FlightCategory, string> = {
  VFR: "Visual flight rules",
  MVFR: "Marginal VFR",
  IFR: "Instrument flight rules",
  LIFR: "Low IFR",
};

const describeWind = ({
  windDirDeg,
  windVariable,
  windKt,
  gustKt,
}: MetarReport): string => {
  if (windKt === null) return NOT_REPORTED;
  if (windKt === 0 && gustKt === null) return "Calm";
  const speed = `${windKt} kt${gustKt === null ? "" : `, gusts ${gustKt} kt`}`;
  if (windVariable) return `Variable at ${speed}`;
  return windDirDeg === null
    ? `${speed}, direction not reported`
    : `${formatDegrees(windDirDeg)} at ${speed}`;
};

const describePressure = (
  hPa: number | null,
  unit: Settings["pressureUnit"],
): string => {
  if (hPa === null) return NOT_REPORTED;
  return unit === "inHg"
    ? `${(hPa * INHG_PER_HPA).toFixed(2)} inHg`
    : `${Math.round(hPa)} hPa`;
};

const describeCelsius = (degrees: number | null): string =>
  degrees === null ? NOT_REPORTED : `${degrees} °C`;

/** The decoded view, as name and value. */
const metarFacts = (
  report: MetarReport,
  unit: Settings["pressureUnit"],
): [string, string][] => [
  [
    "Time",
    `${report.observedAt.slice(0, 10)} ${report.observedAt.slice(11, 16)} UTC`,
  ],
  ["Wind", describeWind(report)],
  ["Visibility", report.visibility ?? NOT_REPORTED],
  ["Clouds", report.clouds ?? NOT_REPORTED],
  ["Temperature", describeCelsius(report.tempC)],
  ["Dew point", describeCelsius(report.dewpointC)],
  ["Altimeter", describePressure(report.altimeter, unit)],
];

/** Counts from the observation, which stations sometimes stamp a little ahead of the clock. */
const describeAge = ({ observedAt }: MetarReport, now: number): string => {
  const minutes = Math.max(
    0,
    Math.floor((now - Date.parse(observedAt)) / 60000),
  );
  if (minutes < 120) return `${minutes} min old`;
  return minutes < 48 * 60
    ? `${Math.floor(minutes / 60)} h old`
    : `${countOf(Math.floor(minutes / (24 * 60)), "day")} old`;
};

export { CATEGORY_NAMES, describeAge, metarFacts };
