import { type Combination, parseKeys, signatureOf } from "./keys";
import type { SearchIndex } from "./searchIndex";
import { vocabulary } from "./vocabulary";

interface KeyMatches {
  /** The rows on exactly these keys. */
  rows: number[];
  /** The search can only mean keys, so reading it as words would give near misses. */
  onlyKeys: boolean;
}

// On a US keyboard, "+" is printed on these.
const PLUS_KEYS = ["+", "=", "Num +"];
const CLOSING_MARK = /([a-z0-9])[?!.,]+$/;
const KEY_TALK = new Set([
  "the",
  "letter",
  "bound",
  "assigned",
  "mapped",
  "happens",
  "hit",
  "press",
  "pressing",
  "on",
]);

/** The combination in "ctrl e", and also in "what does control E do?". */
const readCombination = (folded: string): Combination | null => {
  const whole = parseKeys(folded);
  if (whole || !folded.includes(" ")) return whole;
  const { filler } = vocabulary();
  const words = folded.replace(CLOSING_MARK, "$1").split(" ");
  // "A" and "I" are filler words, and keys too. They are keys after a modifier, or when alone.
  const kept = words.filter(
    (word) =>
      !KEY_TALK.has(word) &&
      (word.length === 1 || !filler.has(word.split("'")[0])),
  );
  return (
    parseKeys(kept.join(" ")) ??
    (filler.has(kept[0]) ? parseKeys(kept.slice(1).join(" ")) : null)
  );
};

const matchKeys = ({ rowsByKeys }: SearchIndex, folded: string): KeyMatches => {
  const combination = readCombination(folded);
  if (!combination)
    return { rows: rowsByKeys.get(folded) ?? [], onlyKeys: false };
  const { modifiers, keys } = combination;
  const readings =
    keys.length === 1 && keys[0] === "+"
      ? PLUS_KEYS.map((key) => [key])
      : [keys];
  const rows = readings.flatMap(
    (reading) =>
      rowsByKeys.get(signatureOf({ modifiers, keys: reading })) ?? [],
  );
  // "alt h" is also the start of "alt hold".
  const mayBeAltitude =
    rows.length === 0 && folded.startsWith("alt ") && modifiers.length === 1;
  const isCombination =
    keys.length > 0 && (modifiers.length > 0 || /^(Num |F\d)/.test(keys[0]));
  return { rows, onlyKeys: isCombination && !mayBeAltitude };
};

export { matchKeys };
