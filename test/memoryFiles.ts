import type { FileStore } from "../utils/documents/document";

/** A file store in memory, for imports under Node. `outside` holds the incoming files by URI. */
const memoryFiles = (
  outside: Map<string, Uint8Array>,
  stored = new Map<string, Uint8Array>(),
): FileStore => {
  const bytesOf = (files: Map<string, Uint8Array>, key: string): Uint8Array =>
    files.get(key) ?? new Uint8Array();
  return {
    describe: async ({ uri, name, size }) => ({
      name: name ?? null,
      size: size ?? bytesOf(outside, uri).length,
    }),
    freeBytes: async () => null,
    copyIn: async (uri, fileName) =>
      bytesOf(stored.set(fileName, bytesOf(outside, uri)), fileName).length,
    read: async (fileName, most) => bytesOf(stored, fileName).subarray(0, most),
    remove: async (fileName) => void stored.delete(fileName),
    list: async () => [...stored.keys()],
    release: () => undefined,
    listHandedOver: () => [],
  };
};

export { memoryFiles };
