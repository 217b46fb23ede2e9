import L from "leaflet";
import { markerSvg } from "../../../styles/map/markerArt";
import {
  layerOf,
  type MapMarker,
  MARKER_SIZES,
  type MarkerShape,
} from "../../../utils/airports/markers";
import { lonNear } from "../../../utils/geo/sphere";

type MarkerLayer = (markers: readonly MapMarker[]) => void;

interface Pin {
  marker: MapMarker;
  element: HTMLElement;
  point?: L.Point;
}

const blanks = new Map<MarkerShape, HTMLElement>();

/** One element with a background costs far less than inline SVG, when 500 come and go. Each shape's is made once. */
const blankFor = (shape: MarkerShape): HTMLElement => {
  let blank = blanks.get(shape);
  if (!blank) {
    const size = MARKER_SIZES[shape];
    blank = L.DomUtil.create(
      "div",
      "leaflet-marker-icon leaflet-zoom-animated outline-marker",
    );
    blank.dataset.shape = shape;
    blank.style.cssText = `width: ${size}px; height: ${size}px; margin: ${-size / 2}px; z-index: ${layerOf(shape)}`;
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

const looksTheSame = (a: MapMarker, b: MapMarker): boolean =>
  a.shape === b.shape &&
  a.text === b.text &&
  a.label?.x === b.label?.x &&
  a.label?.y === b.label?.y;

/**
 * Keeps elements on the map in step with a list, and touches only those that changed. Leaflet's own
 * markers each subscribe to the map, which is slow by the hundred. Taps pass through to the map.
 */
const createMarkerLayer = (map: L.Map): MarkerLayer => {
  let shown = new Map<string, Pin>();

  // The world repeats, and each marker goes on the copy that is nearest the centre.
  const position = (
    pins: Iterable<Pin>,
    centre = map.getCenter(),
    zoom = map.getZoom(),
  ): void => {
    const origin = map
      .project(centre, zoom)
      .subtract(map.containerPointToLayerPoint(map.getSize().divideBy(2)));
    for (const pin of pins) {
      const point = map
        .project([pin.marker.lat, lonNear(pin.marker.lon, centre.lng)], zoom)
        .subtract(origin)
        .round();
      if (!pin.point?.equals(point)) L.DomUtil.setPosition(pin.element, point);
      pin.point = point;
    }
  };

  map.on("zoom viewreset moveend", () => position(shown.values()));
  map.on("zoomanim", ({ center, zoom }) =>
    position(shown.values(), center, zoom),
  );

  return (markers) => {
    const before = shown;
    const added: HTMLElement[] = [];
    shown = new Map();
    for (const marker of markers) {
      let pin = before.get(marker.key);
      if (pin && looksTheSame(pin.marker, marker)) {
        before.delete(marker.key);
        pin.marker = marker;
      } else {
        pin = { marker, element: elementFor(marker) };
        added.push(pin.element);
      }
      shown.set(marker.key, pin);
    }
    position(shown.values());
    for (const { element } of before.values()) element.remove();
    map.getPanes().markerPane.append(...added);
  };
};

export { createMarkerLayer };
