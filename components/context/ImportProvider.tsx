import { useQueryClient } from "@tanstack/react-query";
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useMemo,
  useRef,
  useState,
} from "react";
import { v4 as newId } from "uuid";
import { createQueue } from "../../utils/async/queue";
import type { IncomingFile } from "../../utils/documents/document";
import type { ImportResult } from "../../utils/documents/importFile";
import { useFeedback } from "./FeedbackProvider";
import { useDatabase } from "./StorageProvider";
import { useRequired } from "./useRequired";

interface ImportStatus {
  progress: { name: string; share: number } | null;
  results: ImportResult[];
}

interface Importer {
  importFiles: (files: readonly IncomingFile[]) => void;
  /** Clears what earlier runs left behind. `drain` first queues any file that is still waiting to be imported. */
  sweep: (drain: () => void) => Promise<void>;
  dismiss: () => void;
}

const DOCUMENTS_KEY = ["documents"];
const IDLE: ImportStatus = { progress: null, results: [] };
const StatusContext = createContext<ImportStatus | null>(null);
const ImporterContext = createContext<Importer | null>(null);

/** Imports files one at a time, wherever they came from. Its code loads on first use. */
const ImportProvider = ({ children }: PropsWithChildren): ReactElement => {
  const database = useDatabase();
  const client = useQueryClient();
  const { complain } = useFeedback();
  const [status, setStatus] = useState(IDLE);
  const waiting = useRef(0);

  const importer = useMemo((): Importer => {
    const enqueue = createQueue();

    const importOne = async (file: IncomingFile): Promise<void> => {
      const [{ importFile }, { files }] = await Promise.all([
        import("../../utils/documents/importFile"),
        import("../../utils/device/files"),
      ]);
      const onProgress = (name: string, share: number): void =>
        setStatus(({ results }) => ({ results, progress: { name, share } }));
      const result = await importFile(file, {
        database,
        files,
        id: newId(),
        onProgress,
      });
      await client.invalidateQueries({ queryKey: DOCUMENTS_KEY });
      setStatus(({ results }) => ({
        results: [...results, result],
        progress: null,
      }));
    };

    return {
      importFiles: (incoming) => {
        if (waiting.current === 0 && incoming.length > 0) setStatus(IDLE);
        waiting.current += incoming.length;
        for (const file of incoming) {
          void enqueue(() => importOne(file))
            .catch(complain("Couldn't import"))
            .finally(() => waiting.current--);
        }
      },
      sweep: async (drain) => {
        const [{ sweepStrayFiles }, { files }] = await Promise.all([
          import("../../utils/documents/storage"),
          import("../../utils/device/files"),
        ]);
        // Listed before the drain, so that a copy which arrives later is not mistaken for a leftover.
        const handedOver = files.listHandedOver();
        drain();
        await enqueue(async () => {
          handedOver.forEach(files.release);
          await sweepStrayFiles(database, files);
        });
      },
      dismiss: () => setStatus(({ progress }) => ({ progress, results: [] })),
    };
  }, [client, complain, database]);

  return (
    <ImporterContext value={importer}>
      <StatusContext value={status}>{children}</StatusContext>
    </ImporterContext>
  );
};

const useImporter = (): Importer => useRequired(ImporterContext);
const useImportStatus = (): ImportStatus => useRequired(StatusContext);

export default ImportProvider;
export { DOCUMENTS_KEY, useImporter, useImportStatus };
