import type { MultiPolygon, Polygon, Position } from "geojson";
import { feature } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import { worldX, worldY } from "../../../utils/geo/mercator";
import { lonNear } from "../../../utils/geo/sphere";

/** One closed outline in Mercator fractions, as x, y, x, y… Across 180°, x runs on past 0 or 1. */
interface Ring {
  points: Float64Array;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

const toRing = (positions: Position[]): Ring => {
  const points: number[] = [];
  let lon = positions[0][0];
  for (const position of positions) {
    lon = lonNear(position[0], lon);
    points.push(worldX(lon), worldY(position[1]));
  }
  // Antarctica's coast goes right round the world, and closes along the south edge.
  if (Math.abs(lon - positions[0][0]) > 180)
    points.push(worldX(lon), 1, points[0], 1);

  const ring = {
    points: Float64Array.from(points),
    left: Infinity,
    right: -Infinity,
    top: 1,
    bottom: 0,
  };
  for (let at = 0; at < points.length; at += 2) {
    ring.left = Math.min(ring.left, points[at]);
    ring.right = Math.max(ring.right, points[at]);
    ring.top = Math.min(ring.top, points[at + 1]);
    ring.bottom = Math.max(ring.bottom, points[at + 1]);
  }
  return ring;
};

/** Each country's outer rings. A hole is another country, which is land too. */
const toRings = ({ default: atlas }: { default: unknown }): Ring[] => {
  const topology = atlas as Topology<{ countries: GeometryCollection }>;
  return feature(topology, topology.objects.countries).features.flatMap(
    ({ geometry }) => {
      const shape = geometry as Polygon | MultiPolygon;
      return (
        shape.type === "Polygon" ? [shape.coordinates] : shape.coordinates
      ).flatMap((rings) =>
        // Antarctica's outer ring circles the pole itself, and its coast is the hole.
        rings
          .filter((ring, place) => place === 0 || ring[0][1] < -60)
          .map(toRing),
      );
    },
  );
};

/** From the closest zoom down. The finest is several megabytes, so each loads on first use. */
const DETAILS: {
  fromZoom: number;
  load: () => Promise<{ default: unknown }>;
  rings?: Promise<Ring[]>;
}[] = [
  { fromZoom: 6, load: () => import("world-atlas/countries-10m.json") },
  { fromZoom: 3, load: () => import("world-atlas/countries-50m.json") },
  {
    fromZoom: -Infinity,
    load: () => import("world-atlas/countries-110m.json"),
  },
];

const landAt = (zoom: number): Promise<Ring[]> => {
  const [detail] = DETAILS.filter(({ fromZoom }) => zoom >= fromZoom);
  detail.rings ??= detail.load().then(toRings);
  return detail.rings;
};

export { landAt };
export type { Ring };
