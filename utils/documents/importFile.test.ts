import { openWasmDatabase, wasmFiles } from "../../scripts/sqlite/wasmSqlite";
import { memoryFiles } from "../../test/memoryFiles";
import { fms, SIX_POINTS } from "../../test/plans";
import { readDocuments } from "../database/documentQueries";
import { readPlan } from "../database/planQueries";
import { prepareUserDatabase } from "../database/userDatabase";
import { importFile } from "./importFile";
import { sweepStrayFiles } from "./storage";

const OUTSIDE = new Map(
  Object.entries({
    pdf: "%PDF-1.7 chart",
    plan: fms(SIX_POINTS),
    photo: "JFIF",
  }).map(([uri, text]) => [uri, Buffer.from(text)]),
);

let sql;
let database;
let files;
const freshStorage = async () => {
  (await wasmFiles()).clear();
  sql = await openWasmDatabase("/imports.db");
  database = await prepareUserDatabase(sql);
  files = memoryFiles(OUTSIDE);
};
beforeEach(freshStorage);

const run = (incoming, parts = {}) =>
  importFile(incoming, {
    database,
    files,
    id: "new",
    onProgress: () => undefined,
    ...parts,
  });

test.each([
  [{ uri: "pdf", name: "../../Chart 100%.PDF" }, "pdf", "../../Chart 100%"],
  [{ uri: "plan", name: "Trip.Fms" }, "plan", "Trip"],
  [{ uri: "plan", name: "wrong extension.pln" }, "plan", "wrong extension"],
  [{ uri: "pdf", name: "Chart v1.2" }, "pdf", "Chart v1.2"],
  [{ uri: "pdf" }, "pdf", "Shared file"],
  [{ uri: "plan" }, "plan", "AAAA to ZZZZ"],
])("%j is stored under a generated name", async (incoming, kind, title) => {
  expect((await run(incoming)).refusal).toBeNull();
  expect(await readDocuments(database)).toMatchObject([
    { kind, title, fileName: "new" },
  ]);
  expect(await files.list()).toEqual(["new"]);
});

test.each([
  [{ uri: "photo", name: "photo.jpg" }, "Unsupported file type", 0],
  [
    { uri: "pdf", name: "big.pdf", size: 200 * 1024 * 1024 + 1 },
    "This file is too large",
    0,
  ],
  [
    { uri: "plan", name: "big.kml", size: 21e6 },
    "Couldn't read this flight plan",
    0,
  ],
  [{ uri: "pdf", name: "roomy.pdf", size: 150e6 }, "Not enough storage", 0],
  [{ uri: "photo" }, "Unsupported file type", 1],
  [{ uri: "photo", name: "photo.pdf" }, "Couldn't read this PDF", 1],
  [
    { uri: "pdf", name: "short.pdf", size: 999 },
    "Couldn't import this file",
    1,
  ],
])("%j is refused with %j", async (incoming, heading, copies) => {
  const copyIn = jest.fn(files.copyIn);
  expect(
    (
      await run(incoming, {
        files: { ...files, copyIn, freeBytes: async () => 100e6 },
      })
    ).refusal.heading,
  ).toBe(heading);
  expect(copyIn).toHaveBeenCalledTimes(copies);
  expect([await readDocuments(database), await files.list()]).toEqual([[], []]);
});

test.each(["fails", "is killed"])(
  "an import that %s at any step leaves it whole or absent, and the rest alone",
  async (how) => {
    let steps = 0;
    for (let failAt = 1, reached = true; reached; failAt++, steps++) {
      await freshStorage();
      await run({ uri: "pdf", name: "old.pdf" }, { id: "old" });
      let step = 0;
      let stopped;
      const killed = new Promise((resolve) => (stopped = resolve));
      const breaking = (target, names) => ({
        ...target,
        ...Object.fromEntries(
          names.map((name) => [
            name,
            async (...args) => {
              if (
                args[0] === "ROLLBACK" ||
                args[0].startsWith?.("PRAGMA") ||
                ++step !== failAt
              )
                return target[name](...args);
              if (name === "copyIn") await target.copyIn(...args);
              if (how === "fails") throw new Error("ENOSPC");
              stopped();
              return new Promise(() => undefined);
            },
          ]),
        ),
      });
      const fragile = {
        files: breaking(files, ["describe", "copyIn", "read"]),
        database: await prepareUserDatabase(
          breaking(sql, ["execAsync", "runAsync"]),
        ),
      };
      const result = await Promise.race([
        run({ uri: "plan", name: "new.fms" }, fragile),
        killed,
      ]);
      reached = step >= failAt;

      if (reached && how === "fails")
        expect(result.refusal.heading).toBe("Not enough storage");
      if (reached && how === "is killed") {
        await sql.closeAsync();
        database = await prepareUserDatabase(
          await openWasmDatabase("/imports.db"),
        );
        await sweepStrayFiles(database, files);
      }
      const expected = reached ? ["old"] : ["new", "old"];
      expect([
        (await readDocuments(database)).map(({ id }) => id),
        (await files.list()).sort(),
      ]).toEqual([expected, expected]);
      expect((await readPlan(database, "new"))?.waypoints.length).toBe(
        reached ? undefined : 6,
      );
    }
    expect(steps).toBeGreaterThan(8);
  },
);
