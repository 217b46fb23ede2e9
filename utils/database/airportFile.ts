import { explain } from "../text/explain";
import type { Sql } from "./sql";
import type { UserDatabase } from "./userDatabase";

interface DatabaseFiles {
  open: (name: string) => Promise<Sql & { closeAsync: () => Promise<void> }>;
  copyIn: (name: string, assetId: number) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

interface BundledAirports {
  assetId: number;
  hash: string;
}

/** The seal is the last thing in the file, so a copy that was cut short anywhere cannot show it. */
const openSealed = async (
  files: Pick<DatabaseFiles, "open">,
  name: string,
  hash: string,
): Promise<Sql> => {
  const connection = await files.open(name);
  try {
    const [seal] = await connection.getAllAsync<{ hash: string }>(
      "SELECT hash FROM seal",
      [],
    );
    if (seal?.hash !== hash) throw new Error("The copy is incomplete.");
    await connection.execAsync("PRAGMA query_only = ON");
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
};

/** Opens this release's airports. It copies them from the app when they are new or damaged, and removes older copies. */
const openAirportFile = async (
  files: DatabaseFiles,
  user: UserDatabase,
  { assetId, hash }: BundledAirports,
): Promise<Sql> => {
  const name = `airports-${hash}.db`;
  const copies = await user.read((sql) =>
    sql.getAllAsync<{ name: string }>("SELECT name FROM airport_files", []),
  );
  const intact =
    copies.some((copy) => copy.name === name) &&
    (await openSealed(files, name, hash).catch(() => null));
  if (intact) return intact;

  // A listed copy may never have reached the disk.
  for (const copy of copies)
    await files.remove(copy.name).catch(() => undefined);
  await user.write(async (sql) => {
    await sql.runAsync("DELETE FROM airport_files", []);
    await sql.runAsync("INSERT INTO airport_files VALUES (?)", [name]);
  });
  try {
    await files.copyIn(name, assetId);
    return await openSealed(files, name, hash);
  } catch (error) {
    throw new Error(
      `The airport data couldn't be unpacked. It needs 10 MB of free storage. ${explain(error)}`,
    );
  }
};

export { openAirportFile, openSealed };
export type { DatabaseFiles };
