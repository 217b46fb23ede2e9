// Long enough for the page that a reload replaces to let go.
const PATIENCE_MS = 1500;

let claimed = false;

/** Only one tab can open the database. This one holds a lock until it closes. */
const claimStorage = async (): Promise<void> => {
  if (claimed) return;
  if (!window.isSecureContext)
    throw new Error(
      "Browsers store data only for pages on https or localhost.",
    );
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request(
        "copilot-storage",
        { signal: AbortSignal.timeout(PATIENCE_MS) },
        () => {
          resolve();
          return new Promise(() => undefined);
        },
      )
      .catch(() =>
        reject(
          new Error(
            "The app is open in another tab. Close that tab, then try again.",
          ),
        ),
      );
  });
  claimed = true;
};

export { claimStorage };
