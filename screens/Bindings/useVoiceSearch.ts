import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useRef, useState } from "react";
import { useAppActive } from "../../components/hooks/useAppActive";
import { SPEECH_HINTS } from "../../utils/bindings/vocabulary";
import {
  LASTING_PROBLEMS,
  type VoiceProblem,
} from "../../utils/bindings/voice";
import { speech } from "../../utils/device/speech";

interface VoiceSearch {
  listening: boolean;
  disabled: boolean;
  /** The problem to show, until it is dismissed. */
  problem: VoiceProblem | null;
  start: () => Promise<void>;
  /** Stops listening and dismisses the message. */
  stop: () => void;
  downloadModel: () => void;
}

const useVoiceSearch = (onWords: (words: string) => void): VoiceSearch => {
  const [listening, setListening] = useState(false);
  const [problem, setProblem] = useState<VoiceProblem | null>(null);
  const [blockedBy, setBlockedBy] = useState<VoiceProblem | null>(null);
  const cancel = useRef<(() => void) | null>(null);
  const active = useAppActive();

  const end = useCallback((found: VoiceProblem | null) => {
    cancel.current = null;
    setListening(false);
    setProblem(found);
    if (found && LASTING_PROBLEMS.includes(found)) setBlockedBy(found);
  }, []);

  const stop = useCallback(() => {
    cancel.current?.();
    end(null);
  }, [end]);

  const start = async (): Promise<void> => {
    let cancelled = false;
    cancel.current = () => void (cancelled = true);
    setListening(true);
    setProblem(null);
    try {
      const ready = await speech.prepare();
      if (cancelled) return;
      if ("problem" in ready) end(ready.problem);
      else
        cancel.current = speech.listen({
          locale: ready.locale,
          hints: SPEECH_HINTS,
          onWords,
          onEnd: end,
        });
    } catch {
      end("failed");
    }
  };

  useFocusEffect(useCallback(() => stop, [stop]));

  // The pilot may come back from the system's settings with the permission granted.
  useEffect(() => {
    if (!active || blockedBy !== "denied") return;
    void speech.isPermitted().then((permitted) => {
      if (!permitted) return;
      setBlockedBy(null);
      setProblem(null);
    });
  }, [active, blockedBy]);

  const downloadModel = (): void => {
    speech.downloadModel().then(
      () => setProblem("downloading"),
      () => setProblem("failed"),
    );
  };

  return {
    listening,
    disabled: blockedBy !== null,
    problem,
    start,
    stop,
    downloadModel,
  };
};

export { useVoiceSearch };
