import { type Box, lonRanges } from "../geo/box";
import { latAt, lonAt, worldX, worldY } from "../geo/mercator";
import type { LatLon } from "../geo/sphere";

/** At level n the Mercator world is 2^n cells across. Cells are fixed to the world, so panning never regroups them. */
interface Cell {
  level: number;
  x: number;
  y: number;
}

/** A block of cells, with both ends included. */
interface CellRange {
  level: number;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Each airport is stored with its cell at this level, about 2 m across. */
const FINEST_LEVEL = 24;
/** Counts are stored down to this level. Deeper views hold few enough airports to count when asked. */
const DEEPEST_STORED_LEVEL = 10;

const cellIndex = (fraction: number, level: number): number =>
  Math.min(2 ** level - 1, Math.floor(fraction * 2 ** level));

const cellOf = ({ lat, lon }: LatLon, level: number): Cell => ({
  level,
  x: cellIndex(worldX(lon), level),
  y: cellIndex(worldY(lat), level),
});

/** The cells that a box touches, each of them once. */
const rangesOver = (box: Box, level: number): CellRange[] => {
  const [top, bottom] = [
    cellIndex(worldY(box.north), level),
    cellIndex(worldY(box.south), level),
  ];
  const ranges = lonRanges(box).map(([west, east]) => ({
    level,
    top,
    bottom,
    left: cellIndex(worldX(west), level),
    right: cellIndex(worldX(east), level),
  }));
  const meetRoundTheBack =
    ranges.length === 2 && ranges[1].right >= ranges[0].left;
  return meetRoundTheBack ? [{ ...ranges[0], left: 0 }] : ranges;
};

const cellCount = (ranges: readonly CellRange[]): number =>
  ranges.reduce(
    (sum, { left, right, top, bottom }) =>
      sum + (right - left + 1) * (bottom - top + 1),
    0,
  );

const ROUNDING_SLACK = 1e-9;

/** A box that surely holds a block of cells. The first and last rows reach the poles. */
const boxOver = ({ level, left, right, top, bottom }: CellRange): Box => {
  const across = 2 ** level;
  return {
    west: lonAt(left / across) - ROUNDING_SLACK,
    east: lonAt((right + 1) / across) + ROUNDING_SLACK,
    north: top === 0 ? 90 : latAt(top / across) + ROUNDING_SLACK,
    south:
      bottom === across - 1
        ? -90
        : latAt((bottom + 1) / across) - ROUNDING_SLACK,
  };
};

export {
  boxOver,
  cellCount,
  cellOf,
  DEEPEST_STORED_LEVEL,
  FINEST_LEVEL,
  rangesOver,
};
export type { Cell, CellRange };
