import { requireOptionalNativeModule } from "expo";

/** Something that reached the app from outside. `value` is a shortcut's id, a checklist's id or a file's URI. */
interface OutsideEvent {
  type: "shortcut" | "search" | "file";
  value: string;
}

/** Our native module, in modules/copilot-system. */
interface SystemModule {
  /** Empties the native queue, which holds events from before JavaScript started. */
  takeEvents(): OutsideEvent[];
  addListener(event: "onEventQueued", listener: () => void): { remove(): void };
  /** iOS: the locales that can be recognised without a server. */
  onDeviceSpeechLocales(): Promise<string[]>;
  /** iOS: makes Core Spotlight hold exactly these items. */
  replaceSearchItems(
    items: { id: string; title: string; detail: string }[],
  ): Promise<void>;
  /** Android: a content URI's name and size. Where the provider gives no size, it is counted up to `most`. */
  describeContent(
    uri: string,
    most: number,
  ): Promise<{ name: string | null; size: number }>;
}

const ABSENT: SystemModule = {
  takeEvents: () => [],
  addListener: () => ({ remove: () => undefined }),
  onDeviceSpeechLocales: async () => [],
  replaceSearchItems: async () => undefined,
  describeContent: async () => ({ name: null, size: 0 }),
};

const SYSTEM_MODULE_NAME = "CopilotSystem";
const linked = requireOptionalNativeModule<SystemModule>(SYSTEM_MODULE_NAME);
const systemModule = linked ?? ABSENT;
const hasSystemModule = linked !== null;

export { hasSystemModule, SYSTEM_MODULE_NAME, systemModule };
export type { OutsideEvent };
