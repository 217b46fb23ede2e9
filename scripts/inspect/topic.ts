/** Yields one answer per request, taken from the arguments or from the lines of standard input. */
type Topic = (
  args: string[],
  lines: () => AsyncIterable<string>,
) => AsyncIterable<unknown>;

export type { Topic };
