import type {
  Checklist,
  ChecklistPhase,
  ChecklistSummary,
} from "../checklists/checklist";
import { insertTuples, readTuples, type Sql, type SqlValue } from "./sql";
import type { UserDatabase } from "./userDatabase";

const selectSummaries = async (
  sql: Sql,
  rest: string,
  params: SqlValue[],
): Promise<ChecklistSummary[]> => {
  const rows = await sql.getAllAsync<Omit<ChecklistSummary, "builtIn">>(
    `SELECT id, aircraft, aircraft_type AS aircraftType, source_id AS sourceId FROM checklists ${rest}`,
    params,
  );
  return rows.map((row) => ({ ...row, builtIn: false }));
};

const readUserChecklists = (
  database: UserDatabase,
): Promise<ChecklistSummary[]> =>
  database.read((sql) =>
    selectSummaries(sql, "ORDER BY aircraft COLLATE NOCASE", []),
  );

const readUserChecklist = (
  database: UserDatabase,
  id: string,
): Promise<Checklist | null> =>
  database.read(async (sql) => {
    const [summary] = await selectSummaries(sql, "WHERE id = ?", [id]);
    if (!summary) return null;
    const titles = await sql.getAllAsync<Omit<ChecklistPhase, "items">>(
      "SELECT id, title FROM checklist_phases WHERE checklist_id = ? ORDER BY position",
      [id],
    );
    const items = await readTuples<[string, number, string, string, string]>(
      sql,
      "phase_id, position, id, challenge, response",
      "checklist_items WHERE checklist_id = ?",
      [id],
    );
    const phases = new Map(
      titles.map((phase): [string, ChecklistPhase] => [
        phase.id,
        { ...phase, items: [] },
      ]),
    );
    for (const [phaseId, , itemId, challenge, response] of items.sort(
      (a, b) => a[1] - b[1],
    ))
      phases.get(phaseId)?.items.push({ id: itemId, challenge, response });
    return { ...summary, phases: [...phases.values()] };
  });

/** Writes a whole checklist. Its items keep the ticks that they have in the checklist `ticksFrom`. */
const storeChecklist = (
  database: UserDatabase,
  { id, aircraft, aircraftType, sourceId, phases }: Checklist,
  ticksFrom: string,
): Promise<void> =>
  database.write(async (sql) => {
    await sql.runAsync("DELETE FROM checklists WHERE id = ?", [id]);
    await sql.runAsync("INSERT INTO checklists VALUES (?, ?, ?, ?)", [
      id,
      aircraft,
      aircraftType,
      sourceId,
    ]);
    await insertTuples(
      sql,
      "checklist_phases",
      phases.map((phase, position) => [id, phase.id, position, phase.title]),
    );
    await insertTuples(
      sql,
      "checklist_items",
      phases.flatMap((phase) =>
        phase.items.map((item, position) => [
          id,
          phase.id,
          item.id,
          position,
          item.challenge,
          item.response,
        ]),
      ),
    );
    await sql.runAsync(
      "INSERT OR IGNORE INTO checklist_ticks SELECT ?, item_id FROM checklist_ticks WHERE checklist_id = ?",
      [id, ticksFrom],
    );
    await sql.runAsync(
      "DELETE FROM checklist_ticks WHERE checklist_id = ?1 AND item_id NOT IN (SELECT id FROM checklist_items WHERE checklist_id = ?1)",
      [id],
    );
  });

const deleteChecklist = (database: UserDatabase, id: string): Promise<void> =>
  database.write(async (sql) => {
    await sql.runAsync("DELETE FROM checklists WHERE id = ?", [id]);
    await sql.runAsync("DELETE FROM checklist_ticks WHERE checklist_id = ?", [
      id,
    ]);
    await sql.runAsync("DELETE FROM checklist_visits WHERE checklist_id = ?", [
      id,
    ]);
  });

const readTicks = async (
  database: UserDatabase,
  id: string,
): Promise<Set<string>> =>
  new Set(
    (
      await database.read((sql) =>
        readTuples<[string]>(
          sql,
          "item_id",
          "checklist_ticks WHERE checklist_id = ?",
          [id],
        ),
      )
    ).flat(),
  );

const storeTick = (
  database: UserDatabase,
  id: string,
  itemId: string,
  checked: boolean,
): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync(
      checked
        ? "INSERT OR IGNORE INTO checklist_ticks VALUES (?, ?)"
        : "DELETE FROM checklist_ticks WHERE checklist_id = ? AND item_id = ?",
      [id, itemId],
    ),
  );

const clearTicks = (database: UserDatabase, id: string): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("DELETE FROM checklist_ticks WHERE checklist_id = ?", [id]),
  );

const recordVisit = (database: UserDatabase, id: string): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("INSERT OR REPLACE INTO checklist_visits VALUES (?, ?)", [
      id,
      Date.now(),
    ]),
  );

/** A replaced row gets the highest rowid, so this holds even if the clock was set back. */
const readLastVisited = async (
  database: UserDatabase,
): Promise<string | null> => {
  const [last] = await database.read((sql) =>
    sql.getAllAsync<{ id: string }>(
      "SELECT checklist_id AS id FROM checklist_visits ORDER BY rowid DESC LIMIT 1",
      [],
    ),
  );
  return last?.id ?? null;
};

export {
  clearTicks,
  deleteChecklist,
  readLastVisited,
  readTicks,
  readUserChecklist,
  readUserChecklists,
  recordVisit,
  storeChecklist,
  storeTick,
};
