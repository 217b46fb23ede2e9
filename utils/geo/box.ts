import { EARTH_RADIUS_NM, type LatLon, RADIANS, wrapLon } from "./sphere";

/** Degrees. West is greater than east when the box crosses 180°. */
interface Box {
  south: number;
  west: number;
  north: number;
  east: number;
}

const lonSpan = ({ west, east }: Box): number =>
  east >= west ? east - west : east - west + 360;

/** One range of longitudes, or two across 180°. */
const lonRanges = ({ west, east }: Box): [number, number][] =>
  west <= east
    ? [[west, east]]
    : [
        [west, 180],
        [-180, east],
      ];

const lonsAround = (lon: number, span: number): Pick<Box, "west" | "east"> =>
  span >= 360
    ? { west: -180, east: 180 }
    : { west: wrapLon(lon - span / 2), east: wrapLon(lon + span / 2) };

/** The smallest box that holds a circle. Over a pole, that takes every longitude. */
const boxAround = ({ lat, lon }: LatLon, radiusNm: number): Box => {
  const angle = radiusNm / EARTH_RADIUS_NM;
  const [south, north] = [lat - angle / RADIANS, lat + angle / RADIANS];
  const span =
    south <= -90 || north >= 90
      ? 360
      : (2 *
          Math.asin(Math.min(1, Math.sin(angle) / Math.cos(lat * RADIANS)))) /
        RADIANS;
  return {
    south: Math.max(-90, south),
    north: Math.min(90, north),
    ...lonsAround(lon, span),
  };
};

export { boxAround, lonRanges, lonsAround, lonSpan };
export type { Box };
