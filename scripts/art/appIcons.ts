import { AIRCRAFT } from "../../styles/map/markerArt";
import palettes from "../../styles/palette.json";
import type { Picture } from "./picture";

const { blue, onBlue } = palettes.light;

// An aircraft on a key cap, on a 100-unit square.
const KEY_CAP = `<g fill="${onBlue}"><path d="${AIRCRAFT}"/><path fill-rule="evenodd" d="M31 17h38a14 14 0 0 1 14 14v38a14 14 0 0 1-14 14H31a14 14 0 0 1-14-14V31a14 14 0 0 1 14-14zM31 21a10 10 0 0 0-10 10v31a10 10 0 0 0 10 10h38a10 10 0 0 0 10-10V31a10 10 0 0 0-10-10z"/></g>`;

const square = (file: string, pixels: number, content: string): Picture => ({
  file: `assets/icons/${file}.png`,
  pixels,
  svg: `<svg viewBox="0 0 100 100">${content}</svg>`,
});
const onBlueTile = (radius: number): string =>
  `<rect width="100" height="100" rx="${radius}" fill="${blue}"/>${KEY_CAP}`;

const APP_ICONS: Picture[] = [
  square("icon", 1024, onBlueTile(0)),
  // Android may crop all but the middle two thirds.
  square(
    "adaptive",
    1024,
    `<g transform="translate(15 15) scale(0.7)">${KEY_CAP}</g>`,
  ),
  square("splash", 512, onBlueTile(22)),
  square("favicon", 96, onBlueTile(22)),
];

export { APP_ICONS };
