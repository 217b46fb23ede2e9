import { readFileSync } from "node:fs";
import { decodeMetar } from "../../utils/weather/metar";
import { readRecords } from "../../utils/weather/record";
import type { Topic } from "./topic";

const inspectMetar: Topic = async function* ([file]) {
  if (!file)
    throw new Error("Name a file that holds a reply of the weather service.");
  const records = readRecords(readFileSync(file, "utf8"));
  if (!records) throw new Error(`${file} is not a list of METAR reports.`);
  for (const record of records) yield decodeMetar(record, Date.now());
};

export { inspectMetar };
