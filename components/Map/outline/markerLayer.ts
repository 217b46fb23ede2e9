import L from "leaflet";
import { markerSvg } from "../../../styles/map/markerArt";
import {
  layerOf,
  type MapMarker,
  MARKER_SIZES,
} from "../../../utils/airports/markers";
import { lonNear } from "../../../utils/geo/sphere";

interface MarkerLayer {
  show: (markers: readonly MapMarker[]) => void;
  /** Moves each marker to the copy of the world that is on screen. */
  follow: () => void;
}

// More than any screen is high, since Leaflet adds a marker's y to its z-index.
const LAYER_STEP = 10000;

const drawings = new Map<string, Element>();

/** Parsing SVG is the slow part of adding a marker, so each shape is parsed once and cloned. */
const drawingOf = ({ shape, text }: MapMarker): Node => {
  const count = shape === "cluster" ? text : "";
  let drawing = drawings.get(shape);
  if (!drawing) {
    drawing = document.createElement("div");
    drawing.innerHTML = markerSvg(shape, count);
    if (!count) drawings.set(shape, drawing);
  }
  return drawing.cloneNode(true);
};

const iconFor = (marker: MapMarker): L.DivIcon => {
  const { shape, text, label } = marker;
  const element = drawingOf(marker) as HTMLElement;
  element.dataset.shape = shape;
  element.dataset.text = text;
  if (label) {
    const caption = element.appendChild(document.createElement("span"));
    caption.textContent = text;
    caption.style.margin = `${label.y}px 0 0 ${label.x}px`;
  }
  return L.divIcon({
    html: element,
    className: "outline-marker",
    iconSize: [MARKER_SIZES[shape], MARKER_SIZES[shape]],
  });
};

const looksTheSame = (a: MapMarker, b: MapMarker): boolean =>
  a.shape === b.shape &&
  a.text === b.text &&
  a.label?.x === b.label?.x &&
  a.label?.y === b.label?.y;

/** Keeps Leaflet's markers in step with a list, and touches only those that changed. */
const createMarkerLayer = (map: L.Map): MarkerLayer => {
  let shown = new Map<string, { marker: MapMarker; pin: L.Marker }>();
  const placeOf = ({ lat, lon }: MapMarker, centreLon: number): L.LatLng =>
    L.latLng(lat, lonNear(lon, centreLon));

  const follow = (): void => {
    const { lng } = map.getCenter();
    for (const { marker, pin } of shown.values()) {
      const place = placeOf(marker, lng);
      if (!place.equals(pin.getLatLng())) pin.setLatLng(place);
    }
  };

  const show = (markers: readonly MapMarker[]): void => {
    const { lng } = map.getCenter();
    const before = shown;
    shown = new Map();
    for (const marker of markers) {
      const old = before.get(marker.key);
      const kept =
        old && looksTheSame(old.marker, marker) ? old.pin : undefined;
      if (kept) before.delete(marker.key);
      // Taps go to the map, which passes them up to be resolved.
      const pin =
        kept ??
        L.marker(placeOf(marker, lng), {
          icon: iconFor(marker),
          interactive: false,
          keyboard: false,
          zIndexOffset: layerOf(marker.shape) * LAYER_STEP,
        }).addTo(map);
      shown.set(marker.key, { marker, pin });
    }
    for (const { pin } of before.values()) pin.remove();
    follow();
  };

  return { show, follow };
};

export { createMarkerLayer };
