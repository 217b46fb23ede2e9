import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useState,
} from "react";
import { Snackbar } from "react-native-paper";
import { useControlStyles } from "../../styles/common/controlStyles";
import { explain } from "../../utils/text/explain";
import ActionButton from "../common/ActionButton";
import Label from "../common/Label";
import Prompt from "../common/Prompt";
import { useRequired } from "./useRequired";

interface Question {
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm: () => void;
}

interface Message {
  id: number;
  text: string;
  undo?: () => void;
}

interface Feedback {
  /** Asks before something that cannot be taken back. */
  ask: (question: Question) => void;
  tell: (text: string, undo?: () => void) => void;
  /** Makes a handler that reports a rejected promise under this heading. */
  complain: (heading: string) => (error: unknown) => void;
}

const MESSAGE_MS = 7000;
const FeedbackContext = createContext<Feedback | null>(null);

/** The app's one confirmation dialog and one snackbar. */
const FeedbackProvider = ({ children }: PropsWithChildren): ReactElement => {
  const styles = useControlStyles();
  const [question, setQuestion] = useState<Question | null>(null);
  const [message, setMessage] = useState<Message | null>(null);

  const feedback = useMemo((): Feedback => {
    const tell: Feedback["tell"] = (text, undo) =>
      setMessage((last) => ({ id: (last?.id ?? 0) + 1, text, undo }));
    return {
      ask: setQuestion,
      tell,
      complain: (heading) => (error) => tell(`${heading}. ${explain(error)}`),
    };
  }, []);

  const confirm = (): void => {
    setQuestion(null);
    question?.onConfirm();
  };

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && (
        <Prompt
          title={question.title}
          onCancel={() => setQuestion(null)}
          action={
            <ActionButton
              tone="danger"
              label={question.confirmLabel}
              onPress={confirm}
            />
          }
        >
          <Label>{question.detail}</Label>
        </Prompt>
      )}
      {message && (
        <Snackbar
          key={message.id}
          visible
          duration={MESSAGE_MS}
          onDismiss={() => setMessage(null)}
          action={
            message.undo && {
              label: "Undo",
              onPress: message.undo,
              contentStyle: styles.snackbarAction,
            }
          }
          wrapperStyle={styles.snackbar}
        >
          {message.text}
        </Snackbar>
      )}
    </FeedbackContext>
  );
};

const useFeedback = (): Feedback => useRequired(FeedbackContext);

export default FeedbackProvider;
export { useFeedback };
