import { type ReactElement, useState } from "react";
import * as v from "valibot";
import { titleRule } from "../../utils/documents/document";
import { explain } from "../../utils/text/explain";
import ActionButton from "../common/ActionButton";
import Field from "../common/Field";
import Prompt from "../common/Prompt";

interface RenamePromptProps {
  title: string;
  onRename: (title: string) => Promise<void>;
  onDelete: () => void;
  onClose: () => void;
}

const RenamePrompt = ({
  title,
  onRename,
  onDelete,
  onClose,
}: RenamePromptProps): ReactElement => {
  const [typed, setTyped] = useState(title);
  const [error, setError] = useState<string>();

  const save = (): void => {
    const checked = v.safeParse(titleRule, typed);
    if (!checked.success) return setError(checked.issues[0].message);
    onRename(checked.output).then(onClose, (failure) =>
      setError(`Couldn't save. ${explain(failure)}`),
    );
  };

  return (
    <Prompt
      title="Rename or delete"
      onCancel={onClose}
      action={
        <>
          <ActionButton tone="danger" label="Delete" onPress={onDelete} />
          <ActionButton label="Save" onPress={save} />
        </>
      }
    >
      <Field
        label="Name"
        value={typed}
        error={error}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
    </Prompt>
  );
};

export default RenamePrompt;
