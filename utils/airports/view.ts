import {
  type CellCount,
  countCells,
  countPoints,
  type MapPoint,
  readPoints,
} from "../database/mapQueries";
import type { Sql } from "../database/sql";
import { type Box, lonSpan } from "../geo/box";
import { clamp, latAt, lonAt } from "../geo/mercator";
import type { LatLon } from "../geo/sphere";
import type { Size } from "../geo/viewport";
import { type Cell, cellCount, FINEST_LEVEL, rangesOver } from "./cells";

interface Cluster extends LatLon {
  count: number;
  cell: Cell;
}

interface AirportView {
  airports: MapPoint[];
  clusters: Cluster[];
}

const MARKER_LIMIT = 500;
const BUBBLE_SIZE = 44;
const SMALLEST_CELL = 64;
const BUBBLE_INSET = BUBBLE_SIZE / 2 + 2;
const STEPS_PER_ZOOM = 8;

/** The world's width in points, in steps, so that the jitter in a map's reports changes nothing. */
const steadyWorldSize = (box: Box, { width }: Size): number =>
  2 **
  (Math.round(STEPS_PER_ZOOM * Math.log2((width * 360) / lonSpan(box))) /
    STEPS_PER_ZOOM);

/** The finest level whose cells hold a bubble, and of which no pan can show more than the limit. */
const levelFor = (box: Box, size: Size, worldSize: number): number => {
  const tooMany = (level: number): boolean => {
    const cell = worldSize / 2 ** level;
    return (
      (size.width / cell + 2) * (size.height / cell + 2) > MARKER_LIMIT ||
      cellCount(rangesOver(box, level)) > MARKER_LIMIT
    );
  };
  let level = clamp(
    Math.floor(Math.log2(worldSize / SMALLEST_CELL)),
    0,
    FINEST_LEVEL,
  );
  while (level > 0 && tooMany(level)) level--;
  return level;
};

/** A bubble sits at its airports' centre, moved just enough to stay inside its cell, so bubbles cannot overlap. */
const toCluster = (
  { x, y, count, centreX, centreY }: CellCount,
  level: number,
  worldSize: number,
): Cluster => {
  const across = 2 ** level;
  const inset = Math.min(0.5 / across, BUBBLE_INSET / worldSize);
  const inside = (centre: number, index: number): number =>
    clamp(
      centre / 2 ** FINEST_LEVEL,
      index / across + inset,
      (index + 1) / across - inset,
    );
  return {
    lat: latAt(inside(centreY, y)),
    lon: lonAt(inside(centreX, x)),
    count,
    cell: { level, x, y },
  };
};

/** What the map shows in a box: its airports, or counts by cell when there are more than the limit. */
const airportsInView = async (
  sql: Sql,
  box: Box,
  size: Size,
): Promise<AirportView> => {
  if ((await countPoints(sql, box, MARKER_LIMIT + 1)) <= MARKER_LIMIT)
    return { airports: await readPoints(sql, box), clusters: [] };

  const worldSize = steadyWorldSize(box, size);
  const level = levelFor(box, size, worldSize);
  const view: AirportView = { airports: [], clusters: [] };
  for (const range of rangesOver(box, level)) {
    for (const cell of await countCells(sql, range)) {
      if (cell.only) view.airports.push(cell.only);
      else view.clusters.push(toCluster(cell, level, worldSize));
    }
  }
  return view;
};

export { airportsInView, BUBBLE_SIZE };
export type { AirportView };
