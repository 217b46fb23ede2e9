import { type Box, lonsAround } from "./box";
import {
  clamp,
  latAt,
  MAX_LATITUDE,
  worldSize,
  worldY,
  zoomFor,
} from "./mercator";
import { type LatLon, wrapLon } from "./sphere";

interface Size {
  width: number;
  height: number;
}

interface Camera extends LatLon {
  zoom: number;
}

/** A view as react-native-maps reports it. The outline map reports the same shape. */
interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

interface Viewport extends Size {
  box: Box;
  camera: Camera;
}

const MAX_ZOOM = 16;
const AT_EDGE = MAX_LATITUDE - 0.05;

/**
 * Makes sense of what a map reports. Across 180°, Android's span is 360° short and the centre on iOS
 * passes ±180. Wider than the world, the span is unreliable. Nonsense gives null.
 */
const normaliseRegion = (
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  { width, height }: Size,
): Viewport | null => {
  if (
    ![latitude, longitude, latitudeDelta, longitudeDelta].every(
      Number.isFinite,
    ) ||
    latitudeDelta <= 0 ||
    width <= 0 ||
    height <= 0
  )
    return null;
  const [south, north] = [
    latitude - latitudeDelta / 2,
    latitude + latitudeDelta / 2,
  ];
  const [top, bottom] = [worldY(north), worldY(south)];

  let span = longitudeDelta <= 0 ? longitudeDelta + 360 : longitudeDelta;
  // Latitudes never wrap, so they tell how many times round the world the longitudes went.
  const spanByLatitude = (360 * (bottom - top) * width) / height;
  span += 360 * Math.max(0, Math.round((spanByLatitude - span) / 360));

  return {
    width,
    height,
    // An airport beyond Mercator's edge is drawn on that edge.
    box: {
      south: south <= -AT_EDGE ? -90 : south,
      north: north >= AT_EDGE ? 90 : north,
      ...lonsAround(longitude, span),
    },
    camera: {
      lat: latAt((top + bottom) / 2),
      lon: wrapLon(longitude),
      zoom: zoomFor((width * 360) / span),
    },
  };
};

/** Where a place is drawn, in points from the view's centre. */
const offsetFrom = (
  camera: Camera,
  { lat, lon }: LatLon,
): { x: number; y: number } => {
  const size = worldSize(camera.zoom);
  return {
    x: (wrapLon(lon - camera.lon) / 360) * size,
    y: (worldY(lat) - worldY(camera.lat)) * size,
  };
};

/** A map's corners as a region. Across 180° the span comes out negative, as in Android's own reports. */
const regionOf = ({ south, west, north, east }: Box): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2 + (east < west ? 180 : 0),
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

const wholeWorld = ({ width }: Pick<Size, "width">): Camera => ({
  lat: 20,
  lon: 0,
  zoom: zoomFor(width),
});

// Clear of the buttons that float over the map.
const FIT_MARGIN = { width: 64, height: 88 };

/** The closest view that shows all the points. To cross 180°, their longitudes run on past it. */
const fitCamera = (
  points: readonly LatLon[],
  size: Size,
  closestZoom: number,
): Camera => {
  let [west, east, south, north] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { lat, lon } of points) {
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, lat);
    north = Math.max(north, lat);
  }
  const [top, bottom] = [worldY(north), worldY(south)];
  const room = (side: keyof Size): number =>
    Math.max(size[side] / 3, size[side] - 2 * FIT_MARGIN[side]);
  const zoom = zoomFor(
    Math.min(
      (room("width") * 360) / (east - west),
      room("height") / (bottom - top),
    ),
  );
  return {
    lat: latAt((top + bottom) / 2),
    lon: wrapLon((west + east) / 2),
    zoom: clamp(zoom, wholeWorld(size).zoom, closestZoom),
  };
};

export {
  fitCamera,
  MAX_ZOOM,
  normaliseRegion,
  offsetFrom,
  regionOf,
  wholeWorld,
};
export type { Camera, Region, Size, Viewport };
