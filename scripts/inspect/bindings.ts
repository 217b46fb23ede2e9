import type { Simulator, XPlaneVersion } from "../../utils/bindings/binding";
import { bindingsFor, DEFAULT_BINDINGS } from "../../utils/bindings/catalogue";
import { createBindingSearch } from "../../utils/bindings/search";
import type { Topic } from "./topic";

const LISTS = new Map<string, [Simulator, XPlaneVersion]>([
  ["fsx", ["fsx", "12"]],
  ["p3d", ["p3d", "12"]],
  ["xplane", ["xplane", "12"]],
  ["xplane11", ["xplane", "11"]],
]);

const inspectBindings: Topic = async function* ([name], lines) {
  const list = LISTS.get(name);
  if (!list)
    throw new Error(`Name a simulator: ${[...LISTS.keys()].join(", ")}`);
  const search = createBindingSearch(bindingsFor(DEFAULT_BINDINGS, ...list));
  for await (const line of lines()) {
    yield search.find(line).groups.flatMap(({ rows }) =>
      rows.map(({ id, category, action, keys, mode }) => ({
        category,
        action,
        keys,
        mode,
        id,
      })),
    );
  }
};

export { inspectBindings };
