/**
 * Entry n takes the user's database from user_version n to n + 1.
 * A released entry never changes: append a new one.
 */
const MIGRATIONS: readonly string[] = [
  `
  -- The user's own bindings, and the built-in ones that they changed or deleted.
  CREATE TABLE bindings (
    id TEXT PRIMARY KEY,
    sim TEXT NOT NULL,
    category TEXT NOT NULL,
    action TEXT NOT NULL,
    keys TEXT NOT NULL,
    built_in INTEGER NOT NULL,
    deleted INTEGER NOT NULL,
    updated_at INTEGER NOT NULL
  );
  `,
];

export { MIGRATIONS };
