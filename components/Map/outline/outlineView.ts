import L from "leaflet";
import { ROUTE_STYLE } from "../../../styles/map/markerArt";
import type { MapMarker } from "../../../utils/airports/markers";
import { MAX_LATITUDE } from "../../../utils/geo/mercator";
import {
  greatCirclePath,
  type LatLon,
  lonNear,
  wrapLon,
} from "../../../utils/geo/sphere";
import {
  type Camera,
  MAX_ZOOM,
  regionOf,
  wholeWorld,
} from "../../../utils/geo/viewport";
import type { MapViewProps } from "../mapView";
import { createLandLayer, type LandColours } from "./landLayer";
import { createMarkerLayer } from "./markerLayer";

interface OutlineView {
  moveTo: (camera: Camera) => void;
  paint: (colours: LandColours) => void;
  showMarkers: (markers: readonly MapMarker[]) => void;
  showRoute: (route: readonly LatLon[]) => void;
  remove: () => void;
}

// North and south end where Mercator does; east and west go on for many worlds.
const LIMITS = L.latLngBounds([-MAX_LATITUDE, -1e5], [MAX_LATITUDE, 1e5]);

const createOutlineView = (
  container: HTMLElement,
  props: () => MapViewProps,
): OutlineView => {
  const map = L.map(container, {
    attributionControl: false,
    zoomControl: false,
    fadeAnimation: false,
    trackResize: false,
    bounceAtZoomLimits: false,
    zoomSnap: 0,
    wheelPxPerZoomLevel: 30,
    maxZoom: MAX_ZOOM,
    maxBounds: LIMITS,
    maxBoundsViscosity: 1,
  });
  const { lat, lon, zoom } = props().camera;
  map.setView([lat, lon], zoom);

  const showMarkers = createMarkerLayer(map);
  const line = L.polyline([], {
    color: ROUTE_STYLE.color,
    weight: ROUTE_STYLE.width,
    interactive: false,
    className: "outline-route",
  }).addTo(map);
  let land: L.Layer | undefined;
  let path: LatLon[] = [];
  let touched = false;
  let waitingCamera: Camera | null = null;
  let zooming = false;

  // The world repeats, so the route is drawn on this copy of it and on its neighbours.
  const drawRoute = (): void => {
    const home =
      path.length > 0
        ? lonNear(path[0].lon, map.getCenter().lng) - path[0].lon
        : 0;
    line.setLatLngs(
      [-360, 0, 360].map((shift) =>
        path.map((point) => L.latLng(point.lat, point.lon + home + shift)),
      ),
    );
  };

  const report = (): void => {
    const bounds = map.getBounds();
    props().onRegion(
      regionOf({
        south: bounds.getSouth(),
        west: bounds.getWest(),
        north: bounds.getNorth(),
        east: bounds.getEast(),
      }),
    );
  };

  const moveTo = (camera: Camera): void => {
    // Leaflet ignores a move during its zoom animation.
    waitingCamera = zooming ? camera : null;
    if (zooming) return;
    touched = false;
    map.setView(
      [camera.lat, lonNear(camera.lon, map.getCenter().lng)],
      camera.zoom,
    );
  };

  const resizing = new ResizeObserver(() => {
    // A hidden tab has no size.
    if (container.clientWidth === 0) return;
    touched = false;
    map.invalidateSize();
    map.setMinZoom(wholeWorld({ width: container.clientWidth }).zoom);
    report();
  });
  resizing.observe(container);

  for (const gesture of ["pointerdown", "wheel", "keydown"])
    container.addEventListener(gesture, () => (touched = true), {
      passive: true,
      capture: true,
    });
  map.on("movestart", () => props().onMove(touched));
  map.on("zoomanim", () => (zooming = true));
  map.on("moveend", () => {
    zooming = false;
    if (waitingCamera) return moveTo(waitingCamera);
    drawRoute();
    report();
  });
  map.on("click", ({ latlng }) =>
    props().onTap({ lat: latlng.lat, lon: wrapLon(latlng.lng) }),
  );

  return {
    moveTo,
    showMarkers,
    paint: (colours) => {
      land?.remove();
      land = createLandLayer(colours).addTo(map);
    },
    showRoute: (route) => {
      path = greatCirclePath(route);
      drawRoute();
    },
    remove: () => {
      resizing.disconnect();
      map.remove();
    },
  };
};

export { createOutlineView };
export type { OutlineView };
