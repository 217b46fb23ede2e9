import { requireOptionalNativeModule } from "expo";

/** Our native module, in modules/copilot-system. */
interface SystemModule {
  /** iOS: the English locales that can be recognised without a server. */
  onDeviceSpeechLocales(): Promise<string[]>;
}

const ABSENT: SystemModule = {
  onDeviceSpeechLocales: async () => [],
};

const systemModule =
  requireOptionalNativeModule<SystemModule>("CopilotSystem") ?? ABSENT;

export { systemModule };
