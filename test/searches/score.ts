import { parse } from "csv-parse/sync";
import { readFileSync } from "node:fs";
import fsx from "../../assets/bindings/fsx.json";
import p3d from "../../assets/bindings/p3d.json";
import xplane from "../../assets/bindings/xplane.json";
import type { Simulator } from "../../utils/bindings/binding";

interface SampleSearch {
  sim: Simulator;
  query: string;
  kind: string;
  /** The simulator's ids of the right answers, joined by "|", or "(none)". */
  commands: string;
}

const COMMANDS = new Map(
  [...fsx, ...p3d, ...xplane].map(({ id, command }) => [id, command]),
);

const readSearches = (file: string): SampleSearch[] =>
  parse(readFileSync(file), { columns: true, delimiter: "\t", quote: false });

/** A hit has a right row among the first three, or no rows where the simulator has no such key. */
const isHit = (
  { commands }: SampleSearch,
  shown: readonly { id: string }[],
): boolean =>
  commands === "(none)"
    ? shown.length === 0
    : shown
        .slice(0, 3)
        .some(({ id }) => commands.split("|").includes(COMMANDS.get(id) ?? ""));

export { isHit, readSearches };
export type { SampleSearch };
