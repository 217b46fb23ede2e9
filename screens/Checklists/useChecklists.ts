import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { v4 as newId } from "uuid";
import { useDatabase } from "../../components/context/StorageProvider";
import type {
  Checklist,
  ChecklistContent,
  ChecklistSummary,
} from "../../utils/checklists/checklist";
import {
  listChecklists,
  readChecklist,
  saveChecklist,
} from "../../utils/checklists/library";
import { deleteChecklist } from "../../utils/database/checklistQueries";
import { indexChecklists } from "../../utils/device/systemSearch";

interface ChecklistWrites {
  save: (
    content: ChecklistContent,
    edited?: ChecklistSummary,
  ) => Promise<string>;
  remove: (id: string) => Promise<void>;
}

const CHECKLISTS_KEY = "checklists";

const useChecklists = (): UseQueryResult<ChecklistSummary[]> => {
  const database = useDatabase();
  return useQuery({
    queryKey: [CHECKLISTS_KEY, "all"],
    queryFn: () => listChecklists(database),
  });
};

const useChecklist = (id: string): UseQueryResult<Checklist | null> => {
  const database = useDatabase();
  return useQuery({
    queryKey: [CHECKLISTS_KEY, "one", id],
    queryFn: () => readChecklist(database, id),
  });
};

const useChecklistWrites = (): ChecklistWrites => {
  const database = useDatabase();
  const client = useQueryClient();
  const publish = async <Result>(result: Result): Promise<Result> => {
    void indexChecklists(database);
    await client.invalidateQueries({ queryKey: [CHECKLISTS_KEY] });
    return result;
  };
  return {
    save: (content, edited) =>
      saveChecklist(database, content, edited, newId()).then(publish),
    remove: (id) => deleteChecklist(database, id).then(publish),
  };
};

export { CHECKLISTS_KEY, useChecklist, useChecklists, useChecklistWrites };
