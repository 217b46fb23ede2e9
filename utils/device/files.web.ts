import type { FileStore } from "../documents/document";

// The browser's private file system, which outlasts a reload.
const folder = async (): Promise<FileSystemDirectoryHandle> =>
  (await navigator.storage.getDirectory()).getDirectoryHandle("library", {
    create: true,
  });
const stored = async (fileName: string): Promise<File> =>
  (await (await folder()).getFileHandle(fileName)).getFile();

const files: FileStore = {
  describe: async ({ name, size }) => ({ name: name ?? null, size: size ?? 0 }),

  freeBytes: async () => {
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  copyIn: async (uri, fileName, onBytes) => {
    const { body } = await fetch(uri);
    const target = await (
      await folder()
    ).getFileHandle(fileName, { create: true });
    let copied = 0;
    const counter = new TransformStream<Uint8Array, Uint8Array>({
      transform: (chunk, next) => {
        onBytes((copied += chunk.length));
        next.enqueue(chunk);
      },
    });
    await body?.pipeThrough(counter).pipeTo(await target.createWritable());
    return copied;
  },

  read: async (fileName, most) =>
    new Uint8Array(await (await stored(fileName)).slice(0, most).arrayBuffer()),

  remove: async (fileName) => {
    if ((await files.list()).includes(fileName))
      await (await folder()).removeEntry(fileName);
  },

  list: async () => Array.fromAsync((await folder()).keys()),
  release: (uri) => URL.revokeObjectURL(uri),
  listHandedOver: () => [],
};

/** The caller revokes it. */
const storedFileUri = async (fileName: string): Promise<string> =>
  URL.createObjectURL(await stored(fileName));

export { files, storedFileUri };
