import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

const subscribe = (onChange: () => void): (() => void) => {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
};

/** False while the app is in the background. */
const useAppActive = (): boolean =>
  useSyncExternalStore(subscribe, () => AppState.currentState !== "background");

export { useAppActive };
