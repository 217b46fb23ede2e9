import { type MetarRecord, readRecords } from "../weather/record";
import type { UserDatabase } from "./userDatabase";

const readCachedMetar = async (
  database: UserDatabase,
  icao: string,
): Promise<{ record: MetarRecord; fetchedAt: number } | null> => {
  const [row] = await database.read((sql) =>
    sql.getAllAsync<{ record: string; fetchedAt: number }>(
      "SELECT record, fetched_at AS fetchedAt FROM metars WHERE icao = ?",
      [icao],
    ),
  );
  const record = row && readRecords(`[${row.record}]`)?.[0];
  return record ? { record, fetchedAt: row.fetchedAt } : null;
};

const storeMetar = (
  database: UserDatabase,
  record: MetarRecord,
  fetchedAt: number,
): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("INSERT OR REPLACE INTO metars VALUES (?, ?, ?)", [
      record.icaoId,
      JSON.stringify(record),
      fetchedAt,
    ]),
  );

export { readCachedMetar, storeMetar };
