import {
  deleteDatabaseAsync,
  importDatabaseFromAssetAsync,
  openDatabaseAsync,
} from "expo-sqlite";
import { explain } from "../text/explain";
import { claimStorage } from "../device/storageClaim";
import type { DatabaseFiles } from "./airportFile";
import { prepareUserDatabase, type UserDatabase } from "./userDatabase";

const USER_DATABASE = "copilot.db";

/** Opens the user's database. Whatever goes wrong, the file is kept as it is. */
const openUserDatabase = async (): Promise<UserDatabase> => {
  await claimStorage();
  const connection = await openDatabaseAsync(USER_DATABASE);
  try {
    return await prepareUserDatabase(connection);
  } catch (error) {
    await connection.closeAsync();
    throw new Error(`${explain(error)}\nNothing was deleted.`);
  }
};

/** The folder of database files, as the bundled airports need it. */
const databaseFiles: DatabaseFiles = {
  open: (name) => openDatabaseAsync(name, { useNewConnection: true }),
  copyIn: (name, assetId) =>
    importDatabaseFromAssetAsync(name, { assetId, forceOverwrite: true }),
  remove: (name) => deleteDatabaseAsync(name),
};

export { databaseFiles, openUserDatabase };
