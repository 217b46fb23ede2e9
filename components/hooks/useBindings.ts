import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { v4 as newId } from "uuid";
import type { BindingFields, KeyBinding } from "../../utils/bindings/binding";
import { mergeBindings } from "../../utils/bindings/catalogue";
import { recordFor } from "../../utils/bindings/editing";
import {
  forgetBinding,
  forgetBuiltInChanges,
  readStoredBindings,
  storeBinding,
} from "../../utils/database/bindingQueries";
import { useDatabase } from "../context/StorageProvider";

interface Bindings {
  all: KeyBinding[];
  /** How many built-in bindings are modified or deleted. */
  builtInChanges: number;
}

/** Each resolves once the list shows the change. */
interface BindingWrites {
  save: (fields: BindingFields, id?: string) => Promise<void>;
  remove: (binding: KeyBinding) => Promise<void>;
  reset: (id: string) => Promise<void>;
  restoreAll: () => Promise<void>;
}

const queryKey = ["bindings"];

const useBindings = (): UseQueryResult<Bindings> => {
  const database = useDatabase();
  return useQuery({
    queryKey,
    queryFn: async () => {
      const stored = await readStoredBindings(database);
      return {
        all: mergeBindings(stored),
        builtInChanges: stored.filter(({ builtIn }) => builtIn).length,
      };
    },
  });
};

const useBindingWrites = (): BindingWrites => {
  const database = useDatabase();
  const client = useQueryClient();
  const refresh = (): Promise<void> => client.invalidateQueries({ queryKey });
  const reset = (id: string): Promise<void> =>
    forgetBinding(database, id).then(refresh);
  const store = (
    id: string,
    fields: BindingFields,
    deleted: boolean,
  ): Promise<void> => {
    const record = recordFor(id, fields, deleted);
    return record ? storeBinding(database, record).then(refresh) : reset(id);
  };
  return {
    save: (fields, id = newId()) => store(id, fields, false),
    remove: (binding) =>
      binding.builtIn ? store(binding.id, binding, true) : reset(binding.id),
    reset,
    restoreAll: () => forgetBuiltInChanges(database).then(refresh),
  };
};

export { useBindings, useBindingWrites };
