import {
  readAirportsByCode,
  readAirportsByWords,
} from "../database/airportQueries";
import type { Sql } from "../database/sql";
import type { Airport } from "./airport";
import { searchWords, shortForm } from "./searchWords";

const FIND_LIMIT = 50;
const LONGEST_SEARCH = 120;

/** Airports by code, name or city: an exact code first, then larger airports. */
const findAirports = async (sql: Sql, text: string): Promise<Airport[]> => {
  const words = text.length > LONGEST_SEARCH ? [] : searchWords(text);
  if (words.length === 0) return [];
  const byCode = await readAirportsByCode(sql, words.join(""));
  const byWords = await readAirportsByWords(
    sql,
    [...new Set(words)].map((word) => ({ word, shortForm: shortForm(word) })),
    FIND_LIMIT,
  );
  return [
    ...byCode,
    ...byWords.filter(({ id }) => !byCode.some((exact) => exact.id === id)),
  ].slice(0, FIND_LIMIT);
};

export { FIND_LIMIT, findAirports };
