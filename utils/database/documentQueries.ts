import type { StoredDocument } from "../documents/document";
import type { FlightPlan } from "../plans/plan";
import { insertPlan } from "./planQueries";
import type { UserDatabase } from "./userDatabase";

const readDocuments = (database: UserDatabase): Promise<StoredDocument[]> =>
  database.read((sql) =>
    sql.getAllAsync<StoredDocument>(
      `SELECT id, kind, title, file_name AS fileName, size_bytes AS sizeBytes, imported_at AS importedAt, last_page AS lastPage
       FROM documents ORDER BY rowid DESC`,
      [],
    ),
  );

const insertDocument = (
  database: UserDatabase,
  {
    id,
    kind,
    title,
    fileName,
    sizeBytes,
    importedAt,
    lastPage,
  }: StoredDocument,
  plan: FlightPlan | null,
): Promise<void> =>
  database.write(async (sql) => {
    await sql.runAsync("INSERT INTO documents VALUES (?, ?, ?, ?, ?, ?, ?)", [
      id,
      kind,
      title,
      fileName,
      sizeBytes,
      importedAt,
      lastPage,
    ]);
    if (plan) await insertPlan(sql, id, plan);
  });

const storeTitle = (
  database: UserDatabase,
  id: string,
  title: string,
): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("UPDATE documents SET title = ? WHERE id = ?", [title, id]),
  );

const storeLastPage = (
  database: UserDatabase,
  id: string,
  page: number,
): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("UPDATE documents SET last_page = ? WHERE id = ?", [page, id]),
  );

const deleteDocumentRow = (
  database: UserDatabase,
  id: string,
): Promise<unknown> =>
  database.write((sql) =>
    sql.runAsync("DELETE FROM documents WHERE id = ?", [id]),
  );

export {
  deleteDocumentRow,
  insertDocument,
  readDocuments,
  storeLastPage,
  storeTitle,
};
