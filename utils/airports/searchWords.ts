import { fold } from "../text/fold";

const SHORT_FORMS = new Map([
  ["saint", "st"],
  ["sainte", "ste"],
  ["sankt", "st"],
  ["fort", "ft"],
  ["mount", "mt"],
  ["international", "intl"],
]);

/** The words of a name or a search, without case or accents. An apostrophe joins: "ohare". */
const searchWords = (text: string): string[] =>
  fold(text)
    .replaceAll("'", "")
    .split(/[^a-z0-9\u00c0-\u1fff\u2070-\uffff]+/)
    .filter(Boolean);

/** The other way to write a word: "st" for "saint". */
const shortForm = (word: string): string | undefined => SHORT_FORMS.get(word);

export { searchWords, shortForm };
