import { fold } from "../text/fold";
import { type Group, groupRows } from "../text/groups";
import { oneLine } from "../text/lineRule";
import type { KeyBinding } from "./binding";
import { type Highlighter, highlighterFor, NO_HIGHLIGHTS } from "./highlight";
import { matchKeys } from "./keySearch";
import { buildIndex, type SearchIndex } from "./searchIndex";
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

// Each tier outranks any score within the tiers below it.
const TIER = { exactKeys: 4000, words: 2000, flying: 1000, substring: 1 };
const SCORE_STEPS = 1000;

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
    const { texts, prominence } = index;
    const scores = new Float64Array(count);
    const found: number[] = [];
    const award = (row: number, score: number): void => {
      if (scores[row] === 0) found.push(row);
      scores[row] += score;
    };

    for (let row = 0; row < count; row++)
      if (texts[row].includes(folded)) award(row, TIER.substring);
    const keys = matchKeys(index, folded);
    keys.rows.forEach((row, place) =>
      award(row, TIER.exactKeys + keys.rows.length - place),
    );
    const words = keys.onlyKeys
      ? null
      : matchWords(index, folded, found.length === 0);
    words?.rows.forEach((row) => {
      if (scores[row] < TIER.exactKeys)
        award(row, TIER.words + 10 * words.scores[row]);
    });

    // Packing score and row into one number lets a typed array sort natively, with no comparator.
    const ranks = new Float64Array(found.length);
    for (let at = 0; at < found.length; at++) {
      const row = found[at];
      const score =
        scores[row] +
        10 * prominence[row] +
        (bindings[row].mode === "main" ? TIER.flying : 0);
      ranks[at] = ((score * SCORE_STEPS) | 0) * count + (count - 1 - row);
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
