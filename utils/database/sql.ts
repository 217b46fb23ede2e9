type SqlValue = string | number | null;

/** The part of expo-sqlite that queries use, so that they also run under Node. */
interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

export type { Sql, SqlValue };
