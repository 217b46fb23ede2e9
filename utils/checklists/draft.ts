import * as v from "valibot";
import { existingTitle } from "../text/groups";
import { checkForm, type Checked, lineRule } from "../text/lineRule";
import type {
  ChecklistContent,
  ChecklistItem,
  ChecklistPhase,
} from "./checklist";

type Phases = readonly ChecklistPhase[];
type Step = -1 | 1;

const FALLBACK_TYPE = "Other";

const itemRules = v.pipe(
  v.object({
    id: v.string(),
    challenge: lineRule("Challenge", 120, 0),
    response: lineRule("Response", 120, 0),
  }),
  v.forward(
    v.check(
      ({ challenge, response }) => challenge !== "" || response === "",
      "A response needs a challenge",
    ),
    ["challenge"],
  ),
);

const checklistRules = v.object({
  aircraft: lineRule("Aircraft name", 80),
  aircraftType: lineRule("Type", 40, 0),
  phases: v.array(
    v.object({
      id: v.string(),
      title: lineRule("Phase name", 60),
      items: v.array(itemRules),
    }),
  ),
});

/** Checks the editor's content and gives it as it will be stored, without items that were left blank. */
const checkChecklist = (
  content: ChecklistContent,
  types: readonly string[],
): Checked<ChecklistContent> => {
  const checked = checkForm(checklistRules, content);
  if (checked.value) {
    checked.value.aircraftType = existingTitle(
      checked.value.aircraftType || FALLBACK_TYPE,
      types,
    );
    for (const phase of checked.value.phases)
      phase.items = phase.items.filter(({ challenge }) => challenge !== "");
  }
  return checked;
};

const moved = <Entry extends { id: string }>(
  list: readonly Entry[],
  id: string,
  step: Step,
): Entry[] => {
  const from = list.findIndex((entry) => entry.id === id);
  const others = list.filter((entry) => entry.id !== id);
  others.splice(Math.max(0, from + step), 0, list[from]);
  return others;
};

const changePhase = (
  phases: Phases,
  id: string,
  change: (phase: ChecklistPhase) => Partial<ChecklistPhase>,
): ChecklistPhase[] =>
  phases.map((phase) =>
    phase.id === id ? { ...phase, ...change(phase) } : phase,
  );

const changeItems = (
  phases: Phases,
  itemId: string,
  change: (items: ChecklistItem[]) => ChecklistItem[],
): ChecklistPhase[] =>
  phases.map((phase) =>
    phase.items.some(({ id }) => id === itemId)
      ? { ...phase, items: change(phase.items) }
      : phase,
  );

/** Each edit gives a new list of phases, and leaves untouched phases and items as the same objects. */
const edits = {
  addPhase: (phases: Phases, id: string) => [
    ...phases,
    { id, title: "", items: [] },
  ],
  renamePhase: (phases: Phases, id: string, title: string) =>
    changePhase(phases, id, () => ({ title })),
  movePhase: (phases: Phases, id: string, step: Step) =>
    moved(phases, id, step),
  removePhase: (phases: Phases, id: string) =>
    phases.filter((phase) => phase.id !== id),
  addItem: (phases: Phases, phaseId: string, id: string) =>
    changePhase(phases, phaseId, ({ items }) => ({
      items: [...items, { id, challenge: "", response: "" }],
    })),
  changeItem: (phases: Phases, item: ChecklistItem) =>
    changeItems(phases, item.id, (items) =>
      items.map((other) => (other.id === item.id ? item : other)),
    ),
  moveItem: (phases: Phases, id: string, step: Step) =>
    changeItems(phases, id, (items) => moved(items, id, step)),
  removeItem: (phases: Phases, id: string) =>
    changeItems(phases, id, (items) => items.filter((item) => item.id !== id)),
} satisfies Record<
  string,
  (phases: Phases, ...details: never[]) => ChecklistPhase[]
>;

type EditPhases = (edit: (phases: Phases) => ChecklistPhase[]) => void;

export { checkChecklist, edits };
export type { EditPhases, Step };
