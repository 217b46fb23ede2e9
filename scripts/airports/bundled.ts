import { readFileSync } from "node:fs";
import path from "node:path";
import {
  openWasmDatabase,
  putWasmFile,
  type WasmConnection,
} from "../sqlite/wasmSqlite";

const AIRPORTS_FILE = path.join(__dirname, "../../assets/airports/airports.db");
const AIRPORTS_MANIFEST = path.join(
  __dirname,
  "../../assets/airports/manifest.json",
);
const BUNDLED_NAME = "/airports.db";

/** The committed airport database, under Node. */
const openBundledAirports = async (): Promise<WasmConnection> => {
  await putWasmFile(BUNDLED_NAME, readFileSync(AIRPORTS_FILE));
  return openWasmDatabase(BUNDLED_NAME);
};

export { AIRPORTS_FILE, AIRPORTS_MANIFEST, BUNDLED_NAME, openBundledAirports };
