type SqlValue = string | number | null;

/** The part of expo-sqlite that queries use, so that they also run under Node. */
interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** Reads rows as arrays. They leave SQLite as one JSON value, which is several times faster than cell by cell. */
const readTuples = async <Tuple>(
  sql: Sql,
  columns: string,
  from: string,
  params: SqlValue[],
): Promise<Tuple[]> => {
  const [{ rows }] = await sql.getAllAsync<{ rows: string }>(
    `SELECT json_group_array(json_array(${columns})) AS rows FROM ${from}`,
    params,
  );
  return JSON.parse(rows) as Tuple[];
};

/** Inserts any number of rows with one statement. Each array holds a row's values in column order. */
const insertTuples = async (
  sql: Sql,
  table: string,
  rows: readonly (SqlValue | boolean)[][],
): Promise<void> => {
  if (rows.length === 0) return;
  const values = rows[0].map((_, column) => `value ->> ${column}`).join(", ");
  await sql.runAsync(
    `INSERT INTO ${table} SELECT ${values} FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
};

export { insertTuples, readTuples };
export type { Sql, SqlValue };
