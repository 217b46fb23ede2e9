import { fold } from "../text/fold";
import type { KeyBinding } from "./binding";
import { mentionsIn } from "./searchIndex";
import type { Slot } from "./wordSearch";

interface TextRun {
  text: string;
  matched: boolean;
}

/** Works out what to highlight, only for the rows that are drawn. */
interface Highlighter {
  runs: (text: string) => TextRun[];
  keysMatch: (binding: KeyBinding) => boolean;
}

const NO_HIGHLIGHTS: Highlighter = {
  runs: (text) => [{ text, matched: false }],
  keysMatch: () => false,
};

const highlighterFor = (
  search: string,
  slots: readonly Slot[],
  onExactKeys: readonly KeyBinding[],
): Highlighter => {
  let terms: Set<string> | undefined;

  const matchedRanges = (folded: string): [number, number][] => {
    const at = folded.indexOf(search);
    if (at >= 0) {
      const atWordStart = ` ${folded}`.indexOf(` ${search}`);
      const start = atWordStart >= 0 ? atWordStart : at;
      return [[start, start + search.length]];
    }
    const wanted = (terms ??= new Set(
      slots.flatMap(({ need, matches }) =>
        need === "filler" ? [] : matches.map(({ term }) => term.text),
      ),
    ));
    return mentionsIn(folded)
      .filter(({ text }) => wanted.has(text))
      .map(({ start, end }) => [start, end]);
  };

  const runs = (text: string): TextRun[] => {
    const folded = fold(text);
    // Where folding changed the length, as with "ß", positions would not line up.
    if (folded.length !== text.length) return NO_HIGHLIGHTS.runs(text);
    const result: TextRun[] = [];
    let done = 0;
    for (const [start, end] of matchedRanges(folded)) {
      if (end <= done) continue;
      if (start > done)
        result.push({ text: text.slice(done, start), matched: false });
      result.push({
        text: text.slice(Math.max(start, done), end),
        matched: true,
      });
      done = end;
    }
    if (done < text.length)
      result.push({ text: text.slice(done), matched: false });
    return result;
  };

  // Where some row is on exactly these keys, only its caps stand out.
  const keysMatch = (binding: KeyBinding): boolean =>
    onExactKeys.length > 0
      ? onExactKeys.includes(binding)
      : fold(binding.keys).includes(search);

  return { runs, keysMatch };
};

export { highlighterFor, NO_HIGHLIGHTS };
export type { Highlighter };
