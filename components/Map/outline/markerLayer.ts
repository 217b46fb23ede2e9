import L from "leaflet";
import { markerSvg } from "../../../styles/map/markerArt";
import {
  layerOf,
  type MapMarker,
  MARKER_SIZES,
  type MarkerShape,
} from "../../../utils/airports/markers";
import { lonNear } from "../../../utils/geo/sphere";

interface MarkerLayer {
  show: (markers: readonly MapMarker[]) => void;
  /** Moves each marker to the copy of the world that is on screen. */
  follow: () => void;
}

// More than any screen is high, since Leaflet adds a marker's y to its z-index.
const LAYER_STEP = 10000;

const blanks = new Map<MarkerShape, HTMLElement>();

/** One element with a background costs far less than inline SVG, when 500 come and go. Each shape's is made once. */
const blankFor = (shape: MarkerShape): HTMLElement => {
  let blank = blanks.get(shape);
  if (!blank) {
    const size = MARKER_SIZES[shape];
    blank = L.DomUtil.create("div", "leaflet-marker-icon outline-marker");
    blank.dataset.shape = shape;
    blank.style.cssText = `width: ${size}px; height: ${size}px; margin: ${-size / 2}px`;
    if (shape !== "cluster")
      blank.style.backgroundImage = `url("data:image/svg+xml,${encodeURIComponent(markerSvg(shape))}")`;
    blanks.set(shape, blank);
  }
  return blank;
};

const elementFor = ({ shape, text, label }: MapMarker): HTMLElement => {
  const element = blankFor(shape).cloneNode() as HTMLElement;
  element.dataset.text = text;
  if (shape === "cluster") element.innerHTML = markerSvg(shape, text);
  if (label) {
    const caption = L.DomUtil.create("span", "", element);
    caption.textContent = text;
    caption.style.margin = `${label.y}px 0 0 ${label.x}px`;
  }
  return element;
};

const iconFor = (marker: MapMarker): L.DivIcon =>
  Object.assign(new L.DivIcon(), { createIcon: () => elementFor(marker) });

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
