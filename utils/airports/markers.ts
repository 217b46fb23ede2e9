import type { LatLon } from "../geo/sphere";
import { offsetFrom, type Viewport } from "../geo/viewport";
import type { Waypoint } from "../plans/plan";
import type { AirportType } from "./airport";
import type { Cell } from "./cells";
import { type Footprint, Footprints } from "./footprints";
import { type AirportView, BUBBLE_SIZE } from "./view";

type MarkerShape =
  | Exclude<AirportType, "heliport">
  | "dot"
  | "cluster"
  | "waypoint"
  | "chosen"
  | "position";

/** Everything that a map view needs to draw one marker. It is plain JSON, because it crosses into a web view. */
interface MapMarker extends LatLon {
  key: string;
  shape: MarkerShape;
  /** An airport's code, a waypoint's name or a cluster's count. */
  text: string;
  /** Where the text's centre fits, in points from the marker's. */
  label: { x: number; y: number } | null;
  icao?: string;
  cell?: Cell;
}

/** Widths in points, from the lowest layer to the highest. */
const MARKER_SIZES: Record<MarkerShape, number> = {
  dot: 8,
  seaplane: 16,
  small: 14,
  medium: 19,
  large: 26,
  cluster: BUBBLE_SIZE,
  waypoint: 16,
  chosen: 40,
  position: 22,
};
const LAYERS = Object.keys(MARKER_SIZES);
const layerOf = (shape: MarkerShape): number => LAYERS.indexOf(shape);

const WAYPOINT_LIMIT = 100;
const LONGEST_LABEL = 12;
const LETTER_WIDTH = 8;
const LABEL_HEIGHT = 14;

interface Placed {
  marker: MapMarker;
  footprint: Footprint;
}

/** Gives each marker, in order, the first free spot for its text: right, left, above or below. */
const addLabels = (
  placed: readonly Placed[],
  taken: Footprints,
  viewWidth: number,
): void => {
  const named = new Set<string>();
  for (const { marker, footprint } of placed) {
    if (
      marker.shape === "cluster" ||
      marker.text === "" ||
      named.has(marker.text)
    )
      continue;
    const width = marker.text.length * LETTER_WIDTH;
    // A waypoint may sit on a large airport.
    const gap =
      MARKER_SIZES[marker.shape === "waypoint" ? "large" : marker.shape] + 2;
    const [across, up] = [(gap + width) / 2, (gap + LABEL_HEIGHT) / 2];
    for (const [x, y] of [
      [across, 0],
      [-across, 0],
      [0, -up],
      [0, up],
    ]) {
      const spot = {
        x: footprint.x + x,
        y: footprint.y + y,
        width,
        height: LABEL_HEIGHT,
      };
      if (Math.abs(spot.x) + width / 2 > viewWidth / 2 || !taken.isFree(spot))
        continue;
      taken.add(spot);
      named.add(marker.text);
      marker.label = { x, y };
      break;
    }
  }
};

/**
 * Turns a view into markers, in an order that never depends on the camera. Larger airports claim
 * their space first; the crowded ones shrink to dots, and codes go wherever there is room left.
 */
const layOutMarkers = (
  { airports, clusters }: AirportView,
  waypoints: readonly Waypoint[],
  viewport: Viewport,
): MapMarker[] => {
  const taken = new Footprints();
  const placed: Placed[] = [];
  const footprintAt = (place: LatLon, shape: MarkerShape): Footprint => ({
    ...offsetFrom(viewport.camera, place),
    width: MARKER_SIZES[shape],
    height: MARKER_SIZES[shape],
  });
  const place = (marker: MapMarker, within = taken): void => {
    const footprint = footprintAt(marker, marker.shape);
    within.add(footprint);
    placed.push({ marker, footprint });
  };

  for (const { lat, lon, count, cell } of clusters) {
    place({
      key: `cluster ${cell.level}/${cell.x}/${cell.y}`,
      lat,
      lon,
      shape: "cluster",
      text: String(count),
      label: null,
      cell,
    });
  }

  const onRoute = new Footprints();
  const ends = waypoints.length > 1 ? [0, waypoints.length - 1] : [];
  for (const order of [...ends, ...waypoints.keys()]) {
    if (placed.length - clusters.length >= WAYPOINT_LIMIT) break;
    const { lat, lon, ident } = waypoints[order];
    const footprint = footprintAt(waypoints[order], "waypoint");
    if (
      Math.abs(footprint.x) > viewport.width / 2 ||
      Math.abs(footprint.y) > viewport.height / 2 ||
      !onRoute.isFree(footprint)
    )
      continue;
    place(
      {
        key: `waypoint ${order}`,
        lat,
        lon,
        shape: "waypoint",
        text: ident?.slice(0, LONGEST_LABEL) ?? "",
        label: null,
      },
      onRoute,
    );
  }

  for (const airport of [...airports].sort((a, b) => a.id - b.id)) {
    const { icao, lat, lon, type } = airport;
    const shape =
      type !== "heliport" && taken.isFree(footprintAt(airport, type))
        ? type
        : "dot";
    place({
      key: `airport ${icao}`,
      lat,
      lon,
      shape,
      text: icao,
      label: null,
      icao,
    });
  }

  for (const { marker, footprint } of placed)
    if (marker.shape === "waypoint") taken.add(footprint);
  addLabels(placed, taken, viewport.width);

  return placed
    .map(({ marker }) => marker)
    .sort((a, b) => (a.key < b.key ? -1 : 1));
};

export { layerOf, layOutMarkers, MARKER_SIZES };
export type { MapMarker, MarkerShape };
