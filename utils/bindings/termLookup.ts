import type { SearchIndex, Term } from "./searchIndex";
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
  { termsByStem, sortedTerms }: SearchIndex,
  text: string,
  asPrefix: boolean,
): TermMatch[] => {
  const root = stem(text);
  const matches: TermMatch[] = [];
  for (const term of termsByStem.get(root) ?? []) {
    matches.push({
      term,
      quality: term.text === text ? QUALITY.exact : QUALITY.inflected,
    });
  }
  if (!asPrefix || vocabulary().complete.has(root)) return matches;
  for (
    let at = firstFrom(sortedTerms, text);
    at < sortedTerms.length && sortedTerms[at].text.startsWith(text);
    at++
  ) {
    const term = sortedTerms[at];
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

  // A later slip leaves the first letter as it is.
  for (
    let at = firstFrom(sortedTerms, typed[0]);
    at < sortedTerms.length && sortedTerms[at].text[0] === typed[0];
    at++
  ) {
    const term = sortedTerms[at];
    const { text } = term;
    if (!allowsSlip(term) || text.length < typed.length - 2) continue;
    if (
      text[1] !== typed[1] &&
      text[1] !== typed[2] &&
      text[2] !== typed[1] &&
      text[2] !== typed[2]
    )
      continue;
    if (
      isSlipOf(typed, text, false) ||
      (root.length > 3 && isSlipOf(root, text, false))
    )
      matches.push({ term, quality: QUALITY.slip });
    else if (
      unfinished &&
      term.shortestPrefix <= 3 &&
      isSlipOf(typed, text, true)
    )
      matches.push({ term, quality: QUALITY.unfinishedSlip });
  }

  if (typed.length < 4) return matches;
  const rest = typed.slice(1);
  const respelt = [rest, typed[1] + typed[0] + typed.slice(2)];
  for (const letter of "abcdefghijklmnopqrstuvwxyz")
    respelt.push(letter + rest, letter + typed);
  for (const word of respelt) {
    for (const term of termsByStem.get(stem(word)) ?? [])
      if (allowsSlip(term)) matches.push({ term, quality: QUALITY.slip });
  }
  return matches;
};

export { findSlips, findTerms };
export type { TermMatch };
