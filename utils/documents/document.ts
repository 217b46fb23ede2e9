import { lineRule } from "../text/lineRule";

type DocumentKind = "pdf" | "plan";

interface StoredDocument {
  id: string;
  kind: DocumentKind;
  title: string;
  /** Generated, and relative: the app's folder moves when iOS updates it. */
  fileName: string;
  sizeBytes: number;
  importedAt: number;
  lastPage: number;
}

/** A file that was picked, opened, shared or dropped. Whatever is missing is asked of the file store. */
interface IncomingFile {
  uri: string;
  name?: string | null;
  size?: number | null;
}

/** The app's own folder of documents. */
interface FileStore {
  describe: (
    file: IncomingFile,
  ) => Promise<{ name: string | null; size: number }>;
  freeBytes: () => Promise<number | null>;
  /** Gives the number of bytes copied. */
  copyIn: (
    uri: string,
    fileName: string,
    onBytes: (copied: number) => void,
  ) => Promise<number>;
  read: (fileName: string, most: number) => Promise<Uint8Array>;
  /** A file that is not there is no error. */
  remove: (fileName: string) => Promise<void>;
  list: () => Promise<string[]>;
  /** Lets go of an incoming file. Where the system handed over a copy, that is deleted. */
  release: (uri: string) => void;
  /** The handed-over copies that are on disk now. */
  listHandedOver: () => string[];
}

const DOCUMENT_BYTES_LIMIT = 200 * 1024 * 1024;
const TITLE_LIMIT = 120;
const titleRule = lineRule("Name", TITLE_LIMIT);

const formatSize = (bytes: number): string =>
  bytes < 1e6
    ? `${Math.max(1, Math.round(bytes / 1e3))} KB`
    : `${(bytes / 1e6).toFixed(1)} MB`;

export { DOCUMENT_BYTES_LIMIT, formatSize, TITLE_LIMIT, titleRule };
export type { DocumentKind, FileStore, IncomingFile, StoredDocument };
