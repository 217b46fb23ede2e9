import { AIRPORT_TYPES, type AirportType } from "../airports/airport";
import {
  boxOver,
  type Cell,
  type CellRange,
  DEEPEST_STORED_LEVEL,
  FINEST_LEVEL,
} from "../airports/cells";
import { type Box, lonRanges } from "../geo/box";
import type { LatLon, Vector } from "../geo/sphere";
import { readTuples, type Sql, type SqlValue } from "./sql";

/** As much of an airport as a marker needs. */
interface MapPoint extends LatLon {
  id: number;
  icao: string;
  type: AirportType;
}

interface CellCount {
  x: number;
  y: number;
  count: number;
  /** The mean of its airports' finest cells. */
  centreX: number;
  centreY: number;
  /** Its airport, when it has just one. */
  only: MapPoint | null;
}

interface Clause {
  text: string;
  params: SqlValue[];
}

type PointTuple = [
  id: number,
  icao: string,
  type: number,
  lat: number,
  lon: number,
];

/** Unit vectors are stored as whole numbers, good to about a centimetre on the ground. */
const VECTOR_SCALE = 1e9;
const POINT_COLUMNS = "a.id, a.icao, a.type, a.lat, a.lon";

const latitudeBand = (lat: number): number => Math.floor(lat);
const toPoint = ([id, icao, type, lat, lon]: PointTuple): MapPoint => ({
  id,
  icao,
  type: AIRPORT_TYPES[type],
  lat,
  lon,
});

/** The rows of `points` in a box. Its key is (degree of latitude, longitude), so each degree is one seek. */
const pointsIn = (box: Box): Clause => {
  const bands: number[] = [];
  for (let band = latitudeBand(box.south); band <= box.north; band++)
    bands.push(band);
  const ranges = lonRanges(box);
  const select =
    "SELECT * FROM points WHERE band IN (SELECT value FROM json_each(?)) AND lon BETWEEN ? AND ? AND lat BETWEEN ? AND ?";
  return {
    text: `(${ranges.map(() => select).join(" UNION ALL ")})`,
    params: ranges.flatMap((range) => [
      JSON.stringify(bands),
      ...range,
      box.south,
      box.north,
    ]),
  };
};

const pointsInCells = (range: CellRange): Clause => {
  const { text, params } = pointsIn(boxOver(range));
  const shift = FINEST_LEVEL - range.level;
  return {
    text: `(SELECT * FROM ${text} WHERE cell_x >> ${shift} BETWEEN ? AND ? AND cell_y >> ${shift} BETWEEN ? AND ?)`,
    params: [...params, range.left, range.right, range.top, range.bottom],
  };
};

/** Counts points by cell. The build stores its result for the upper levels. */
const groupedByCell = (points: string, level: number): string =>
  `SELECT cell_y >> ${FINEST_LEVEL - level} AS y, cell_x >> ${FINEST_LEVEL - level} AS x, count(*) AS count,
          sum(cell_x) / count(*) AS centre_x, sum(cell_y) / count(*) AS centre_y, iif(count(*) = 1, min(airport_id), NULL) AS only_id
   FROM ${points} GROUP BY 1, 2`;

/** How many map airports a box holds, counting no further than `most`. */
const countPoints = async (
  sql: Sql,
  box: Box,
  most: number,
): Promise<number> => {
  const { text, params } = pointsIn(box);
  const [{ count }] = await sql.getAllAsync<{ count: number }>(
    `SELECT count(*) AS count FROM (SELECT 1 FROM ${text} LIMIT ?)`,
    [...params, most],
  );
  return count;
};

const readPoints = async (sql: Sql, box: Box): Promise<MapPoint[]> => {
  const { text, params } = pointsIn(box);
  return (
    await readTuples<PointTuple>(
      sql,
      POINT_COLUMNS,
      `${text} CROSS JOIN airports a ON a.id = airport_id`,
      params,
    )
  ).map(toPoint);
};

const cellsIn = (range: CellRange): Clause => {
  const { level, top, bottom, left, right } = range;
  if (level > DEEPEST_STORED_LEVEL) {
    const { text, params } = pointsInCells(range);
    return { text: groupedByCell(text, level), params };
  }
  return {
    text: "SELECT * FROM cells WHERE level = ? AND y BETWEEN ? AND ? AND x BETWEEN ? AND ?",
    params: [level, top, bottom, left, right],
  };
};

const countCells = async (sql: Sql, range: CellRange): Promise<CellCount[]> => {
  const { text, params } = cellsIn(range);
  const rows = await readTuples<
    [number, number, number, number, number, PointTuple | null]
  >(
    sql,
    `x, y, count, centre_x, centre_y, (SELECT json_array(${POINT_COLUMNS}) FROM airports a WHERE a.id = only_id)`,
    `(${text})`,
    params,
  );
  return rows.map(([x, y, count, centreX, centreY, only]) => ({
    x,
    y,
    count,
    centreX,
    centreY,
    only: only && toPoint(only),
  }));
};

/** The south-west and north-east corners of a cell's airports. */
const readCellExtent = async (
  sql: Sql,
  { level, x, y }: Cell,
): Promise<LatLon[]> => {
  const { text, params } = pointsInCells({
    level,
    left: x,
    right: x,
    top: y,
    bottom: y,
  });
  const [box] = await sql.getAllAsync<Box>(
    `SELECT min(lat) AS south, min(lon) AS west, max(lat) AS north, max(lon) AS east FROM ${text}`,
    params,
  );
  return [
    { lat: box.south, lon: box.west },
    { lat: box.north, lon: box.east },
  ];
};

/** The ids of a box's airports that lie within a chord of a point on the unit sphere, nearest first. */
const nearestPoints = async (
  sql: Sql,
  box: Box,
  origin: Vector,
  chord: number,
  most: number,
): Promise<number[]> => {
  const { text, params } = pointsIn(box);
  const [x, y, z] = origin.map((part) => part * VECTOR_SCALE);
  const rows = await readTuples<[number]>(
    sql,
    "airport_id",
    `(SELECT airport_id, (x - ?) * (x - ?) + (y - ?) * (y - ?) + (z - ?) * (z - ?) AS gap FROM ${text} WHERE gap <= ? ORDER BY gap LIMIT ?)`,
    [x, x, y, y, z, z, ...params, (chord * VECTOR_SCALE) ** 2, most],
  );
  return rows.map(([id]) => id);
};

export {
  countCells,
  countPoints,
  groupedByCell,
  latitudeBand,
  nearestPoints,
  readCellExtent,
  readPoints,
  VECTOR_SCALE,
};
export type { CellCount, MapPoint };
