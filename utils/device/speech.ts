import { ExpoSpeechRecognitionModule as recogniser } from "expo-speech-recognition";
import { Platform } from "react-native";
import type { Speech, VoiceProblem } from "../bindings/voice";
import { systemModule } from "./systemModule";

// Before Android 13, "on device" is only a preference, and audio may still go to a server.
const ANDROID_13 = 33;
const PREFERRED_LOCALE = "en-US";

const PROBLEMS: Record<string, VoiceProblem> = {
  "not-allowed": "denied",
  "no-speech": "silence",
  "speech-timeout": "silence",
  interrupted: "interrupted",
  "audio-capture": "interrupted",
  busy: "interrupted",
  "language-not-supported": "unsupported",
  "service-not-allowed": "unsupported",
};

const pickEnglish = (locales: readonly string[]): string | undefined => {
  const english = locales.filter((locale) => /^en([-_]|$)/.test(locale));
  const own = Intl.DateTimeFormat().resolvedOptions().locale;
  return (
    [own, PREFERRED_LOCALE].find((locale) => english.includes(locale)) ??
    english[0]
  );
};

const findLocale = async (): Promise<
  { locale: string } | { problem: VoiceProblem }
> => {
  if (Platform.OS === "ios") {
    const locale = pickEnglish(await systemModule.onDeviceSpeechLocales());
    return locale ? { locale } : { problem: "unsupported" };
  }
  if (
    Number(Platform.Version) < ANDROID_13 ||
    !recogniser.supportsOnDeviceRecognition()
  )
    return { problem: "unsupported" };
  const locale = pickEnglish(
    (await recogniser.getSupportedLocales({})).installedLocales,
  );
  return locale ? { locale } : { problem: "needsModel" };
};

/** On-device recognition only: no audio leaves the phone. */
const speech: Speech = {
  prepare: async () => {
    const found = await findLocale();
    if ("problem" in found) return found;
    return (await recogniser.requestMicrophonePermissionsAsync()).granted
      ? found
      : { problem: "denied" };
  },

  isPermitted: async () =>
    (await recogniser.getMicrophonePermissionsAsync()).granted,

  downloadModel: async () => {
    await recogniser.androidTriggerOfflineModelDownload({
      locale: PREFERRED_LOCALE,
    });
  },

  listen: ({ locale, hints, onWords, onEnd }) => {
    let problem: VoiceProblem | null = "silence";
    let heard = false;
    const subscriptions = [
      recogniser.addListener("result", ({ results }) => {
        const words = results[0]?.transcript.trim();
        if (!words) return;
        heard = true;
        problem = null;
        onWords(words);
      }),
      recogniser.addListener("error", ({ error }) => {
        const reported =
          error === "aborted" ? null : (PROBLEMS[error] ?? "failed");
        problem = heard && reported === "silence" ? null : reported;
      }),
      recogniser.addListener("end", () => {
        unsubscribe();
        onEnd(problem);
      }),
    ];
    const unsubscribe = (): void =>
      subscriptions.forEach((subscription) => subscription.remove());

    recogniser.start({
      lang: locale,
      interimResults: true,
      requiresOnDeviceRecognition: true,
      contextualStrings: hints,
      iosTaskHint: "search",
    });
    return () => {
      unsubscribe();
      recogniser.abort();
    };
  },
};

export { speech };
