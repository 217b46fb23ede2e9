import {
  readUserChecklist,
  readUserChecklists,
  storeChecklist,
} from "../database/checklistQueries";
import type { UserDatabase } from "../database/userDatabase";
import { fold } from "../text/fold";
import { type Group, groupRows } from "../text/groups";
import {
  BUILT_IN_CHECKLISTS,
  type Checklist,
  type ChecklistContent,
  type ChecklistSummary,
} from "./checklist";

const listChecklists = async (
  database: UserDatabase,
): Promise<ChecklistSummary[]> => [
  ...BUILT_IN_CHECKLISTS,
  ...(await readUserChecklists(database)),
];

const readChecklist = async (
  database: UserDatabase,
  id: string,
): Promise<Checklist | null> =>
  BUILT_IN_CHECKLISTS.find((checklist) => checklist.id === id) ??
  readUserChecklist(database, id);

/** Saves new or edited content and gives its id. An edit of a built-in becomes a copy, which starts with its ticks. */
const saveChecklist = async (
  database: UserDatabase,
  content: ChecklistContent,
  edited: ChecklistSummary | undefined,
  freshId: string,
): Promise<string> => {
  const id = edited && !edited.builtIn ? edited.id : freshId;
  const sourceId = edited?.builtIn ? edited.id : (edited?.sourceId ?? null);
  await storeChecklist(
    database,
    { ...content, id, sourceId, builtIn: false },
    edited?.id ?? id,
  );
  return id;
};

/** The checklists whose name or type holds every word of the search, by type. */
const groupChecklists = (
  checklists: readonly ChecklistSummary[],
  search: string,
): Group<ChecklistSummary>[] => {
  const words = [...new Set(fold(search).split(/\s+/))];
  const matches = checklists.filter(({ aircraft, aircraftType }) => {
    const text = fold(
      `${aircraft} ${aircraft.replace(/[-\s]/g, "")} ${aircraftType}`,
    );
    return words.every((word) => text.includes(word));
  });
  return groupRows(matches, ({ aircraftType }) => aircraftType);
};

export { groupChecklists, listChecklists, readChecklist, saveChecklist };
