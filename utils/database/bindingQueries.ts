import type { StoredBinding } from "../bindings/binding";
import type { UserDatabase } from "./userDatabase";

type BindingRow = Omit<StoredBinding, "builtIn" | "deleted"> &
  Record<"builtIn" | "deleted", number>;

const readStoredBindings = async (
  database: UserDatabase,
): Promise<StoredBinding[]> => {
  const rows = await database.read((sql) =>
    sql.getAllAsync<BindingRow>(
      `SELECT id, sim, category, action, keys, built_in AS builtIn, deleted, updated_at AS updatedAt
       FROM bindings ORDER BY rowid`,
      [],
    ),
  );
  return rows.map((row) => ({
    ...row,
    builtIn: row.builtIn === 1,
    deleted: row.deleted === 1,
  }));
};

const storeBinding = (
  database: UserDatabase,
  binding: StoredBinding,
): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync(
      `INSERT INTO bindings VALUES (?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8)
       ON CONFLICT (id) DO UPDATE SET sim = ?2, category = ?3, action = ?4, keys = ?5, deleted = ?7, updated_at = ?8`,
      [
        binding.id,
        binding.sim,
        binding.category,
        binding.action,
        binding.keys,
        Number(binding.builtIn),
        Number(binding.deleted),
        binding.updatedAt,
      ],
    ),
  );

/** Removes a user's binding, or their change to a built-in one. */
const forgetBinding = (database: UserDatabase, id: string): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("DELETE FROM bindings WHERE id = ?", [id]),
  );

const forgetBuiltInChanges = (database: UserDatabase): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("DELETE FROM bindings WHERE built_in", []),
  );

export {
  forgetBinding,
  forgetBuiltInChanges,
  readStoredBindings,
  storeBinding,
};
