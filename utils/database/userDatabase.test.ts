import { openWasmDatabase } from "../../scripts/sqlite/wasmSqlite";
import { prepareUserDatabase } from "./userDatabase";

const FIRST = "CREATE TABLE notes (text)";
const notes = (database) =>
  database.read((sql) => sql.getAllAsync("SELECT * FROM notes", []));

test("a migration that fails changes nothing, and runs whole the next time", async () => {
  const sql = await openWasmDatabase("/migrated.db");
  await prepareUserDatabase(sql, [FIRST]);
  await sql.runAsync("INSERT INTO notes VALUES (?)", ["kept"]);
  const second = "ALTER TABLE notes ADD stars DEFAULT 3";
  await expect(
    prepareUserDatabase(sql, [FIRST, `${second}; nonsense`]),
  ).rejects.toThrow(/syntax/);
  expect(await notes(await prepareUserDatabase(sql, [FIRST, second]))).toEqual([
    { text: "kept", stars: 3 },
  ]);
});

test("overlapping writes stay apart, so one that fails takes back only its own rows", async () => {
  const database = await prepareUserDatabase(
    await openWasmDatabase("/queued.db"),
    [FIRST],
  );
  const write = (text) =>
    database.write(async (sql) => {
      await sql.runAsync("INSERT INTO notes VALUES (?)", [text]);
      if (text === "bad") throw new Error("refused");
    });
  await Promise.allSettled(["one", "bad", "two"].map(write));
  expect(await notes(database)).toEqual([{ text: "one" }, { text: "two" }]);
});
