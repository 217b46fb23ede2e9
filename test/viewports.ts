import { latAt, worldSize, worldY } from "../utils/geo/mercator";
import {
  type Camera,
  normaliseRegion,
  regionOf,
  type Size,
  type Viewport,
} from "../utils/geo/viewport";

/** What a map of this size shows from a camera. */
const viewportAt = ({ lat, lon, zoom }: Camera, size: Size): Viewport => {
  const [across, down] = [
    (180 * size.width) / worldSize(zoom),
    size.height / 2 / worldSize(zoom),
  ];
  const corners = {
    south: latAt(worldY(lat) + down),
    north: latAt(worldY(lat) - down),
    west: lon - across,
    east: lon + across,
  };
  return normaliseRegion(regionOf(corners), size) as Viewport;
};

export { viewportAt };
