import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import {
  readShownPlan,
  storeShownPlan,
} from "../../utils/database/planQueries";
import type { FlightPlan } from "../../utils/plans/plan";
import { useDatabase } from "../context/StorageProvider";

const SHOWN_PLAN_KEY = ["shownPlan"];

/** The plan whose route is on the map, or null. */
const useShownPlan = (): UseQueryResult<FlightPlan | null> => {
  const database = useDatabase();
  return useQuery({
    queryKey: SHOWN_PLAN_KEY,
    queryFn: () => readShownPlan(database),
  });
};

const useShowPlan = (): ((documentId: string | null) => Promise<void>) => {
  const database = useDatabase();
  const client = useQueryClient();
  return async (documentId) => {
    await storeShownPlan(database, documentId);
    await client.invalidateQueries({ queryKey: SHOWN_PLAN_KEY });
  };
};

export { SHOWN_PLAN_KEY, useShownPlan, useShowPlan };
