const SIMULATORS = { fsx: "FSX", p3d: "P3D", xplane: "X-Plane" };
const XPLANE_VERSIONS = { "11": "11", "12": "12" };
const FIRST_SIMULATOR = "fsx";

type Simulator = keyof typeof SIMULATORS;
type XPlaneVersion = keyof typeof XPLANE_VERSIONS;

/** What the editor changes. */
interface BindingFields {
  sim: Simulator;
  category: string;
  action: string;
  keys: string;
}

/** A row of the user's database: their own binding, or their change to a built-in one. */
interface StoredBinding extends BindingFields {
  id: string;
  builtIn: boolean;
  deleted: boolean;
  updatedAt: number;
}

interface KeyBinding extends BindingFields {
  id: string;
  builtIn: boolean;
  modified: boolean;
  /** "main" while flying; otherwise the slew or camera mode in which the key has this meaning. */
  mode: string;
  /** Set where only one X-Plane version has this key. */
  xplaneVersion: string | null;
  numLockOff: boolean;
}

const sameFields = (a: BindingFields, b: BindingFields): boolean =>
  a.sim === b.sim &&
  a.category === b.category &&
  a.action === b.action &&
  a.keys === b.keys;

export { FIRST_SIMULATOR, sameFields, SIMULATORS, XPLANE_VERSIONS };
export type {
  BindingFields,
  KeyBinding,
  Simulator,
  StoredBinding,
  XPlaneVersion,
};
