import type { FlightPlan, Waypoint } from "../plans/plan";
import { insertTuples, readTuples, type Sql } from "./sql";
import type { UserDatabase } from "./userDatabase";

const readPlan = (
  database: UserDatabase,
  documentId: string,
): Promise<FlightPlan | null> =>
  database.read(async (sql) => {
    const [plan] = await sql.getAllAsync<Omit<FlightPlan, "waypoints">>(
      "SELECT format, departure, destination, total_nm AS totalNm FROM flight_plans WHERE document_id = ?",
      [documentId],
    );
    if (!plan) return null;
    const rows = await readTuples<
      [number, string | null, string | null, number, number, number | null]
    >(
      sql,
      "position, ident, type, lat, lon, altitude_ft",
      "waypoints WHERE plan_id = ?",
      [documentId],
    );
    const waypoints = new Array<Waypoint>(rows.length);
    for (const [position, ident, type, lat, lon, altitudeFt] of rows)
      waypoints[position] = { ident, type, lat, lon, altitudeFt };
    return { ...plan, waypoints };
  });

/** Part of the transaction that adds the plan's document. */
const insertPlan = async (
  sql: Sql,
  documentId: string,
  { format, departure, destination, totalNm, waypoints }: FlightPlan,
): Promise<void> => {
  await sql.runAsync("INSERT INTO flight_plans VALUES (?, ?, ?, ?, ?)", [
    documentId,
    format,
    departure,
    destination,
    totalNm,
  ]);
  await insertTuples(
    sql,
    "waypoints",
    waypoints.map(({ ident, type, lat, lon, altitudeFt }, position) => [
      documentId,
      position,
      ident,
      type,
      lat,
      lon,
      altitudeFt,
    ]),
  );
};

const readShownPlanId = async (
  database: UserDatabase,
): Promise<string | null> => {
  const [shown] = await database.read((sql) =>
    sql.getAllAsync<{ id: string }>("SELECT plan_id AS id FROM shown_plan", []),
  );
  return shown?.id ?? null;
};

const readShownPlan = async (
  database: UserDatabase,
): Promise<FlightPlan | null> => {
  const id = await readShownPlanId(database);
  return id === null ? null : readPlan(database, id);
};

/** Puts a plan's route on the map, or clears it with null. */
const storeShownPlan = (
  database: UserDatabase,
  documentId: string | null,
): Promise<void> =>
  database.write(async (sql) => {
    await sql.runAsync("DELETE FROM shown_plan", []);
    if (documentId !== null)
      await sql.runAsync("INSERT INTO shown_plan VALUES (?)", [documentId]);
  });

export { insertPlan, readPlan, readShownPlan, readShownPlanId, storeShownPlan };
