import { Directory, File, Paths } from "expo-file-system";
import { Platform } from "react-native";
import { DOCUMENT_BYTES_LIMIT, type FileStore } from "../documents/document";
import { systemModule } from "./systemModule";

const PROGRESS_MS = 150;

const folder = (): Directory => new Directory(Paths.document, "library");
const stored = (fileName: string): File => new File(folder(), fileName);
const entriesOf = (directory: Directory): (Directory | File)[] =>
  directory.exists ? directory.list() : [];

const files: FileStore = {
  describe: async ({ uri, name, size }) => {
    if (name && size) return { name, size };
    // An Android content URI says nothing about its file; only its provider knows.
    if (uri.startsWith("content:"))
      return systemModule.describeContent(uri, DOCUMENT_BYTES_LIMIT + 1);
    const file = new File(uri);
    return { name: name ?? file.name, size: file.size };
  },

  freeBytes: async () => Paths.availableDiskSpace,

  // The system copies, so the bytes never pass through JavaScript. Progress is the copy's size so far.
  copyIn: async (uri, fileName, onBytes) => {
    folder().create({ idempotent: true });
    const progress = setInterval(
      () => onBytes(stored(fileName).size),
      PROGRESS_MS,
    );
    try {
      await new File(uri).copy(stored(fileName));
    } finally {
      clearInterval(progress);
    }
    return stored(fileName).size;
  },

  read: async (fileName, most) => {
    const file = stored(fileName);
    if (file.size <= most) return file.bytes();
    const handle = file.open();
    try {
      return await handle.readBytes(most);
    } finally {
      handle.close();
    }
  },

  remove: async (fileName) => {
    if (stored(fileName).exists) stored(fileName).delete();
  },

  list: async () => entriesOf(folder()).map(({ name }) => name),

  // iOS always hands over a copy, because the app does not open documents in place. Android lends the original.
  release: (uri) => {
    if (Platform.OS !== "ios") return;
    try {
      new File(uri).delete();
    } catch {
      // It is gone already, or the next launch's sweep gets it.
    }
  },

  listHandedOver: () =>
    [
      new Directory(Paths.document, "Inbox"),
      new Directory(Paths.cache, "Dropped"),
    ]
      .flatMap(entriesOf)
      .map(({ uri }) => uri),
};

/** Where the PDF view finds a stored file. */
const storedFileUri = async (fileName: string): Promise<string> =>
  stored(fileName).uri;

export { files, storedFileUri };
