// Writes the read-only airport database. Only the build script and the benchmark run this.
import { type Airport, AIRPORT_TYPES, type Runway } from "../airports/airport";
import { cellOf, DEEPEST_STORED_LEVEL, FINEST_LEVEL } from "../airports/cells";
import { unitVector } from "../geo/sphere";
import { groupedByCell, latitudeBand, VECTOR_SCALE } from "./mapQueries";
import { insertTuples, type Sql } from "./sql";

/** An airport as the build prepares it. Its `country` is the ISO code. */
interface Site extends Omit<Airport, "id"> {
  runways: Omit<Runway, "icao">[];
  /** In search form. A lower priority is a more official code. */
  codes: { code: string; priority: number }[];
  words: string[];
}

const SCHEMA = `
  CREATE TABLE countries (code TEXT PRIMARY KEY, name TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE airports (
    id INTEGER PRIMARY KEY, icao TEXT NOT NULL UNIQUE, iata TEXT, name TEXT NOT NULL, city TEXT, country TEXT NOT NULL,
    lat REAL NOT NULL, lon REAL NOT NULL, elevation_ft INTEGER, type INTEGER NOT NULL, longest_runway_ft INTEGER
  );
  CREATE TABLE runways (
    airport_id INTEGER, id INTEGER, le_ident TEXT, he_ident TEXT, length_ft INTEGER, width_ft INTEGER, surface TEXT,
    lighted INTEGER NOT NULL, heading_deg REAL, heading_from_number INTEGER NOT NULL, ends TEXT,
    PRIMARY KEY (airport_id, id)
  ) WITHOUT ROWID;
  CREATE TABLE codes (code TEXT, airport_id INTEGER, priority INTEGER NOT NULL, PRIMARY KEY (code, airport_id)) WITHOUT ROWID;
  CREATE TABLE search (airport_id INTEGER PRIMARY KEY, type INTEGER NOT NULL, words TEXT NOT NULL);
  -- The map's airports, stored in the order of their latitude and longitude index.
  CREATE TABLE points (
    band INTEGER, lon REAL, airport_id INTEGER, lat REAL NOT NULL, cell_x INTEGER NOT NULL, cell_y INTEGER NOT NULL,
    x INTEGER NOT NULL, y INTEGER NOT NULL, z INTEGER NOT NULL,
    PRIMARY KEY (band, lon, airport_id)
  ) WITHOUT ROWID;
  CREATE TABLE cells (
    level INTEGER, y INTEGER, x INTEGER, count INTEGER NOT NULL, centre_x INTEGER NOT NULL, centre_y INTEGER NOT NULL, only_id INTEGER,
    PRIMARY KEY (level, y, x)
  ) WITHOUT ROWID;`;

/** Fills an empty database. The sites come largest first, which their ids then record. */
const writeAirports = async (
  sql: Sql,
  ordered: readonly Site[],
  countries: [string, string][],
): Promise<void> => {
  const sites = ordered.map((site, place) => ({
    ...site,
    id: place + 1,
    typeId: AIRPORT_TYPES.indexOf(site.type),
  }));
  await sql.execAsync(SCHEMA);
  await insertTuples(sql, "countries", countries);
  await insertTuples(
    sql,
    "airports",
    sites.map((site) => [
      site.id,
      site.icao,
      site.iata,
      site.name,
      site.city,
      site.country,
      site.lat,
      site.lon,
      site.elevationFt,
      site.typeId,
      site.longestRunwayFt,
    ]),
  );
  await insertTuples(
    sql,
    "runways",
    sites.flatMap((site) =>
      site.runways.map(
        ({
          id,
          leIdent,
          heIdent,
          lengthFt,
          widthFt,
          surface,
          lighted,
          leHeadingDeg,
          headingFromNumber,
          ends,
        }) => [
          ...[
            site.id,
            id,
            leIdent,
            heIdent,
            lengthFt,
            widthFt,
            surface,
            lighted,
          ],
          ...[leHeadingDeg, headingFromNumber, ends && JSON.stringify(ends)],
        ],
      ),
    ),
  );
  await insertTuples(
    sql,
    "codes",
    sites.flatMap(({ id, codes }) =>
      codes.map(({ code, priority }) => [code, id, priority]),
    ),
  );
  await insertTuples(
    sql,
    "search",
    sites.map(({ id, typeId, words }) => [id, typeId, ` ${words.join(" ")} `]),
  );
  await insertTuples(
    sql,
    "points",
    sites
      .filter(({ type }) => type !== "heliport")
      .map((site) => {
        const { x, y } = cellOf(site, FINEST_LEVEL);
        return [
          latitudeBand(site.lat),
          site.lon,
          site.id,
          site.lat,
          x,
          y,
          ...unitVector(site).map((part) => Math.round(part * VECTOR_SCALE)),
        ];
      }),
  );
  for (let level = 0; level <= DEEPEST_STORED_LEVEL; level++) {
    await sql.execAsync(
      `INSERT INTO cells SELECT ${level}, * FROM (${groupedByCell("points", level)})`,
    );
  }
  await sql.execAsync("VACUUM");
};

/** Adds one last page, whose final bytes are the hash. */
const sealAirports = async (sql: Sql, hash: string): Promise<void> => {
  await sql.execAsync("CREATE TABLE seal (hash TEXT)");
  await sql.runAsync("INSERT INTO seal VALUES (?)", [hash]);
};

export { sealAirports, writeAirports };
export type { Site };
