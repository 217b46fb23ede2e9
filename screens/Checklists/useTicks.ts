import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useMemo } from "react";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useDatabase } from "../../components/context/StorageProvider";
import {
  clearTicks,
  readTicks,
  storeTick,
} from "../../utils/database/checklistQueries";
import { feelTick } from "../../utils/device/haptics";
import { CHECKLISTS_KEY } from "./useChecklists";

interface Ticks {
  ticks: UseQueryResult<Set<string>>;
  tick: (itemId: string, checked: boolean) => void;
  reset: () => void;
}

const keyFor = (id: string): string[] => [CHECKLISTS_KEY, "ticks", id];

/** A tick shows at once. If it cannot be stored, the list goes back to what is stored, and says so. */
const useTicks = (id: string): Ticks => {
  const database = useDatabase();
  const client = useQueryClient();
  const { complain } = useFeedback();
  const ticks = useQuery({
    queryKey: keyFor(id),
    queryFn: () => readTicks(database, id),
  });

  const actions = useMemo(() => {
    const apply = (
      change: (ticked: Set<string>) => unknown,
      write: Promise<unknown>,
    ): void => {
      const ticked = new Set(client.getQueryData<Set<string>>(keyFor(id)));
      change(ticked);
      client.setQueryData(keyFor(id), ticked);
      write.catch((error) => {
        complain("Couldn't save the tick")(error);
        return client.invalidateQueries({ queryKey: keyFor(id) });
      });
    };
    return {
      tick: (itemId: string, checked: boolean) => {
        feelTick();
        apply(
          (ticked) => (checked ? ticked.add(itemId) : ticked.delete(itemId)),
          storeTick(database, id, itemId, checked),
        );
      },
      reset: () => apply((ticked) => ticked.clear(), clearTicks(database, id)),
    };
  }, [client, complain, database, id]);

  return { ticks, ...actions };
};

export { useTicks };
