import { requireOptionalNativeModule } from "expo";

/** Our native module, in modules/copilot-system. */
interface SystemModule {
  /** iOS: the English locales that can be recognised without a server. */
  onDeviceSpeechLocales(): Promise<string[]>;
  /** iOS: makes Core Spotlight hold exactly these items. Android has no system search to fill. */
  replaceSearchItems(
    items: { id: string; title: string; detail: string }[],
  ): Promise<void>;
}

const ABSENT: SystemModule = {
  onDeviceSpeechLocales: async () => [],
  replaceSearchItems: async () => undefined,
};

const systemModule =
  requireOptionalNativeModule<SystemModule>("CopilotSystem") ?? ABSENT;

export { systemModule };
