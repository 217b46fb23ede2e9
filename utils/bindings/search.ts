import { fold } from "../text/fold";
import { type Group, groupRows } from "../text/groups";
import { oneLine } from "../text/lineRule";
import type { KeyBinding } from "./binding";
import { type Highlighter, highlighterFor, NO_HIGHLIGHTS } from "./highlight";
import { matchKeys } from "./keySearch";
import { buildIndex, type SearchIndex, TIER } from "./searchIndex";
import { matchWords } from "./wordSearch";

interface SearchResult {
  /** By category, with the best match first in the first group. */
  groups: Group<KeyBinding>[];
  highlighter: Highlighter;
}

interface BindingSearch {
  find: (text: string) => SearchResult;
  /** Builds the index ahead of the first keystroke. */
  prepare: () => void;
}

const LONGEST_SEARCH = 200;

const SCORE_STEPS = 10000;

const byCategory = (bindings: readonly KeyBinding[]): Group<KeyBinding>[] =>
  groupRows(bindings, ({ category }) => category);

/** Search over one simulator's list. */
const createBindingSearch = (
  bindings: readonly KeyBinding[],
): BindingSearch => {
  const count = bindings.length;
  const everything = {
    groups: byCategory(bindings),
    highlighter: NO_HIGHLIGHTS,
  };
  let built: SearchIndex | undefined;
  const prepare = (): SearchIndex => (built ??= buildIndex(bindings));

  const find = (text: string): SearchResult => {
    const line = oneLine(text);
    if (line.length > LONGEST_SEARCH)
      return { groups: [], highlighter: NO_HIGHLIGHTS };
    const folded = fold(line);
    if (folded === "") return everything;

    const index = prepare();
    const { standing } = index;
    const found = index.rowsWith(folded);
    const keys = matchKeys(index, folded);
    const words = keys.onlyKeys
      ? null
      : matchWords(index, folded, found.length + keys.rows.length === 0);

    const scores = new Float64Array(count);
    for (let at = 0; at < found.length; at++)
      scores[found[at]] = TIER.substring;
    if (words) {
      const { rows, scores: wordScores } = words;
      for (let at = 0; at < rows.length; at++) {
        const row = rows[at];
        if (scores[row] === 0) found.push(row);
        scores[row] += TIER.words + wordScores[row];
      }
    }
    keys.rows.forEach((row) => {
      if (scores[row] === 0) found.push(row);
      scores[row] = TIER.exactKeys;
    });

    // Packing score and row into one number lets a typed array sort natively, with no comparator.
    const ranks = new Float64Array(found.length);
    for (let at = 0; at < found.length; at++) {
      const row = found[at];
      ranks[at] =
        (((scores[row] + standing[row]) * SCORE_STEPS) | 0) * count +
        (count - 1 - row);
    }
    ranks.sort();
    const ranked: KeyBinding[] = [];
    for (let at = ranks.length - 1; at >= 0; at--)
      ranked.push(bindings[count - 1 - (ranks[at] % count)]);

    return {
      groups: byCategory(ranked),
      highlighter: highlighterFor(
        folded,
        words?.slots ?? [],
        keys.rows.map((row) => bindings[row]),
      ),
    };
  };

  return { find, prepare };
};

export { createBindingSearch };
