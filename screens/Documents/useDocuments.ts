import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";
import { DOCUMENTS_KEY } from "../../components/context/ImportProvider";
import { useDatabase } from "../../components/context/StorageProvider";
import { SHOWN_PLAN_KEY } from "../../components/hooks/useShownPlan";
import {
  readDocuments,
  storeLastPage,
  storeTitle,
} from "../../utils/database/documentQueries";
import { readShownPlanId } from "../../utils/database/planQueries";
import { files } from "../../utils/device/files";
import type { StoredDocument } from "../../utils/documents/document";
import { deleteDocument } from "../../utils/documents/storage";

interface DocumentWrites {
  rename: (id: string, title: string) => Promise<void>;
  rememberPage: (id: string, page: number) => Promise<void>;
  remove: (document: StoredDocument) => Promise<void>;
}

const useDocuments = (): UseQueryResult<StoredDocument[]> => {
  const database = useDatabase();
  return useQuery({
    queryKey: DOCUMENTS_KEY,
    queryFn: () => readDocuments(database),
  });
};

const useDocumentWrites = (): DocumentWrites => {
  const database = useDatabase();
  const client = useQueryClient();
  const refresh = (): Promise<void> =>
    client.invalidateQueries({ queryKey: DOCUMENTS_KEY });
  return {
    rename: (id, title) => storeTitle(database, id, title).then(refresh),
    rememberPage: (id, page) => storeLastPage(database, id, page).then(refresh),
    remove: async (document) => {
      // Reading the route again would refit the map, so that happens only if this is the one.
      const wasOnMap = (await readShownPlanId(database)) === document.id;
      await deleteDocument(database, files, document);
      if (wasOnMap) client.setQueryData(SHOWN_PLAN_KEY, null);
      await refresh();
    },
  };
};

export { useDocuments, useDocumentWrites };
