import { MARKER_SIZES, type MarkerShape } from "../../utils/airports/markers";
import palettes from "../palette.json";

// One set of colours for both themes and for satellite imagery. Flight plans are magenta, as in a cockpit.
const { blue, onBlue: white, onBlueTint: navy } = palettes.light;
const { route, water, chosen, position } = palettes.map;

/** An aircraft from above, on a 100-unit square. The app's icon uses it too. */
const AIRCRAFT =
  "M50 26c2 0 3 3 3 6v9l16 10v4l-16-5v8l5 4v3l-8-2-8 2v-3l5-4v-8l-16 5v-4l16-10v-9c0-3 1-6 3-6z";

const disc = (radius: number, fill: string, ring: number): string =>
  `<circle r="${radius}" fill="${fill}" stroke="${white}" stroke-width="${ring}"/>`;
const outlined = (path: string, fill: string): string =>
  `<path d="${path}" fill="${fill}" stroke="${white}" stroke-width="1.5" stroke-linejoin="round"/>`;

const SHAPES: Record<MarkerShape, string> = {
  dot: disc(3.3, blue, 1.2),
  seaplane: outlined("M0-7 7 0 0 7-7 0z", water),
  small: `${disc(6, blue, 1.5)}<circle r="2.2" fill="${white}"/>`,
  medium:
    disc(8.5, blue, 1.5) +
    `<path d="M-3.5 3.5 3.5-3.5" stroke="${white}" stroke-width="2.6"/>`,
  large: `<rect x="-11.5" y="-11.5" width="23" height="23" rx="6" fill="${navy}" stroke="${white}" stroke-width="2"/><path d="${AIRCRAFT}" fill="${white}" transform="scale(0.45) translate(-50 -45)"/>`,
  cluster: `<circle r="22" fill="${blue}" opacity="0.25"/>${disc(18, blue, 1.5)}`,
  waypoint: outlined("M0-7 7 6H-7z", route),
  chosen: `<circle r="17" fill="none" stroke="${white}" stroke-width="6"/><circle r="17" fill="none" stroke="${chosen}" stroke-width="3.5"/>`,
  position: `<circle r="11" fill="${position}" opacity="0.3"/>${disc(6.5, position, 2.5)}`,
};

const ROUTE_STYLE = { color: route, width: 3 };

/** A marker as SVG. The outline map shows it as it is, and Google's bitmaps are drawn from it. */
const markerSvg = (shape: MarkerShape, count = ""): string => {
  const size = MARKER_SIZES[shape];
  const text = count
    ? `<text y="4.5" text-anchor="middle" font-family="Roboto_700Bold,Roboto,system-ui,sans-serif" font-weight="700" style="font-synthesis:none" font-size="${count.length > 3 ? 12 : 13.5}" fill="${white}">${count}</text>`
    : "";
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">${SHAPES[shape]}${text}</svg>`;
};

export { AIRCRAFT, markerSvg, ROUTE_STYLE };
