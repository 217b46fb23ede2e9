/** A phone runs one copy of the app, so its storage is always free. */
const claimStorage = async (): Promise<void> => undefined;

export { claimStorage };
