import { markerSvg } from "../../styles/map/markerArt";
import { badgeText } from "../../utils/airports/badges";
import { MARKER_SIZES, type MarkerShape } from "../../utils/airports/markers";
import type { Picture } from "./picture";

const DENSITY = 3;
const FOLDER = "assets/markers";

const badges = new Set(
  Array.from({ length: 10000 }, (_, count) => badgeText(count + 2)),
);
const shapes = (Object.keys(MARKER_SIZES) as MarkerShape[]).filter(
  (shape) => shape !== "cluster",
);

const bitmaps = [
  ...shapes.map((shape) => ({ key: shape, name: shape, shape, count: "" })),
  ...[...badges].map((count) => ({
    key: count,
    name: `count${count.replace("+", "plus")}`,
    shape: "cluster" as const,
    count,
  })),
];

const MARKER_BITMAPS: Picture[] = bitmaps.map(({ name, shape, count }) => ({
  file: `${FOLDER}/${name}@${DENSITY}x.png`,
  pixels: MARKER_SIZES[shape] * DENSITY,
  svg: markerSvg(shape, count),
}));

/** Metro bundles only the images that the source names one by one. */
const MARKER_INDEX = {
  file: `${FOLDER}/index.js`,
  source: [
    "// Written by `npm run build:art`. A shape's name or a badge's text gives its bitmap.",
    "/** @type {Record<string, number>} */",
    "export const BITMAPS = {",
    ...bitmaps.map(({ key, name }) => `  "${key}": require("./${name}.png"),`),
    "};\n",
  ].join("\n"),
};

export { MARKER_BITMAPS, MARKER_INDEX };
