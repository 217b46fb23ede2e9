const VOICE_MESSAGES = {
  denied: "Voice search needs microphone permission. You can still type.",
  unsupported:
    "This device can't recognise English without sending your voice away, so voice search is off. You can still type.",
  needsModel:
    "Voice search needs the system's English speech model, which isn't on this device yet.",
  downloading:
    "The speech model is on its way. Tap the microphone once it has arrived.",
  browser: "Voice search needs the phone app. You can still type.",
  silence: "Didn't hear anything. Tap the microphone and try again.",
  interrupted: "Listening was interrupted. Tap the microphone to try again.",
  failed: "Voice search didn't work this time. Try again, or type.",
};

type VoiceProblem = keyof typeof VOICE_MESSAGES;

/** Another tap would not help with these. */
const LASTING_PROBLEMS: readonly VoiceProblem[] = [
  "denied",
  "unsupported",
  "browser",
];

interface Listening {
  locale: string;
  hints: string[];
  /** Called with everything heard so far. */
  onWords: (words: string) => void;
  onEnd: (problem: VoiceProblem | null) => void;
}

interface Speech {
  /** Finds an on-device recogniser and asks for permission. */
  prepare: () => Promise<{ locale: string } | { problem: VoiceProblem }>;
  isPermitted: () => Promise<boolean>;
  downloadModel: () => Promise<void>;
  /** Returns a function that stops listening without calling onEnd. */
  listen: (listening: Listening) => () => void;
}

export { LASTING_PROBLEMS, VOICE_MESSAGES };
export type { Speech, VoiceProblem };
