// Stands in for expo-sqlite's native module. Its JavaScript layer and SQLite itself are the real ones.
const { readFileSync } = require("fs");
const {
  openWasmDatabase,
  putWasmFile,
  wasmFiles,
} = require("../../scripts/sqlite/wasmSqlite");

// Expo's polyfill lacks the UTF-16 decoder that the wasm build asks for.
globalThis.TextDecoder = require("util").TextDecoder;

/** Tests set `before` to watch, delay or fail a statement. */
const statements = { before: null };

class NativeDatabase {
  constructor(file) {
    this.file = file;
  }
  async initAsync() {
    this.connection = await openWasmDatabase(this.file);
  }
  async execAsync(source) {
    await statements.before?.(source);
    await this.connection.execAsync(source);
  }
  async closeAsync() {
    await this.connection.closeAsync();
  }
  async prepareAsync(statement, source) {
    statement.source = source;
  }
}

class NativeStatement {
  async runAsync({ connection }, params) {
    await statements.before?.(this.source);
    this.table = await connection.query(this.source, Object.values(params));
    return { firstRowValues: this.table.rows[0] ?? [] };
  }
  async getAllAsync() {
    return this.table.rows.slice(1);
  }
  async getColumnNamesAsync() {
    return this.table.columns;
  }
  async finalizeAsync() {}
}

module.exports = {
  __esModule: true,
  statements,
  default: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: "/db",
    bundledExtensions: {},
    async ensureDatabasePathExistsAsync() {},
    async deleteDatabaseAsync(file) {
      if (!(await wasmFiles()).delete(file))
        throw new Error(`No database at ${file}`);
    },
    async importAssetDatabaseAsync(file, source, overwrite) {
      if (overwrite || !(await wasmFiles()).has(file))
        await putWasmFile(file, readFileSync(source));
    },
  },
};
