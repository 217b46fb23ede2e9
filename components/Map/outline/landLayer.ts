import L from "leaflet";
import {
  latAt,
  lonAt,
  worldSize,
  worldX,
  worldY,
} from "../../../utils/geo/mercator";
import { landAt, type Ring } from "./landShapes";

interface LandColours {
  sea: string;
  land: string;
  coast: string;
}

/** A tile's top left corner and side in Mercator fractions, and the points per fraction. */
interface Frame {
  left: number;
  top: number;
  side: number;
  scale: number;
}

const TILE = 256;
const DRAWN = TILE + 1;
const GRID_STEPS_DEG = [
  30, 10, 5, 2, 1, 0.5, 0.25, 0.1, 0.05, 0.02, 0.01, 0.005,
];
const GRID_SPACING = 110;

/** Traces a ring, leaving out the points that cannot change what the tile shows. */
const trace = (
  path: Path2D,
  { points }: Ring,
  shift: number,
  { left, top, scale }: Frame,
): void => {
  const sidesOf = (x: number, y: number): number =>
    Number(x < -2) |
    (Number(x > DRAWN + 2) << 1) |
    (Number(y < -2) << 2) |
    (Number(y > DRAWN + 2) << 3);
  let [lastX, lastY, lastSides, skipped] = [0, 0, -1, false];
  for (let at = 0; at < points.length; at += 2) {
    const x = (points[at] + shift - left) * scale;
    const y = (points[at + 1] - top) * scale;
    const sides = sidesOf(x, y);
    const staysOutside = sides !== 0 && sides === lastSides;
    if (!staysOutside) {
      if (skipped) path.lineTo(lastX, lastY);
      if (at === 0) path.moveTo(x, y);
      else path.lineTo(x, y);
    }
    lastX = x;
    lastY = y;
    lastSides = sides;
    skipped = staysOutside;
  }
  path.closePath();
};

const drawLand = (
  context: CanvasRenderingContext2D,
  rings: readonly Ring[],
  frame: Frame,
  colours: LandColours,
): void => {
  const { left, top, side } = frame;
  const path = new Path2D();
  for (const ring of rings) {
    if (ring.bottom < top || ring.top > top + side) continue;
    for (const shift of [-1, 0, 1])
      if (ring.right + shift >= left && ring.left + shift <= left + side)
        trace(path, ring, shift, frame);
  }
  context.fillStyle = colours.land;
  context.fill(path);
  context.lineWidth = 0.7;
  context.stroke(path);
};

/** Faint lines of latitude and longitude, so that a pan shows far from any coast or border. */
const drawGrid = (
  context: CanvasRenderingContext2D,
  { left, top, side, scale }: Frame,
): void => {
  const step =
    GRID_STEPS_DEG.findLast(
      (degrees) => (degrees / 360) * scale >= GRID_SPACING,
    ) ?? GRID_STEPS_DEG[0];
  const path = new Path2D();
  for (
    let line = Math.ceil(lonAt(left) / step);
    line * step <= lonAt(left + side);
    line++
  ) {
    path.rect((worldX(line * step) - left) * scale, -DRAWN, 0, 3 * DRAWN);
  }
  for (
    let line = Math.ceil(latAt(top + side) / step);
    line * step <= latAt(top);
    line++
  ) {
    path.rect(-DRAWN, (worldY(line * step) - top) * scale, 3 * DRAWN, 0);
  }
  context.globalAlpha = 0.3;
  context.lineWidth = 0.6;
  context.stroke(path);
};

/** Land, borders and a grid, drawn as tiles. Leaflet repeats tiles east and west, so 180° has no break. */
const createLandLayer = (colours: LandColours): L.GridLayer => {
  class LandLayer extends L.GridLayer {
    createTile({ x, y, z }: L.Coords, done: L.DoneCallback): HTMLElement {
      const tile = L.DomUtil.create("div", "outline-tile");
      const canvas = L.DomUtil.create("canvas", "", tile);
      const density = Math.min(2, window.devicePixelRatio);
      canvas.width = canvas.height = Math.round(DRAWN * density);
      const scale = worldSize(z);
      const frame = {
        left: (x * TILE) / scale,
        top: (y * TILE) / scale,
        side: DRAWN / scale,
        scale,
      };

      landAt(z).then((rings) => {
        const context = canvas.getContext("2d");
        if (context) {
          context.scale(density, density);
          context.fillStyle = colours.sea;
          context.fillRect(0, 0, DRAWN, DRAWN);
          context.strokeStyle = colours.coast;
          context.lineJoin = "round";
          drawLand(context, rings, frame, colours);
          drawGrid(context, frame);
        }
        done(undefined, tile);
      }, done);
      return tile;
    }
  }
  return new LandLayer({ updateWhenIdle: false, updateWhenZooming: false });
};

export { createLandLayer };
export type { LandColours };
