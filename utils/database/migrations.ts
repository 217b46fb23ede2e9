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

  -- The copies of the bundled airport database that may be on disk.
  CREATE TABLE airport_files (name TEXT PRIMARY KEY);

  CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    title TEXT NOT NULL,
    file_name TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    imported_at INTEGER NOT NULL,
    last_page INTEGER NOT NULL
  );
  CREATE TABLE flight_plans (
    document_id TEXT PRIMARY KEY REFERENCES documents ON DELETE CASCADE,
    format TEXT NOT NULL,
    departure TEXT,
    destination TEXT,
    total_nm REAL NOT NULL
  );
  CREATE TABLE waypoints (
    plan_id TEXT NOT NULL REFERENCES flight_plans ON DELETE CASCADE,
    position INTEGER NOT NULL,
    ident TEXT NOT NULL,
    type TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    altitude_ft INTEGER,
    PRIMARY KEY (plan_id, position)
  ) WITHOUT ROWID;
  -- At most one row: the plan whose route is on the map.
  CREATE TABLE shown_plan (plan_id TEXT PRIMARY KEY REFERENCES flight_plans ON DELETE CASCADE);
  `,
];

export { MIGRATIONS };
