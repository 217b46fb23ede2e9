import {
  type Airport,
  AIRPORT_TYPES,
  type AirportWithRunways,
  type Runway,
  type RunwayEnds,
} from "../airports/airport";
import type { Sql, SqlValue } from "./sql";

type AirportRow = Omit<Airport, "type"> & { type: number };
type RunwayRow = Omit<
  Runway,
  "icao" | "lighted" | "headingFromNumber" | "ends"
> & { lighted: number; headingFromNumber: number; ends: string | null };

interface SearchTerm {
  word: string;
  shortForm?: string;
}

const readAirports = async (
  sql: Sql,
  rest: string,
  params: SqlValue[],
): Promise<Airport[]> => {
  const rows = await sql.getAllAsync<AirportRow>(
    `SELECT a.id, icao, iata, a.name, city, (SELECT name FROM countries WHERE code = a.country) AS country, lat, lon,
            elevation_ft AS elevationFt, a.type, longest_runway_ft AS longestRunwayFt
     FROM airports a ${rest}`,
    params,
  );
  return rows.map((row) => ({ ...row, type: AIRPORT_TYPES[row.type] }));
};

const readAllAirports = (sql: Sql): Promise<Airport[]> =>
  readAirports(sql, "ORDER BY a.id", []);

const readAirportsById = (
  sql: Sql,
  ids: readonly number[],
): Promise<Airport[]> =>
  readAirports(sql, "WHERE a.id IN (SELECT value FROM json_each(?))", [
    JSON.stringify(ids),
  ]);

/** The airports that have or had this code, given in lower case without punctuation. Current codes come first. */
const readAirportsByCode = (sql: Sql, code: string): Promise<Airport[]> =>
  readAirports(
    sql,
    "JOIN codes ON airport_id = a.id WHERE codes.code = ? ORDER BY priority, a.id",
    [code],
  );

/** The airports with a word that starts with each term. Among those of one type, whole words win. */
const readAirportsByWords = (
  sql: Sql,
  terms: readonly SearchTerm[],
  most: number,
): Promise<Airport[]> => {
  const forms = (end: string): string[] =>
    terms.flatMap(({ word, shortForm }) =>
      shortForm
        ? [`* ${word}${end}*`, `* ${shortForm} *`]
        : [`* ${word}${end}*`],
    );
  const matches = terms
    .map(({ shortForm }) =>
      shortForm ? "(words GLOB ? OR words GLOB ?)" : "words GLOB ?",
    )
    .join(" AND ");
  return readAirports(
    sql,
    `JOIN (SELECT airport_id, type AS size, ${matches} AS whole FROM search WHERE ${matches} ORDER BY size, whole DESC, airport_id LIMIT ?)
     ON airport_id = a.id ORDER BY size, whole DESC, a.id`,
    [...forms(" "), ...forms(""), most],
  );
};

const readAirport = async (
  sql: Sql,
  icao: string,
): Promise<AirportWithRunways | null> => {
  const [airport] = await readAirports(sql, "WHERE icao = ?", [
    icao.toUpperCase(),
  ]);
  if (!airport) return null;
  const rows = await sql.getAllAsync<RunwayRow>(
    `SELECT id, le_ident AS leIdent, he_ident AS heIdent, length_ft AS lengthFt, width_ft AS widthFt, surface, lighted,
            heading_deg AS leHeadingDeg, heading_from_number AS headingFromNumber, ends
     FROM runways WHERE airport_id = ? ORDER BY length_ft DESC, le_ident`,
    [airport.id],
  );
  const runways = rows.map((row) => ({
    ...row,
    icao: airport.icao,
    lighted: row.lighted === 1,
    headingFromNumber: row.headingFromNumber === 1,
    ends: row.ends === null ? null : (JSON.parse(row.ends) as RunwayEnds),
  }));
  return { ...airport, runways };
};

export {
  readAirport,
  readAirportsByCode,
  readAirportsById,
  readAirportsByWords,
  readAllAirports,
};
