import { Platform } from "react-native";
import { createQueue } from "../async/queue";
import { listChecklists } from "../checklists/library";
import type { UserDatabase } from "../database/userDatabase";
import { systemModule } from "./systemModule";

const enqueue = createQueue();

/**
 * Makes the system's search index hold exactly today's checklists. It runs at each launch too, so a
 * failure heals itself and must not fail the save that called it.
 */
const indexChecklists = (database: UserDatabase): Promise<void> =>
  enqueue(async () => {
    // Only iOS has a system search that apps can fill.
    if (Platform.OS !== "ios") return;
    const checklists = await listChecklists(database);
    await systemModule.replaceSearchItems(
      checklists.map(({ id, aircraft, builtIn }) => ({
        id,
        title: aircraft,
        detail: builtIn ? "Built-in checklist" : "Your checklist",
      })),
    );
  }).catch(() => undefined);

export { indexChecklists };
