import * as QuickActions from "expo-quick-actions";
import { Platform } from "react-native";
import shortcuts from "./shortcuts.json";
import { type OutsideEvent, systemModule } from "./systemModule";

// The library never clears `initial`, so it would replay with every new listener.
const handled = new WeakSet<object>();

/** Delivers every outside event once: first those that were waiting, then new ones as they come. */
const watchOutsideEvents = (
  onEvents: (events: OutsideEvent[]) => void,
): { drain: () => void; stop: () => void } => {
  const drain = (): void => onEvents(systemModule.takeEvents());
  const subscriptions = [systemModule.addListener("onEventQueued", drain)];

  // On iOS the library loses a cold start's action, so all of them come through our queue instead.
  if (Platform.OS === "android") {
    const deliver = ({ id }: QuickActions.Action): void =>
      onEvents([{ type: "shortcut", value: id }]);
    subscriptions.push(QuickActions.addListener(deliver));
    const { initial } = QuickActions;
    if (initial && !handled.has(initial)) {
      handled.add(initial);
      deliver(initial);
    }
  }

  drain();
  return {
    drain,
    stop: () => subscriptions.forEach((subscription) => subscription.remove()),
  };
};

/** iOS has the menu from its Info.plist, even before the first launch. Android must be told. */
const publishShortcuts = async (): Promise<void> => {
  if (Platform.OS === "android")
    await QuickActions.setItems(
      shortcuts.map(({ id, title }) => ({ id, title, icon: "shortcut" })),
    );
};

export { publishShortcuts, watchOutsideEvents };
