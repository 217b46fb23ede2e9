import type { StaticScreenProps } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import KeyPad from "../../components/Bindings/KeyPad";
import ActionButton from "../../components/common/ActionButton";
import Card from "../../components/common/Card";
import EditorPage from "../../components/common/EditorPage";
import Field from "../../components/common/Field";
import Segments from "../../components/common/Segments";
import Suggestions from "../../components/common/Suggestions";
import { useFeedback } from "../../components/context/FeedbackProvider";
import { useSettings } from "../../components/context/SettingsProvider";
import {
  useBindings,
  useBindingWrites,
} from "../../components/hooks/useBindings";
import { useEditorExit } from "../../components/hooks/useEditorExit";
import {
  type BindingFields,
  type KeyBinding,
  sameFields,
  type Simulator,
  SIMULATORS,
} from "../../utils/bindings/binding";
import { bindingsFor } from "../../utils/bindings/catalogue";
import {
  checkBinding,
  clashWarning,
  fieldsFromSearch,
} from "../../utils/bindings/editing";

type BindingEditorScreenProps = StaticScreenProps<
  { binding: KeyBinding } | { sim: Simulator; search?: string }
>;

const BindingEditorScreen = ({
  route: { params },
}: BindingEditorScreenProps): ReactElement => {
  const { xplaneVersion } = useSettings();
  const { tell, complain } = useFeedback();
  const all = useBindings().data?.all;
  const writes = useBindingWrites();

  const editing = "binding" in params ? params.binding : undefined;
  const [initial] = useState<BindingFields>(
    "binding" in params
      ? params.binding
      : fieldsFromSearch(params.sim, params.search),
  );
  const [fields, setFields] = useState(initial);
  const [attempted, setAttempted] = useState(false);
  const { busy, failure, finish } = useEditorExit(!sameFields(fields, initial));

  const list = useMemo(
    () => bindingsFor(all ?? [], fields.sim, xplaneVersion),
    [all, fields.sim, xplaneVersion],
  );
  const categories = useMemo(
    () => [...new Set(list.map(({ category }) => category))],
    [list],
  );
  const warning = useMemo(
    () => clashWarning(list, fields.keys, editing),
    [list, fields.keys, editing],
  );
  const { value, errors } = checkBinding(fields, categories);

  const set = (name: keyof BindingFields) => (text: string) =>
    setFields((current) => ({ ...current, [name]: text }));
  // A field that is still empty is not scolded before the first Save.
  const field = (
    name: keyof BindingFields,
  ): {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  } => ({
    value: fields[name],
    error: attempted || fields[name] !== "" ? errors?.[name] : undefined,
    onChangeText: set(name),
  });

  const save = (): void => {
    setAttempted(true);
    if (!value) return;
    void finish(async () => {
      await writes.save(value, editing?.id);
      // A new or moved row may be far down the list, or in another simulator's.
      if (value.sim !== editing?.sim || value.category !== editing.category)
        tell(`Saved under ${value.category} in ${SIMULATORS[value.sim]}`);
    });
  };

  const remove = (binding: KeyBinding): Promise<void> =>
    finish(async () => {
      await writes.remove(binding);
      tell(`Deleted “${binding.action}”`, () =>
        writes.save(binding, binding.id).catch(complain("Couldn't undo")),
      );
    });

  return (
    <EditorPage
      onSave={save}
      busy={busy}
      actions={
        editing && (
          <>
            <ActionButton
              tone="danger"
              label="Delete"
              onPress={() => remove(editing)}
            />
            {editing.builtIn && (
              <ActionButton
                tone="secondary"
                label="Reset to default"
                onPress={() => finish(() => writes.reset(editing.id))}
              />
            )}
          </>
        )
      }
      invalid={attempted && errors !== null}
      failure={failure}
      warning={warning}
    >
      <Card>
        <Segments
          label="Simulator"
          options={SIMULATORS}
          value={fields.sim}
          onChange={set("sim")}
        />
        <Field label="Category" {...field("category")} />
        <Suggestions
          options={categories}
          value={fields.category}
          onPick={set("category")}
        />
        <Field label="Action" {...field("action")} />
        <Field
          label="Keys"
          autoCapitalize="none"
          autoCorrect={false}
          {...field("keys")}
        />

        <KeyPad keys={fields.keys} onChange={set("keys")} />
      </Card>
    </EditorPage>
  );
};

export default BindingEditorScreen;
