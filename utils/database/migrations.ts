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

  -- The user's checklists. Built-in ones ship with the app, and are never stored.
  CREATE TABLE checklists (id TEXT PRIMARY KEY, aircraft TEXT NOT NULL, aircraft_type TEXT NOT NULL, source_id TEXT);
  CREATE TABLE checklist_phases (
    checklist_id TEXT NOT NULL REFERENCES checklists ON DELETE CASCADE,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    title TEXT NOT NULL,
    PRIMARY KEY (checklist_id, id)
  );
  CREATE TABLE checklist_items (
    checklist_id TEXT NOT NULL,
    phase_id TEXT NOT NULL,
    id TEXT NOT NULL,
    position INTEGER NOT NULL,
    challenge TEXT NOT NULL,
    response TEXT NOT NULL,
    PRIMARY KEY (checklist_id, phase_id, id),
    FOREIGN KEY (checklist_id, phase_id) REFERENCES checklist_phases ON DELETE CASCADE
  );
  -- These two cover built-in checklists as well, so they have no foreign key.
  CREATE TABLE checklist_ticks (checklist_id TEXT NOT NULL, item_id TEXT NOT NULL, PRIMARY KEY (checklist_id, item_id));
  CREATE TABLE checklist_visits (checklist_id TEXT PRIMARY KEY, opened_at INTEGER NOT NULL);

  -- Each station's last record, as JSON with the service's field names.
  CREATE TABLE metars (icao TEXT PRIMARY KEY, record TEXT NOT NULL, fetched_at INTEGER NOT NULL);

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
    ident TEXT,
    type TEXT,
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
