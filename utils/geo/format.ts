import { formatWhole } from "../text/quantity";
import type { LatLon } from "./sphere";

/** Three digits, with north as 360, the way pilots write it. */
const formatDegrees = (degrees: number): string =>
  `${String(Math.round(degrees) % 360 || 360).padStart(3, "0")}°`;

const formatPosition = ({ lat, lon }: LatLon): string =>
  `${Math.abs(lat).toFixed(4)}°${lat < 0 ? "S" : "N"} ${Math.abs(lon).toFixed(4)}°${lon < 0 ? "W" : "E"}`;

const formatNm = (distance: number): string =>
  `${distance < 1000 ? distance.toFixed(1) : formatWhole(distance)} NM`;

const formatFeet = (feet: number | null): string =>
  feet === null ? "Unknown" : `${formatWhole(feet)} ft`;

export { formatDegrees, formatFeet, formatNm, formatPosition };
