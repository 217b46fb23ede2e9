import { createQueue } from "../async/queue";
import { MIGRATIONS } from "./migrations";
import type { Sql } from "./sql";

type Access = <Result>(work: (sql: Sql) => Promise<Result>) => Promise<Result>;

/** One connection behind one queue, so no query can land inside another's transaction. */
interface UserDatabase {
  read: Access;
  /** All or nothing. */
  write: Access;
}

const inTransaction = async <Result>(
  sql: Sql,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> => {
  await sql.execAsync("BEGIN IMMEDIATE");
  try {
    const result = await work(sql);
    await sql.execAsync("COMMIT");
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and the first error is the one to report.
    await sql.execAsync("ROLLBACK").catch(() => undefined);
    throw error;
  }
};

/** Brings a connection's schema up to date. A database from a newer release is left untouched. */
const prepareUserDatabase = async (
  sql: Sql,
  migrations: readonly string[] = MIGRATIONS,
): Promise<UserDatabase> => {
  const [{ user_version: version }] = await sql.getAllAsync<{
    user_version: number;
  }>("PRAGMA user_version", []);
  if (version > migrations.length) {
    throw new Error(
      "It was saved by a newer version of this app. Update the app to open it.",
    );
  }
  for (let next = version; next < migrations.length; next++) {
    await inTransaction(sql, () =>
      sql.execAsync(`${migrations[next]}; PRAGMA user_version = ${next + 1}`),
    );
  }
  await sql.execAsync("PRAGMA foreign_keys = ON");

  const enqueue = createQueue();
  return {
    read: (work) => enqueue(() => work(sql)),
    write: (work) => enqueue(() => inTransaction(sql, work)),
  };
};

export { prepareUserDatabase };
export type { UserDatabase };
