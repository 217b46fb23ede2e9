import { deleteDocumentRow, readDocuments } from "../database/documentQueries";
import type { UserDatabase } from "../database/userDatabase";
import type { FileStore, StoredDocument } from "./document";

/** The row goes first, with its plan and route. A file that then stays behind is swept at the next launch. */
const deleteDocument = async (
  database: UserDatabase,
  files: FileStore,
  { id, fileName }: StoredDocument,
): Promise<void> => {
  await deleteDocumentRow(database, id);
  await files.remove(fileName).catch(() => undefined);
};

/** Removes the files that an interrupted import or delete left. It must not run during an import. */
const sweepStrayFiles = async (
  database: UserDatabase,
  files: FileStore,
): Promise<void> => {
  const kept = new Set(
    (await readDocuments(database)).map(({ fileName }) => fileName),
  );
  for (const fileName of await files.list())
    if (!kept.has(fileName)) await files.remove(fileName);
};

export { deleteDocument, sweepStrayFiles };
