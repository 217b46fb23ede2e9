import type {
  NavigationContainerRefWithCurrent,
  ParamListBase,
} from "@react-navigation/native";
import { useEffect } from "react";
import { useFeedback } from "../components/context/FeedbackProvider";
import { useImporter } from "../components/context/ImportProvider";
import { useDatabase } from "../components/context/StorageProvider";
import { createQueue } from "../utils/async/queue";
import {
  publishShortcuts,
  watchOutsideEvents,
} from "../utils/device/outsideEvents";

// Well after the bindings list is usable.
const HOUSEKEEPING_DELAY_MS = 2000;

/** Once navigation is ready, follows quick actions, search results and incoming files, and tidies up after launch. */
const useOutsideEvents = (
  navigation: NavigationContainerRefWithCurrent<ParamListBase>,
  ready: boolean,
): void => {
  const database = useDatabase();
  const importer = useImporter();
  const { complain } = useFeedback();

  useEffect(() => {
    if (!ready) return undefined;
    const inOrder = createQueue();
    const watch = watchOutsideEvents((events) => {
      importer.importFiles(
        events
          .filter(({ type }) => type === "file")
          .map(({ value }) => ({ uri: value })),
      );
      // Of events that came together, only the newest still says where the pilot wants to be.
      const newest = events.at(-1);
      if (!newest) return;
      inOrder(async () => {
        const link = await (
          await import("./destinations")
        ).destinationOf(newest, database);
        if (link) navigation.navigate("Tabs", link, { pop: true });
      }).catch(complain("Couldn't open that"));
    });

    // Each of these runs again at the next launch, so a failure is not worth a message.
    const housekeeping = setTimeout(() => {
      void Promise.allSettled([
        publishShortcuts(),
        import("../utils/device/systemSearch").then(({ indexChecklists }) =>
          indexChecklists(database),
        ),
        importer.sweep(watch.drain),
      ]);
    }, HOUSEKEEPING_DELAY_MS);

    return () => {
      watch.stop();
      clearTimeout(housekeeping);
    };
  }, [ready, navigation, database, importer, complain]);
};

export { useOutsideEvents };
