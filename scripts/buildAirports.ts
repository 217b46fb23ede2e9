// Builds the bundled airport database from OurAirports' CSV files: npm run build:airports -- FOLDER
import { createHash } from "node:crypto";
import { writeFileSync } from "node:fs";
import { sealAirports, writeAirports } from "../utils/database/airportSchema";
import { AIRPORTS_FILE, AIRPORTS_MANIFEST } from "./airports/bundled";
import { readCsv } from "./airports/csv";
import { RUNWAY_COLUMNS } from "./airports/runways";
import { AIRPORT_COLUMNS, selectSites } from "./airports/sites";
import { runCommand } from "./runCommand";
import { getWasmFile, openWasmDatabase } from "./sqlite/wasmSqlite";

const SIZE_LIMIT = 10_000_000;
const WORK_FILE = "/build.db";

runCommand(async ([folder]) => {
  if (!folder)
    throw new Error(
      "Name the folder that holds airports.csv, runways.csv and countries.csv.",
    );
  const sites = selectSites(
    readCsv(folder, "airports", AIRPORT_COLUMNS),
    readCsv(folder, "runways", RUNWAY_COLUMNS),
  );
  const countries = readCsv(folder, "countries", ["code", "name"]).map(
    ({ code, name }): [string, string] => [code, name],
  );

  const sql = await openWasmDatabase(WORK_FILE);
  await writeAirports(sql, sites, countries);
  const hash = createHash("sha256")
    .update(await getWasmFile(WORK_FILE))
    .digest("hex")
    .slice(0, 16);
  await sealAirports(sql, hash);
  const bytes = await getWasmFile(WORK_FILE);
  if (bytes.length > SIZE_LIMIT)
    throw new Error(
      `The database would be ${bytes.length} bytes; the limit is ${SIZE_LIMIT}.`,
    );

  writeFileSync(AIRPORTS_FILE, bytes);
  writeFileSync(AIRPORTS_MANIFEST, `${JSON.stringify({ hash })}\n`);
  const onMap = sites.filter(({ type }) => type !== "heliport").length;
  console.log(
    `${sites.length} sites, ${onMap} on the map, ${sites.flatMap(({ runways }) => runways).length} runways, ${bytes.length} bytes`,
  );
});
