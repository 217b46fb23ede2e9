import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useCallback, useState } from "react";
import { v4 as newId } from "uuid";
import PhaseEditor from "../../components/Checklists/PhaseEditor";
import ActionButton from "../../components/common/ActionButton";
import Card from "../../components/common/Card";
import EditorPage from "../../components/common/EditorPage";
import Field from "../../components/common/Field";
import Label from "../../components/common/Label";
import Suggestions from "../../components/common/Suggestions";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useEditorExit } from "../../components/hooks/useEditorExit";
import type {
  Checklist,
  ChecklistContent,
} from "../../utils/checklists/checklist";
import {
  checkChecklist,
  type EditPhases,
  edits,
} from "../../utils/checklists/draft";
import { links, useFollow } from "../links";
import { useChecklists, useChecklistWrites } from "./useChecklists";

const blankChecklist = (): ChecklistContent => ({
  aircraft: "",
  aircraftType: "",
  phases: [{ id: newId(), title: "Preflight", items: [] }],
});

const ChecklistEditorScreen = ({
  route: {
    params: { checklist },
  },
}: StaticScreenProps<{ checklist?: Checklist }>): ReactElement => {
  const follow = useFollow();
  const { ask } = useFeedback();
  const writes = useChecklistWrites();
  const types = [
    ...new Set(useChecklists().data?.map(({ aircraftType }) => aircraftType)),
  ];

  const [initial] = useState<ChecklistContent>(checklist ?? blankChecklist);
  const [content, setContent] = useState(initial);
  const [openItem, setOpenItem] = useState<string | null>(null);
  const [attempted, setAttempted] = useState(false);
  const { busy, failure, finish } = useEditorExit(content !== initial);
  const errors = attempted ? checkChecklist(content, types).errors : null;

  const edit = useCallback<EditPhases>(
    (change) =>
      setContent((current) => ({ ...current, phases: change(current.phases) })),
    [setContent],
  );
  const setType = (aircraftType: string): void =>
    setContent({ ...content, aircraftType });

  const save = (): void => {
    setAttempted(true);
    const { value } = checkChecklist(content, types);
    if (value)
      void finish(
        () => writes.save(value, checklist),
        (id) => follow(links.checklist(id)),
      );
  };

  const askToDelete = ({ id, aircraft }: Checklist): void =>
    ask({
      title: `Delete “${aircraft}”?`,
      detail: "This cannot be undone.",
      confirmLabel: "Delete checklist",
      onConfirm: () =>
        finish(
          () => writes.remove(id),
          () => follow(links.checklists()),
        ),
    });

  return (
    <EditorPage
      onSave={save}
      busy={busy}
      invalid={errors !== null}
      failure={failure}
      actions={
        checklist &&
        !checklist.builtIn && (
          <ActionButton
            tone="danger"
            label="Delete"
            onPress={() => askToDelete(checklist)}
          />
        )
      }
    >
      <Card>
        {checklist?.builtIn && (
          <Label kind="caption">
            Saving makes your own copy. The built-in checklist stays as it is.
          </Label>
        )}
        <Field
          label="Aircraft name"
          value={content.aircraft}
          error={errors?.aircraft}
          onChangeText={(aircraft) => setContent({ ...content, aircraft })}
        />
        <Field
          label="Type"
          value={content.aircraftType}
          error={errors?.aircraftType}
          onChangeText={setType}
        />
        <Suggestions
          options={types}
          value={content.aircraftType}
          onPick={setType}
        />
      </Card>
      {content.phases.map((phase, place) => (
        <PhaseEditor
          key={phase.id}
          phase={phase}
          openItem={openItem}
          errorAt={(path) => errors?.[`phases.${place}.${path}`]}
          first={place === 0}
          last={place === content.phases.length - 1}
          onOpenItem={setOpenItem}
          edit={edit}
        />
      ))}
      <ActionButton
        tone="secondary"
        icon="plus"
        label="Add phase"
        onPress={() => edit((phases) => edits.addPhase(phases, newId()))}
      />
    </EditorPage>
  );
};

export default ChecklistEditorScreen;
