import * as v from "valibot";
import { checkForm, type Checked, lineRule } from "../text/lineRule";
import { existingTitle } from "../text/groups";
import {
  type BindingFields,
  type KeyBinding,
  sameFields,
  type Simulator,
  SIMULATORS,
  type StoredBinding,
} from "./binding";
import { DEFAULT_BINDINGS } from "./catalogue";
import { keySignature, parseKeys, spellKeys } from "./keys";

const FALLBACK_CATEGORY = "My bindings";
const CLASHES_NAMED = 3;

const bindingRules = v.object({
  sim: v.picklist(Object.keys(SIMULATORS) as Simulator[]),
  category: lineRule("Category", 40, 0),
  action: lineRule("Action", 80),
  keys: v.pipe(v.string(), v.transform(spellKeys), lineRule("Keys", 40)),
});

/** Checks the editor's fields and gives them as they will be stored. */
const checkBinding = (
  fields: BindingFields,
  categories: readonly string[],
): Checked<BindingFields> => {
  const checked = checkForm(bindingRules, fields);
  if (checked.value)
    checked.value.category = existingTitle(
      checked.value.category || FALLBACK_CATEGORY,
      categories,
    );
  return checked;
};

/** The record to store for these fields, or null when they are a built-in's defaults. */
const recordFor = (
  id: string,
  { sim, category, action, keys }: BindingFields,
  deleted = false,
): StoredBinding | null => {
  const original = DEFAULT_BINDINGS.find((binding) => binding.id === id);
  const record = {
    id,
    sim,
    category,
    action,
    keys,
    builtIn: original !== undefined,
    deleted,
    updatedAt: Date.now(),
  };
  return original && !deleted && sameFields(original, record) ? null : record;
};

/** The other bindings in a list that the same keys would trigger. Only one mode is active at a time. */
const findClashes = (
  list: readonly KeyBinding[],
  keys: string,
  editing?: KeyBinding,
): KeyBinding[] => {
  const signature = keySignature(keys);
  const mode = editing?.mode ?? "main";
  return list.filter(
    (other) =>
      other.id !== editing?.id &&
      other.mode === mode &&
      keySignature(other.keys) === signature,
  );
};

const clashWarning = (
  list: readonly KeyBinding[],
  keys: string,
  editing?: KeyBinding,
): string | null => {
  const clashes = findClashes(list, keys, editing);
  if (clashes.length === 0) return null;
  const named = clashes
    .slice(0, CLASHES_NAMED)
    .map(({ action }) => `“${action}”`);
  const more =
    clashes.length > CLASHES_NAMED
      ? ` and ${clashes.length - CLASHES_NAMED} more`
      : "";
  return `${clashes[0].keys} is also used for ${named.join(", ")}${more}. You can still save.`;
};

/** A new binding that starts from a search, which may have been for keys or for an action. */
const fieldsFromSearch = (sim: Simulator, search = ""): BindingFields =>
  parseKeys(search)
    ? { sim, category: "", action: "", keys: spellKeys(search) }
    : { sim, category: "", action: search.trim(), keys: "" };

export { checkBinding, clashWarning, fieldsFromSearch, recordFor };
