import shipped from "../../assets/checklists/builtIn.json";

interface ChecklistItem {
  id: string;
  challenge: string;
  response: string;
}

interface ChecklistPhase {
  id: string;
  title: string;
  items: ChecklistItem[];
}

/** What the editor changes. Phases and items are in order. */
interface ChecklistContent {
  aircraft: string;
  aircraftType: string;
  phases: ChecklistPhase[];
}

interface ChecklistSummary extends Omit<ChecklistContent, "phases"> {
  id: string;
  builtIn: boolean;
  /** The built-in checklist that this one was copied from. */
  sourceId: string | null;
}

type Checklist = ChecklistSummary & ChecklistContent;

const BUILT_IN_CHECKLISTS: readonly Checklist[] = shipped.map((checklist) => ({
  ...checklist,
  builtIn: true,
  sourceId: null,
}));

export { BUILT_IN_CHECKLISTS };
export type {
  Checklist,
  ChecklistContent,
  ChecklistItem,
  ChecklistPhase,
  ChecklistSummary,
};
