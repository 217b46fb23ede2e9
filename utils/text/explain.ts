/** The sentence to show for anything that was thrown. */
const explain = (error: unknown): string =>
  typeof error === "object" && error !== null && "message" in error
    ? String(error.message)
    : String(error);

export { explain };
