import {
  type SearchIndex,
  SHORTEST_ALIAS_PREFIX,
  type Term,
} from "./searchIndex";
import { vocabulary } from "./vocabulary";
import { isSlipOf, stem } from "./words";

interface TermMatch {
  term: Term;
  quality: number;
}

const QUALITY = {
  exact: 1,
  inflected: 0.96,
  prefix: 0.72,
  slip: 0.6,
  unfinishedSlip: 0.45,
};
const SHORTEST_UNFINISHED_SLIP = 5;

const firstFrom = (terms: readonly Term[], text: string): number => {
  let low = 0;
  let high = terms.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (terms[middle].text < text) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** The terms that are this text, a plural or singular of it, or, if allowed, start with it. */
const findTerms = (
  index: SearchIndex,
  text: string,
  asPrefix: boolean,
): TermMatch[] => {
  const root = stem(text);
  const matches =
    index.termsByStem.get(root)?.map((term) => ({
      term,
      quality: term.text === text ? QUALITY.exact : QUALITY.inflected,
    })) ?? [];
  if (!asPrefix || vocabulary().complete.has(root)) return matches;
  const terms =
    text.length < SHORTEST_ALIAS_PREFIX ? index.sortedWords : index.sortedTerms;
  for (
    let at = firstFrom(terms, text);
    at < terms.length && terms[at].text.startsWith(text);
    at++
  ) {
    const term = terms[at];
    if (text.length >= term.shortestPrefix)
      matches.push({ term, quality: QUALITY.prefix });
  }
  return matches;
};

/** Short words, and short abbreviations above all, have too many neighbours. */
const allowsSlip = ({ text, shortestPrefix }: Term): boolean =>
  text.length > (shortestPrefix === 1 ? 3 : 4);

/** The terms one letter away from a word. A word that pilots really use is no slip. */
const findSlips = (
  { termsByStem, sortedTerms }: SearchIndex,
  typed: string,
): TermMatch[] => {
  const root = stem(typed);
  if (
    typed.length < 3 ||
    /\d/.test(typed) ||
    termsByStem.has(root) ||
    vocabulary().known.has(root)
  )
    return [];
  const matches: TermMatch[] = [];
  const unfinished = typed.length >= SHORTEST_UNFINISHED_SLIP;

  const [initial, second, third] = typed;
  // A later slip leaves the first letter as it is.
  for (
    let at = firstFrom(sortedTerms, initial),
      end = firstFrom(sortedTerms, `${initial}\uffff`);
    at < end;
    at++
  ) {
    const term = sortedTerms[at];
    const { text } = term;

    // One slip cannot move both of the next two letters out of reach.
    if (
      text[1] !== second &&
      text[1] !== third &&
      text[2] !== second &&
      text[2] !== third
    )
      continue;
    if (!allowsSlip(term) || text.length < typed.length - 2) continue;
    if (
      isSlipOf(typed, text, false) ||
      (root.length > 3 && isSlipOf(root, text, false))
    )
      matches.push({ term, quality: QUALITY.slip });
    else if (
      unfinished &&
      term.shortestPrefix <= SHORTEST_ALIAS_PREFIX &&
      isSlipOf(typed, text, true)
    )
      matches.push({ term, quality: QUALITY.unfinishedSlip });
  }

  if (typed.length < 4) return matches;
  const rest = root.slice(1);
  // An ending may drop only once the missing first letter is back: "rake" for "brake".
  const longer = stem(` ${typed}`).slice(1);
  const respelt = [stem(typed.slice(1)), second + initial + root.slice(2)];
  for (const letter of "abcdefghijklmnopqrstuvwxyz")
    respelt.push(letter + rest, letter + longer);
  for (const word of respelt) {
    const terms = termsByStem.get(word);
    if (terms)
      for (const term of terms)
        if (allowsSlip(term)) matches.push({ term, quality: QUALITY.slip });
  }
  return matches;
};

export { findSlips, findTerms };
export type { TermMatch };
