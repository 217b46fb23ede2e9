/** Finds which of many texts hold a substring. One native scan of them all, joined, beats a call for each. */
const createSubstringFinder = (
  texts: readonly string[],
): ((part: string) => number[]) => {
  const joined = texts.join("\n");
  const rowAt = new Uint32Array(joined.length);
  const ends: number[] = [];
  texts.forEach((text, row) => {
    const start = row === 0 ? 0 : ends[row - 1];
    ends.push(start + text.length + 1);
    rowAt.fill(row, start, ends[row]);
  });

  return (part) => {
    const rows: number[] = [];
    for (
      let at = joined.indexOf(part);
      at >= 0;
      at = joined.indexOf(part, ends[rowAt[at]])
    )
      rows.push(rowAt[at]);
    return rows;
  };
};

export { createSubstringFinder };
