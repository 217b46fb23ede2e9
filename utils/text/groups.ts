interface Group<Row> {
  title: string;
  rows: Row[];
}

/** Groups rows under titles, in the order that each title first appears. */
const groupRows = <Row>(
  rows: readonly Row[],
  titleOf: (row: Row) => string,
): Group<Row>[] => {
  const groups = new Map<string, Group<Row>>();
  for (const row of rows) {
    const title = titleOf(row);
    const group = groups.get(title);
    if (group) group.rows.push(row);
    else groups.set(title, { title, rows: [row] });
  }
  return [...groups.values()];
};

/** The title in use that differs from this one only by case, so that no twin group appears. */
const existingTitle = (title: string, titles: readonly string[]): string =>
  titles.find((other) => other.toLowerCase() === title.toLowerCase()) ?? title;

export { existingTitle, groupRows };
export type { Group };
