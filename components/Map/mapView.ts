import type { MapMarker } from "../../utils/airports/markers";
import type { LatLon } from "../../utils/geo/sphere";
import type { Camera, Region } from "../../utils/geo/viewport";

/** A map opens on this camera, and goes to it whenever `serial` changes. In between it is the user's to move. */
interface CameraRequest extends Camera {
  serial: number;
}

/** What both map views take. They draw and report; every decision is made above them. */
interface MapViewProps {
  camera: CameraRequest;
  markers: MapMarker[];
  /** Joined by great circles. */
  route: LatLon[];
  dark: boolean;
  /** The camera has started to move. */
  onMove: (byGesture: boolean) => void;
  /** The camera has come to rest. */
  onRegion: (region: Region) => void;
  onTap: (place: LatLon) => void;
}

export type { CameraRequest, MapViewProps };
