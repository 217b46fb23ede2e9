import { selectionAsync } from "expo-haptics";

/** A light tap, on devices that can give one. */
const feelTick = (): void => void selectionAsync().catch(() => undefined);

export { feelTick };
