import { RADIANS } from "./sphere";

/** Where the square Mercator world ends. */
const MAX_LATITUDE = 85.0511287798;

const clamp = (value: number, least: number, most: number): number =>
  Math.min(most, Math.max(least, value));

/** 0 at 180° west, 1 at 180° east. */
const worldX = (lon: number): number => (lon + 180) / 360;

/** 0 at the north edge, 1 at the south edge. The poles sit on those edges. */
const worldY = (lat: number): number =>
  clamp(
    0.5 -
      Math.atanh(Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS)) /
        (2 * Math.PI),
    0,
    1,
  );

const lonAt = (x: number): number => x * 360 - 180;
const latAt = (y: number): number =>
  Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS;

/** The world's width in points at a zoom level, which Google's map and Leaflet agree on. */
const worldSize = (zoom: number): number => 256 * 2 ** zoom;
const zoomFor = (size: number): number => Math.log2(size / 256);

export {
  clamp,
  latAt,
  lonAt,
  MAX_LATITUDE,
  worldSize,
  worldX,
  worldY,
  zoomFor,
};
