import { readFileSync } from "node:fs";
import manifest from "../../assets/airports/manifest.json";
import { AIRPORTS_FILE } from "../../scripts/airports/bundled";
import {
  openWasmDatabase,
  putWasmFile,
  wasmFiles,
} from "../../scripts/sqlite/wasmSqlite";
import { openAirportFile } from "./airportFile";
import { readAirport } from "./airportQueries";
import { prepareUserDatabase } from "./userDatabase";

const BYTES = readFileSync(AIRPORTS_FILE);
const NAME = `/airports-${manifest.hash}.db`;
const files = {
  open: (name) => openWasmDatabase(`/${name}`),
  copyIn: jest.fn((name) => putWasmFile(`/${name}`, BYTES)),
  remove: async (name) => (await wasmFiles()).delete(`/${name}`),
};

let user;
const open = () =>
  openAirportFile(files, user, { assetId: 1, hash: manifest.hash });

beforeEach(async () => {
  (await wasmFiles()).clear();
  files.copyIn.mockClear();
  user = await prepareUserDatabase(await openWasmDatabase("/user.db"));
});

test("it is at most 10 MB, copied once, and read-only", async () => {
  expect(BYTES.length).toBeLessThanOrEqual(10e6);
  await open();
  await expect(
    (await open()).execAsync("DELETE FROM airports"),
  ).rejects.toThrow(/readonly/);
  expect(files.copyIn).toHaveBeenCalledTimes(1);
});

test.each([
  0,
  50,
  4096,
  BYTES.length >> 1,
  BYTES.length - 4096,
  BYTES.length - 1,
])("a copy cut off after %i bytes heals itself", async (length) => {
  await open();
  await putWasmFile(NAME, BYTES.subarray(0, length));
  expect((await readAirport(await open(), "KSFO")).runways).toHaveLength(4);
  expect(files.copyIn).toHaveBeenCalledTimes(2);
});

test("an update replaces the older copy", async () => {
  await putWasmFile("/airports-old.db", BYTES);
  await user.write((sql) =>
    sql.runAsync("INSERT INTO airport_files VALUES ('airports-old.db')", []),
  );
  await open();
  expect([...(await wasmFiles()).keys()].sort()).toEqual([NAME, "/user.db"]);
});
