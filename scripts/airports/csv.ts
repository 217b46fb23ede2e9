import { parse } from "csv-parse/sync";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { gunzipSync } from "node:zlib";

type CsvRow = Record<string, string>;

/** Reads NAME.csv, or NAME.csv.gz, and insists on the columns that the build depends on. */
const readCsv = (folder: string, name: string, needed: string[]): CsvRow[] => {
  const file = path.join(folder, `${name}.csv`);
  const bytes = existsSync(`${file}.gz`)
    ? gunzipSync(readFileSync(`${file}.gz`))
    : readFileSync(file);
  const rows: CsvRow[] = parse(bytes, {
    columns: true,
    bom: true,
    trim: true,
    skip_empty_lines: true,
  });
  const missing = needed.filter((column) => rows[0]?.[column] === undefined);
  if (missing.length > 0)
    throw new Error(`${file} has no ${missing.join(", ")} column`);
  return rows;
};

const numberOrNull = (text: string): number | null =>
  text === "" || !Number.isFinite(Number(text)) ? null : Number(text);

export { numberOrNull, readCsv };
export type { CsvRow };
