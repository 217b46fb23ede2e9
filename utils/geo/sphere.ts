interface LatLon {
  lat: number;
  lon: number;
}

type Vector = [x: number, y: number, z: number];

const EARTH_RADIUS_NM = 3440.065;
const RADIANS = Math.PI / 180;

/** The same meridian, from -180 up to 180. */
const wrapLon = (lon: number): number =>
  lon >= -180 && lon <= 180 ? lon : lon - 360 * Math.floor((lon + 180) / 360);

/** The copy of a longitude that lies within 180° of another, so it may pass ±180. */
const lonNear = (lon: number, reference: number): number =>
  lon + 360 * Math.round((reference - lon) / 360);

/** The haversine distance. */
const distanceNm = (from: LatLon, to: LatLon): number => {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS) / 2) ** 2 +
    Math.cos(from.lat * RADIANS) *
      Math.cos(to.lat * RADIANS) *
      Math.sin(((to.lon - from.lon) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_NM * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

/** The true bearing on leaving, from 0 up to 360. */
const bearingDeg = (from: LatLon, to: LatLon): number => {
  const [fromLat, toLat, across] = [
    from.lat * RADIANS,
    to.lat * RADIANS,
    (to.lon - from.lon) * RADIANS,
  ];
  const east = Math.sin(across) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) -
    Math.sin(fromLat) * Math.cos(toLat) * Math.cos(across);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
};

const unitVector = ({ lat, lon }: LatLon): Vector => {
  const flat = Math.cos(lat * RADIANS);
  return [
    flat * Math.cos(lon * RADIANS),
    flat * Math.sin(lon * RADIANS),
    Math.sin(lat * RADIANS),
  ];
};

const midpoint = (from: LatLon, to: LatLon): LatLon => {
  const other = unitVector(to);
  const [x, y, z] = unitVector(from).map((part, axis) => part + other[axis]);
  return {
    lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS,
    lon: Math.atan2(y, x) / RADIANS,
  };
};

const LONGEST_STRAIGHT_NM = 60;

/** The great-circle legs through these points, in short steps whose longitudes run on across 180°. */
const greatCirclePath = (points: readonly LatLon[]): LatLon[] => {
  const path = points.slice(0, 1).map(({ lat, lon }) => ({ lat, lon }));
  const flyTo = (to: LatLon): void => {
    const from = path[path.length - 1];
    if (distanceNm(from, to) <= LONGEST_STRAIGHT_NM) {
      path.push({ lat: to.lat, lon: lonNear(to.lon, from.lon) });
    } else {
      flyTo(midpoint(from, to));
      flyTo(to);
    }
  };
  points.slice(1).forEach(flyTo);
  return path;
};

export {
  bearingDeg,
  distanceNm,
  EARTH_RADIUS_NM,
  greatCirclePath,
  lonNear,
  RADIANS,
  unitVector,
  wrapLon,
};
export type { LatLon, Vector };
