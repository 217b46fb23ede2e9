import { type Link, links } from "../screens/links";
import { listChecklists } from "../utils/checklists/library";
import { readLastVisited } from "../utils/database/checklistQueries";
import type { UserDatabase } from "../utils/database/userDatabase";
import type { OutsideEvent } from "../utils/device/systemModule";

/** A checklist's run, or the list when that checklist is gone. */
const checklistLink = async (
  database: UserDatabase,
  id: string | null,
): Promise<Link> =>
  id !== null &&
  (await listChecklists(database)).some((checklist) => checklist.id === id)
    ? links.checklist(id)
    : links.checklists();

/** Where an outside event leads. A shortcut that this release does not know leads nowhere. */
const destinationOf = async (
  { type, value }: OutsideEvent,
  database: UserDatabase,
): Promise<Link | null> => {
  if (type === "file") return links.documents();
  if (type === "search") return checklistLink(database, value);
  switch (value) {
    case "searchBindings":
      return links.bindingSearch();
    case "nearbyAirports":
      return links.map({ openNearby: true });
    case "weather":
      return links.weather();
    case "lastChecklist":
      return checklistLink(database, await readLastVisited(database));
    default:
      return null;
  }
};

export { destinationOf };
