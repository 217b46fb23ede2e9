import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { explain } from "../../utils/text/explain";
import { useFeedback } from "../context/FeedbackProvider";

interface EditorExit {
  busy: boolean;
  failure: string | null;
  /** Runs a write and leaves the editor. If it fails, the editor stays, with what was typed. */
  finish: <Result>(
    write: () => Promise<Result>,
    leave?: (result: Result) => void,
  ) => Promise<void>;
}

/** The ways out of an editor: a write that went through, or a confirmed discard. */
const useEditorExit = (unsaved: boolean): EditorExit => {
  const navigation = useNavigation();
  const { ask } = useFeedback();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const stage = useRef<"editing" | "writing" | "written">("editing");

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (stage.current === "written") leave();
    else
      ask({
        title: "Discard your changes?",
        detail: "They have not been saved.",
        confirmLabel: "Discard",
        onConfirm: leave,
      });
  });

  const finish: EditorExit["finish"] = async (
    write,
    leave = () => navigation.goBack(),
  ) => {
    // A second tap can land before the button is disabled.
    if (stage.current !== "editing") return;
    stage.current = "writing";
    setBusy(true);
    try {
      const result = await write();
      stage.current = "written";
      leave(result);
    } catch (error) {
      stage.current = "editing";
      setFailure(`Couldn't save. ${explain(error)}`);
      setBusy(false);
    }
  };

  return { busy, failure, finish };
};

export { useEditorExit };
