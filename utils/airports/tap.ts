import { readCellExtent } from "../database/mapQueries";
import type { Sql } from "../database/sql";
import type { LatLon } from "../geo/sphere";
import {
  type Camera,
  fitCamera,
  MAX_ZOOM,
  offsetFrom,
  type Size,
} from "../geo/viewport";
import type { MapMarker } from "./markers";

type TapOutcome =
  | { kind: "nothing" }
  | { kind: "zoom"; camera: Camera }
  | { kind: "airports"; codes: string[] };

/** Half of a thumb. */
const REACH = 24;
/** A marker that is this much farther from the tap than the nearest was not meant. */
const CLEAR_MARGIN = 12;
const CLOSEST_CLUSTER_ZOOM = 12;
const AMBIGUOUS_ZOOM_STEP = 2;

const pointsApart = (zoom: number, from: LatLon, to: LatLon): number => {
  const { x, y } = offsetFrom({ lat: from.lat, lon: from.lon, zoom }, to);
  return Math.hypot(x, y);
};

/** What a tap means: one airport to open, several to choose from, or a closer look. */
const resolveTap = async (
  sql: Sql,
  tap: LatLon,
  markers: readonly MapMarker[],
  { zoom }: Camera,
  size: Size,
): Promise<TapOutcome> => {
  const near = markers
    .filter(({ icao, cell }) => icao ?? cell)
    .map((marker) => ({ marker, gap: pointsApart(zoom, tap, marker) }))
    .filter(({ gap }) => gap <= REACH)
    .sort((a, b) => a.gap - b.gap);
  if (near.length === 0) return { kind: "nothing" };

  const [{ marker: nearest, gap: nearestGap }] = near;
  if (nearest.cell) {
    const fitted = fitCamera(
      await readCellExtent(sql, nearest.cell),
      size,
      CLOSEST_CLUSTER_ZOOM,
    );
    return {
      kind: "zoom",
      camera: { ...fitted, zoom: Math.max(fitted.zoom, zoom + 1) },
    };
  }

  const meant = near
    .filter(({ marker, gap }) => marker.icao && gap < nearestGap + CLEAR_MARGIN)
    .map(({ marker }) => marker);
  const zoomSeparates =
    zoom < MAX_ZOOM - 0.5 &&
    meant.some((other) => pointsApart(MAX_ZOOM, nearest, other) > REACH);
  if (zoomSeparates)
    return {
      kind: "zoom",
      camera: {
        lat: nearest.lat,
        lon: nearest.lon,
        zoom: Math.min(MAX_ZOOM, zoom + AMBIGUOUS_ZOOM_STEP),
      },
    };
  return {
    kind: "airports",
    codes: [...new Set(meant.flatMap(({ icao }) => icao ?? []))],
  };
};

export { resolveTap };
