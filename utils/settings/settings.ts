import * as v from "valibot";
import { SIMULATORS, XPLANE_VERSIONS } from "../bindings/binding";
import { recentCodes } from "../weather/station";

const PRESSURE_UNITS = { hPa: "hPa", inHg: "inHg" };
const MAP_TYPES = {
  standard: "Standard",
  satellite: "Satellite",
  hybrid: "Hybrid",
};
const NEARBY_ORIGINS = { device: "My position", centre: "Map centre" };

const oneOf = <Key extends string>(
  options: Record<Key, string>,
): v.GenericSchema<unknown, Key> => v.picklist(Object.keys(options) as Key[]);

const settingsRules = v.object({
  pressureUnit: v.fallback(oneOf(PRESSURE_UNITS), "hPa"),
  // Null until the pilot first picks a simulator.
  defaultSim: v.fallback(v.nullable(oneOf(SIMULATORS)), null),
  xplaneVersion: v.fallback(oneOf(XPLANE_VERSIONS), "12"),
  mapType: v.fallback(oneOf(MAP_TYPES), "standard"),
  nearbyOrigin: v.fallback(oneOf(NEARBY_ORIGINS), "device"),
  recentIcao: v.fallback(
    v.pipe(v.array(v.unknown()), v.transform(recentCodes)),
    [],
  ),
});

type Settings = v.InferOutput<typeof settingsRules>;

/** Reads stored settings. A damaged field takes its default and leaves the others alone. */
const parseSettings = (json: string | null): Settings => {
  const stored = v.safeParse(
    v.pipe(v.string(), v.parseJson(), settingsRules),
    json,
  );
  return stored.success ? stored.output : v.parse(settingsRules, {});
};

export { MAP_TYPES, NEARBY_ORIGINS, parseSettings, PRESSURE_UNITS };
export type { Settings };
