import { insertDocument } from "../database/documentQueries";
import type { UserDatabase } from "../database/userDatabase";
import { checkPlanSize, PlanError } from "../plans/limits";
import { parsePlan, startsLikePlan } from "../plans/parsePlan";
import type { FlightPlan } from "../plans/plan";
import { PLAN_REFUSED } from "../plans/wording";
import { explain } from "../text/explain";
import { clipLine } from "../text/lineRule";
import {
  DOCUMENT_BYTES_LIMIT,
  type DocumentKind,
  type FileStore,
  formatSize,
  type IncomingFile,
  TITLE_LIMIT,
} from "./document";

interface Refusal {
  heading: string;
  cause: string;
}

interface ImportResult {
  name: string;
  refusal: Refusal | null;
}

interface ImportContext {
  database: UserDatabase;
  files: FileStore;
  /** The new document's id, which is also its file's name. */
  id: string;
  onProgress: (name: string, share: number) => void;
}

class Refused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.heading);
  }
}

const KINDS = new Map<string, DocumentKind>([
  ["pdf", "pdf"],
  ["kml", "plan"],
  ["pln", "plan"],
  ["fms", "plan"],
]);
const UNSUPPORTED = {
  heading: "Unsupported file type",
  cause: "PDF, KML, PLN and FMS files can be imported.",
};
const STORAGE_FULL = "Not enough storage";
const UNNAMED = "Shared file";
const EXTENSION = /\.([a-z]\w{0,7})$/i;
// A PDF's signature may follow up to a kilobyte of other bytes.
const START_BYTES = 2048;
// Room for the database to record the file.
const SPARE_BYTES = 5e6;

const isPdf = (start: Uint8Array): boolean =>
  String.fromCharCode(...start).includes("%PDF-");

/** What can be refused without copying a byte. A name with no extension leaves the kind open. */
const checkBeforeCopy = async (
  files: FileStore,
  name: string | null,
  size: number,
): Promise<DocumentKind | undefined> => {
  const extension = EXTENSION.exec(name ?? "")?.[1].toLowerCase();
  const kind = extension === undefined ? undefined : KINDS.get(extension);
  if (extension !== undefined && !kind) throw new Refused(UNSUPPORTED);
  if (kind === "plan") checkPlanSize(size);
  if (size > DOCUMENT_BYTES_LIMIT)
    throw new Refused({
      heading: "This file is too large",
      cause: "Files up to 200 MB can be imported.",
    });
  const free = await files.freeBytes();
  if (free !== null && free < size + SPARE_BYTES)
    throw new Refused({
      heading: STORAGE_FULL,
      cause: `Free ${formatSize(size + SPARE_BYTES - free)} and try again.`,
    });
  return kind;
};

/** The plan in a copied file, or null for a PDF. */
const readContent = async (
  files: FileStore,
  fileName: string,
  size: number,
  kind: DocumentKind | undefined,
): Promise<FlightPlan | null> => {
  const start = await files.read(fileName, START_BYTES);
  if (kind !== "plan" && isPdf(start)) return null;
  if (kind === "pdf")
    throw new Refused({
      heading: "Couldn't read this PDF",
      cause: "The file is damaged, or is not a PDF.",
    });
  if (!kind && !startsLikePlan(start)) throw new Refused(UNSUPPORTED);
  checkPlanSize(size);
  return parsePlan(await files.read(fileName, size));
};

const titleFor = (name: string | null, plan: FlightPlan | null): string => {
  const route =
    plan?.departure && plan.destination
      ? `${plan.departure} to ${plan.destination}`
      : null;
  return (
    clipLine(name?.replace(EXTENSION, "") ?? "", TITLE_LIMIT) ||
    clipLine(route ?? UNNAMED, TITLE_LIMIT)
  );
};

const refusalFor = (error: unknown): Refusal => {
  if (error instanceof Refused) return error.refusal;
  if (error instanceof PlanError)
    return { heading: PLAN_REFUSED, cause: error.message };
  const cause = explain(error);
  return /ENOSPC|no space|enough space|disk is full|quota/i.test(cause)
    ? { heading: STORAGE_FULL, cause: "Free some space and try again." }
    : { heading: "Couldn't import this file", cause };
};

/**
 * The one way in for every file. The row is written last, so no failure or kill leaves a row without
 * its file; a file without a row is removed here, or by the sweep at the next launch.
 */
const importFile = async (
  incoming: IncomingFile,
  { database, files, id, onProgress }: ImportContext,
): Promise<ImportResult> => {
  const shownName = (name?: string | null): string =>
    clipLine(name ?? "", TITLE_LIMIT) || UNNAMED;
  let name = incoming.name ?? null;
  try {
    const described = await files.describe(incoming);
    const { size } = described;
    name = described.name;
    const kind = await checkBeforeCopy(files, name, size);

    onProgress(shownName(name), 0);
    const sizeBytes = await files.copyIn(incoming.uri, id, (copied) =>
      onProgress(shownName(name), Math.min(1, copied / Math.max(1, size))),
    );
    if (sizeBytes < size) throw new Error("Only part of it could be copied.");

    const plan = await readContent(files, id, sizeBytes, kind);
    await insertDocument(
      database,
      {
        id,
        kind: plan ? "plan" : "pdf",
        title: titleFor(name, plan),
        fileName: id,
        sizeBytes,
        importedAt: Date.now(),
        lastPage: 1,
      },
      plan,
    );
    return { name: shownName(name), refusal: null };
  } catch (error) {
    await files.remove(id).catch(() => undefined);
    return { name: shownName(name), refusal: refusalFor(error) };
  } finally {
    files.release(incoming.uri);
  }
};

export { importFile };
export type { ImportResult };
