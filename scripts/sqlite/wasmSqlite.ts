// expo-sqlite cannot load under Node, but the SQLite wasm that it ships can. Tests, scripts and
// the benchmark all use it, so they run the same SQLite version as a phone. Files live in memory.
import { readFileSync } from "node:fs";
import path from "node:path";
import type { Sql, SqlValue } from "../../utils/database/sql";

interface MemoryFile {
  pathname: string;
  flags: number;
  size: number;
  data: ArrayBuffer;
}

interface Engine {
  files: Map<string, MemoryFile>;
  api: {
    open_v2(name: string): Promise<number>;
    close(handle: number): Promise<number>;
    exec(handle: number, source: string): Promise<number>;
    statements(handle: number, source: string): AsyncIterable<number>;
    bind_collection(statement: number, params: SqlValue[]): number;
    column_names(statement: number): string[];
    step(statement: number): Promise<number>;
    row(statement: number): SqlValue[];
  };
}

interface Table {
  columns: string[];
  rows: SqlValue[][];
}

interface WasmConnection extends Sql {
  query(source: string, params: SqlValue[]): Promise<Table>;
  closeAsync(): Promise<void>;
}

const SQLITE_ROW = 100;
const FOLDER = path.join(
  path.dirname(require.resolve("expo-sqlite/package.json")),
  "web/wa-sqlite",
);

// These files are outside the package's export map, so they can be loaded only by path.
// eslint-disable-next-line @typescript-eslint/no-require-imports
const load = <Module>(name: string): Module => require(path.join(FOLDER, name));

const startEngine = async (): Promise<Engine> => {
  type Vfs = { mapNameToFile: Engine["files"]; hasAsyncMethod: () => boolean };
  type Api = Engine["api"] & {
    vfs_register(vfs: Vfs, asDefault: boolean): void;
  };
  const code = new WebAssembly.Module(
    readFileSync(path.join(FOLDER, "wa-sqlite.wasm")),
  );
  const wasm = await load<(options: object) => Promise<object>>("wa-sqlite.js")(
    {
      instantiateWasm: (
        imports: WebAssembly.Imports,
        done: (instance: WebAssembly.Instance) => void,
      ) => done(new WebAssembly.Instance(code, imports)),
    },
  );
  const api = load<{ Factory(wasm: object): Api }>("sqlite-api.js").Factory(
    wasm,
  );
  const vfs = await load<{
    MemoryVFS: { create(name: string, wasm: object): Promise<Vfs> };
  }>("MemoryVFS.js").MemoryVFS.create("memory", wasm);
  // Babel rewrites async functions, which fools the library's own check.
  vfs.hasAsyncMethod = () => false;
  api.vfs_register(vfs, true);
  return { api, files: vfs.mapNameToFile };
};

let started: Promise<Engine> | undefined;
const engine = (): Promise<Engine> => (started ??= startEngine());

/** Opens a file by its absolute name, such as "/user.db". */
const openWasmDatabase = async (name: string): Promise<WasmConnection> => {
  const { api } = await engine();
  const handle = await api.open_v2(name);

  const query = async (source: string, params: SqlValue[]): Promise<Table> => {
    const table: Table = { columns: [], rows: [] };
    for await (const statement of api.statements(handle, source)) {
      api.bind_collection(statement, params);
      table.columns = api.column_names(statement);
      while ((await api.step(statement)) === SQLITE_ROW)
        table.rows.push(api.row(statement));
    }
    return table;
  };

  return {
    query,
    runAsync: query,
    execAsync: async (source) => void (await api.exec(handle, source)),
    closeAsync: async () => void (await api.close(handle)),
    getAllAsync: async <Row>(source: string, params: SqlValue[]) => {
      const { columns, rows } = await query(source, params);
      return rows.map((values) => {
        const row: Record<string, SqlValue> = {};
        for (let column = 0; column < columns.length; column++)
          row[columns[column]] = values[column];
        return row as Row;
      });
    },
  };
};

const putWasmFile = async (name: string, bytes: Uint8Array): Promise<void> => {
  (await engine()).files.set(name, {
    pathname: name,
    flags: 0,
    size: bytes.length,
    data: new Uint8Array(bytes).buffer,
  });
};

const getWasmFile = async (name: string): Promise<Uint8Array> => {
  const file = (await engine()).files.get(name);
  if (!file) throw new Error(`No file is named ${name}`);
  return new Uint8Array(file.data.slice(0, file.size));
};

const wasmFiles = async (): Promise<
  Pick<Engine["files"], "keys" | "has" | "delete" | "clear">
> => (await engine()).files;

export { getWasmFile, openWasmDatabase, putWasmFile, wasmFiles };
export type { WasmConnection };
