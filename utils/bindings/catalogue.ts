import fsx from "../../assets/bindings/fsx.json";
import p3d from "../../assets/bindings/p3d.json";
import xplane from "../../assets/bindings/xplane.json";
import type {
  KeyBinding,
  Simulator,
  StoredBinding,
  XPlaneVersion,
} from "./binding";

interface ShippedRow {
  id: string;
  mode: string;
  category: string;
  action: string;
  keys: string;
  numLockOff?: boolean;
}

const shipped = (sim: Simulator, rows: ShippedRow[]): KeyBinding[] =>
  rows.map(({ id, mode, category, action, keys, numLockOff = false }) => {
    const xplaneVersion = mode.startsWith("xp") ? mode.slice(2) : null;
    return {
      id,
      sim,
      category,
      action,
      keys,
      builtIn: true,
      modified: false,
      mode: xplaneVersion ? "main" : mode,
      xplaneVersion,
      numLockOff,
    };
  });

const DEFAULT_BINDINGS: readonly KeyBinding[] = [
  ...shipped("fsx", fsx),
  ...shipped("p3d", p3d),
  ...shipped("xplane", xplane),
];

const withChange = (
  { id, sim, category, action, keys }: StoredBinding,
  original?: KeyBinding,
): KeyBinding => ({
  id,
  sim,
  category,
  action,
  keys,
  builtIn: original !== undefined,
  modified: original !== undefined,
  mode: original?.mode ?? "main",
  xplaneVersion: original?.sim === sim ? original.xplaneVersion : null,
  numLockOff: original?.keys === keys && original.numLockOff,
});

/**
 * Every binding as the pilot has it: the defaults with their changes, then their own.
 * An edit of a default that no longer ships stays, as one of their own.
 */
const mergeBindings = (
  stored: readonly StoredBinding[],
  defaults = DEFAULT_BINDINGS,
): KeyBinding[] => {
  const bindings = new Map(defaults.map((binding) => [binding.id, binding]));
  for (const change of stored) {
    if (change.deleted) bindings.delete(change.id);
    else bindings.set(change.id, withChange(change, bindings.get(change.id)));
  }
  return [...bindings.values()];
};

/** One simulator's list, without the other X-Plane version's rows. */
const bindingsFor = (
  bindings: readonly KeyBinding[],
  sim: Simulator,
  version: XPlaneVersion,
): KeyBinding[] =>
  bindings.filter(
    (binding) =>
      binding.sim === sim && (binding.xplaneVersion ?? version) === version,
  );

export { bindingsFor, DEFAULT_BINDINGS, mergeBindings };
