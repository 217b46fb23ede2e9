interface Word {
  text: string;
  start: number;
  end: number;
}

const NUMBER_WORDS = new Map(
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty"
    .split(" ")
    .map((word, value) => [word, String(value)]),
);

// Letters and digits of any script, and emoji, but not dashes, ellipses and the like.
const WORD = /[a-z0-9\u00c0-\u1fff\u2070-\uffff]+(?:'[a-z]+)?/g;

const asDigits = (word: string): string => NUMBER_WORDS.get(word) ?? word;

/** The words of folded text. "The" and "my" go, so that "start the engines" is a phrase. */
const splitWords = (folded: string): Word[] => {
  const words: Word[] = [];
  WORD.lastIndex = 0;
  for (let match = WORD.exec(folded); match; match = WORD.exec(folded)) {
    const found = match[0];
    if (found === "the" || found === "my") continue;
    const apostrophe = found.indexOf("'");
    words.push({
      text: asDigits(apostrophe < 0 ? found : found.slice(0, apostrophe)),
      start: match.index,
      end: match.index + found.length,
    });
  }
  return words;
};

/** What "brake", "brakes" and "braking" have in common. */
const stem = (word: string): string => {
  const last = word[word.length - 1];
  if (last !== "s" && last !== "e" && last !== "g") return word;
  let root = word;
  if (root.length > 4 && root.endsWith("ies")) return `${root.slice(0, -3)}y`;
  if (root.length > 3 && root.endsWith("s") && !root.endsWith("ss"))
    root = root.slice(0, -1);
  // To a pilot, a heading has nothing to do with a head.
  if (root.length > 6 && root.endsWith("ing") && !root.endsWith("heading"))
    return root.slice(0, -3);
  return root.length > 4 && root.endsWith("e") ? root.slice(0, -1) : root;
};

/** Whether one wrong, missing, extra or swapped letter turns `typed` into `word`, or into its start. */
const isSlipOf = (
  typed: string,
  word: string,
  unfinished: boolean,
): boolean => {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const restFits = (inTyped: number, inWord: number): boolean =>
    (unfinished || word.length - inWord === typed.length - inTyped) &&
    word.startsWith(typed.slice(inTyped), inWord);
  return (
    restFits(at + 1, at + 1) ||
    restFits(at, at + 1) ||
    restFits(at + 1, at) ||
    (typed[at] === word[at + 1] &&
      typed[at + 1] === word[at] &&
      restFits(at + 2, at + 2))
  );
};

export { asDigits, isSlipOf, splitWords, stem };
