import type { SearchIndex } from "./searchIndex";
import { findSlips, findTerms, type TermMatch } from "./termLookup";
import { vocabulary } from "./vocabulary";
import { splitWords, stem } from "./words";

/** One word of the search, with every term that accounts for it. */
interface Slot {
  word: string;
  need: "required" | "direction" | "optional" | "filler";
  matches: TermMatch[];
}

interface WordMatches {
  /** Each matching row, and its score at the same place. */
  rows: number[];
  scores: Float32Array;
  slots: Slot[];
}

const LONGEST_JOIN = 4;
const NO_SCORES = new Float32Array();
const PHRASE_BONUS = 1.2;
const OPTIONAL_SHARE = 0.6;

// A word may go unmatched only where the action offers no rival: "flaps 20" means the flaps, but "NAV 2" is not NAV 1.
const RIVALS = [
  [/^\d+$/, /^[^(]*\d/],
  [/^(up|down)$/, / (up|down)\b/],
];

const isNumber = (word: string): boolean =>
  word[0] <= "9" && /^\d+$/.test(word);

const needOf = (word: string): Slot["need"] => {
  const { filler, optional, directions } = vocabulary();
  if (filler.has(word)) return "filler";
  if (directions.has(word) || isNumber(word)) return "direction";
  return optional.has(stem(word)) ? "optional" : "required";
};

const readSlots = (index: SearchIndex, folded: string): Slot[] => {
  const { soundAlikes, letters } = vocabulary();
  const typed = splitWords(folded).map(({ text }) => text);
  const slots = typed.map((text, at): Slot => {
    const word = soundAlikes.get(text) ?? text;
    const need = needOf(word);
    const asPrefix =
      at === typed.length - 1 || (word.length > 1 && need === "required");
    const matches =
      need === "filler" && !asPrefix ? [] : findTerms(index, word, asPrefix);
    return {
      word,
      need,
      matches:
        word === text
          ? matches
          : [...matches, ...findTerms(index, text, asPrefix)],
    };
  });

  // Neighbours may be one term: "auto pilot", "A T C", "time acceleration".
  slots.forEach(({ word }, first) => {
    let joined = word;
    let spelt = letters.get(word) ?? word;
    for (
      let last = first + 1;
      last < slots.length && last < first + LONGEST_JOIN;
      last++
    ) {
      joined += slots[last].word;
      spelt += letters.get(slots[last].word) ?? slots[last].word;
      const unfinished =
        last === slots.length - 1 &&
        word.length > 1 &&
        slots[first].need !== "filler";
      const matches = findTerms(index, joined, unfinished);
      if (spelt !== joined && spelt.length > 2)
        matches.push(...findTerms(index, spelt, false));
      for (const { term, quality } of matches) {
        for (let at = first; at <= last; at++)
          slots[at].matches.push({ term, quality: quality * PHRASE_BONUS });
        // Weak words can be halves of a strong one: "push back", "jet way".
        if (
          term.shortestPrefix === 1 &&
          quality === 1 &&
          slots[first].need !== "filler"
        )
          slots[first].need = slots[last].need = "required";
      }
    }
  });

  // With nothing else to go on, "show" or "left" is what the pilot is looking for.
  if (!slots.some(({ need }) => need === "required")) {
    const meant = slots.filter(({ need }) => need !== "filler");
    for (const slot of meant.length > 0 ? meant : slots) slot.need = "required";
  }
  return slots;
};

/** The rows that account for every needed word. */
const scoreRows = (
  rowCount: number,
  slots: Slot[],
  isNeeded: (slot: Slot) => boolean,
): WordMatches => {
  const needed = slots.filter(isNeeded);
  if (needed.some(({ matches }) => matches.length === 0))
    return { rows: [], scores: NO_SCORES, slots };

  const scores = new Float32Array(rowCount);
  let rows: number[] | null = null;
  for (const slot of [
    ...needed,
    ...slots.filter((other) => !isNeeded(other) && other.need !== "filler"),
  ]) {
    const best = new Float32Array(rowCount);
    const found: number[] = [];
    for (const { term, quality } of slot.matches) {
      const { rows: termRows, weights } = term;
      for (let at = 0; at < termRows.length; at++) {
        const row = termRows[at];
        const score = quality * weights[at];
        const before = best[row];
        if (score <= before) continue;
        best[row] = score;
        if (before === 0 && rows === null) found.push(row);
      }
    }
    const share = isNeeded(slot) ? 1 : OPTIONAL_SHARE;
    if (rows === null) rows = found;
    else if (share === 1) rows = rows.filter((row) => best[row] > 0);
    for (let at = 0; at < rows.length; at++)
      scores[rows[at]] += share * best[rows[at]];
  }
  return { rows: rows ?? [], scores, slots };
};

const isRequired = ({ need }: Slot): boolean => need === "required";
const isRequiredOrDirection = ({ need }: Slot): boolean =>
  need === "required" || need === "direction";

/** A closing remark ("flaps down for landing"), or a filler word that is half typed ("gear down ple"). */
const ignorableTail = (slots: Slot[]): Slot[] => {
  const { asides, ignorable } = vocabulary();
  const subject = slots.findIndex(isRequired);
  const aside = slots.findIndex(
    ({ word }, at) => at > subject && asides.has(word),
  );
  if (aside >= 0) return slots.slice(aside);
  const last = slots[slots.length - 1];
  return ignorable.includes(` ${last.word}`) ? [last] : [];
};

/** Matches the words of a search. Each looser reading is tried only when the stricter ones find nothing. */
const matchWords = (
  index: SearchIndex,
  folded: string,
  allowSlips: boolean,
): WordMatches => {
  const slots = readSlots(index, folded);
  const attempt = (): WordMatches => {
    const strict = scoreRows(
      index.actions.length,
      slots,
      isRequiredOrDirection,
    );
    const canRelax =
      strict.rows.length === 0 &&
      slots.some(({ need }) => need === "direction");
    if (!canRelax) return strict;
    const relaxed = scoreRows(index.actions.length, slots, isRequired);
    for (const [asked, rival] of RIVALS) {
      if (slots.some(({ word }) => asked.test(word)))
        relaxed.rows = relaxed.rows.filter(
          (row) => !rival.test(index.actions[row]),
        );
    }
    return relaxed;
  };

  let result = attempt();
  if (result.rows.length > 0 || !allowSlips) return result;

  const required = slots.filter(isRequired);
  for (const slot of required)
    slot.matches.push(...findSlips(index, slot.word));
  result = attempt();

  if (result.rows.length > 0 || required.length < 2) return result;

  const tail = ignorableTail(slots);
  for (const slot of tail) slot.need = "filler";
  return tail.length > 0 ? attempt() : result;
};

export { matchWords };
export type { Slot };
