import { fold } from "../text/fold";
import type { KeyBinding } from "./binding";
import { keySignature } from "./keys";
import { createSubstringFinder } from "./substrings";
import { vocabulary } from "./vocabulary";
import { splitWords, stem } from "./words";

/** A word, a joined pair of words or an alias, with the rows that it finds. */
interface Term {
  text: string;
  /** How much of it must be typed before it counts as a prefix. */
  shortestPrefix: number;
  rows: number[];
  weights: number[];
}

/** Where a term stands in a text. */
interface Mention {
  text: string;
  shortestPrefix: number;
  weight: number;
  start: number;
  end: number;
}

interface SearchIndex {
  /** Each row's folded action. */
  actions: string[];
  /** The rows whose folded action, keys or category hold a text. */
  rowsWith: (part: string) => number[];
  /** What ranks rows that match equally well: flying keys, then short actions and early places in the list. */
  standing: number[];
  rowsByKeys: Map<string, number[]>;
  termsByStem: Map<string, Term[]>;
  sortedTerms: Term[];
  /** The few of them that one or two letters can find. */
  sortedWords: Term[];
}

/** Each tier outranks any score within the tiers below it. */
const TIER = { exactKeys: 400, words: 200, flying: 100, substring: 0.1 };
const WEIGHT = {
  leading: 1.05,
  bracketed: 0.98,
  alias: 0.8,
  category: 0.6,
  keys: 0.5,
  inCategoryToo: 0.2,
};
const LONGEST_PHRASE = 3;
const SHORTEST_ALIAS_PREFIX = 3;

/** Every term that finds this folded text. Indexing and highlighting both use it. */
const mentionsIn = (folded: string): Mention[] => {
  const { aliases } = vocabulary();
  const words = splitWords(folded);
  const bracket = folded.indexOf("(");
  const mentions: Mention[] = [];
  words.forEach(({ start, text: firstWord }, first) => {
    const bracketed =
      bracket >= 0 && start > bracket && start < folded.indexOf(")");
    const weight =
      first === 0 ? WEIGHT.leading : bracketed ? WEIGHT.bracketed : 1;
    // "Gear up/down" also says "gear down".
    if (first >= 2 && folded[start - 1] === "/") {
      const before = words[first - 2];
      mentions.push({
        text: before.text + firstWord,
        shortestPrefix: before.text.length + 1,
        weight,
        start: before.start,
        end: words[first].end,
      });
    }
    let text = "";
    for (
      let last = first;
      last < words.length && last < first + LONGEST_PHRASE;
      last++
    ) {
      const { end } = words[last];
      text += words[last].text;
      if (last <= first + 1)
        mentions.push({
          text,
          shortestPrefix: last === first ? 1 : firstWord.length + 1,
          weight,
          start,
          end,
        });
      for (const alias of aliases.get(stem(text)) ?? []) {
        if (alias.text === text) continue;
        const shortestPrefix = Math.max(SHORTEST_ALIAS_PREFIX, alias.head + 2);
        mentions.push({
          text: alias.text,
          shortestPrefix,
          weight: weight * WEIGHT.alias,
          start,
          end,
        });
      }
    }
  });
  return mentions;
};

const append = <Value>(
  lists: Map<string, Value[]>,
  key: string,
  value: Value,
): void => {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
};

const essentialWordCount = (action: string): number => {
  const { filler, optional, directions } = vocabulary();
  const words = splitWords(action.split(/[(,]/)[0]);
  return words.filter(
    ({ text }) =>
      !filler.has(text) && !optional.has(stem(text)) && !directions.has(text),
  ).length;
};

const buildIndex = (bindings: readonly KeyBinding[]): SearchIndex => {
  const terms = new Map<string, Term>();
  const texts: string[] = [];
  const index: Pick<
    SearchIndex,
    "actions" | "standing" | "rowsByKeys" | "termsByStem"
  > = {
    actions: [],
    standing: [],
    rowsByKeys: new Map(),
    termsByStem: new Map(),
  };
  const categories = new Map<string, Mention[]>();

  const add = (
    row: number,
    { text, shortestPrefix }: Mention,
    weight: number,
    bonusIfPresent = 0,
  ): void => {
    const id = `${text} ${shortestPrefix}`;
    let term = terms.get(id);
    if (!term) {
      term = { text, shortestPrefix, rows: [], weights: [] };
      terms.set(id, term);
      append(index.termsByStem, stem(text), term);
    }
    const last = term.rows.length - 1;
    if (last >= 0 && term.rows[last] === row) {
      term.weights[last] = Math.max(
        term.weights[last] + bonusIfPresent,
        weight,
      );
    } else {
      term.rows.push(row);
      term.weights.push(weight);
    }
  };

  bindings.forEach((binding, row) => {
    const [action, keys, category] = [
      binding.action,
      binding.keys,
      binding.category,
    ].map(fold);
    const ofCategory = categories.get(category) ?? mentionsIn(category);
    categories.set(category, ofCategory);

    for (const mention of mentionsIn(action)) add(row, mention, mention.weight);
    for (const mention of ofCategory)
      add(row, mention, WEIGHT.category * mention.weight, WEIGHT.inCategoryToo);
    for (const { text, start, end } of splitWords(keys)) {
      if (text.length > 1 || text <= "9")
        add(
          row,
          { text, shortestPrefix: 1, weight: 1, start, end },
          WEIGHT.keys,
        );
    }

    index.actions.push(action);
    texts.push(`${action}\n${keys}\n${category}`);
    // The pilot's own rows come last in the list, but first among equal matches.
    const earliness = binding.builtIn ? 1 - row / bindings.length : 1.6;
    index.standing.push(
      (binding.mode === "main" ? TIER.flying : 0) +
        0.36 / (1 + Math.max(1, essentialWordCount(action))) +
        0.2 * earliness,
    );
    append(index.rowsByKeys, keySignature(binding.keys), row);
  });

  // A space sorts before every letter, so the ids sort as their texts do.
  const sortedTerms = [...terms.keys()]
    .sort()
    .map((id) => terms.get(id) as Term);
  return {
    ...index,
    rowsWith: createSubstringFinder(texts),
    sortedTerms,
    sortedWords: sortedTerms.filter(
      ({ shortestPrefix }) => shortestPrefix < SHORTEST_ALIAS_PREFIX,
    ),
  };
};

export { buildIndex, mentionsIn, SHORTEST_ALIAS_PREFIX, TIER };
export type { SearchIndex, Term };
