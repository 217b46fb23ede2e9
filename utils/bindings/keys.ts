import { fold } from "../text/fold";
import { oneLine } from "../text/lineRule";
import { KEY_BY_NAME, MODIFIERS } from "./keyNames";
import { asDigits } from "./words";

/** Several keys make a chord, such as Shift+Num 4+Num 5. */
interface Combination {
  modifiers: string[];
  keys: string[];
}

const LONGEST_TEXT = 100;
const LONGEST_NAME = 3;
const PIECES = /[a-z]+|\d+|\S/g;
const JOINERS = new Set(["+", "-", "plus", "and"]);
// "Ctrl+" is waiting for its key, while "Ctrl++", "Ctrl +" and "Num+" end in the plus key.
const ENDS_IN_JOINER = /[a-z]\+$/;

/** Reads a combination in any spelling. Free text, such as "Joystick button 3", gives null. */
const parseKeys = (text: string): Combination | null => {
  if (text.length > LONGEST_TEXT) return null;
  const folded = fold(text).trim();
  const pieces = folded.match(PIECES);
  if (!pieces) return null;

  const held = new Set<string>();
  const keys: string[] = [];
  let joined = true;
  for (let at = 0; at < pieces.length;) {
    const isLast = at === pieces.length - 1;
    if (
      !joined &&
      JOINERS.has(pieces[at]) &&
      (!isLast || (keys.length === 0 && ENDS_IN_JOINER.test(folded)))
    ) {
      joined = true;
      at++;
      continue;
    }
    let key: string | undefined;
    let name = "";
    const from = at;
    for (
      let end = from;
      end < pieces.length && end < from + LONGEST_NAME;
      end++
    ) {
      name += asDigits(pieces[end]);
      const longer = KEY_BY_NAME.get(name);
      if (longer !== undefined) {
        key = longer;
        at = end + 1;
      }
    }
    if (key === undefined) return null;
    // "Left Shift" and "A B" are not chords: after a key, the next part needs a joiner.
    if (keys.length > 0 && (!joined || pieces[from - 1] === "-")) return null;
    if (MODIFIERS.includes(key)) held.add(key);
    else keys.push(key);
    joined = false;
  }
  return {
    modifiers: MODIFIERS.filter((modifier) => held.has(modifier)),
    keys,
  };
};

const writeKeys = ({ modifiers, keys }: Combination): string =>
  [...modifiers, ...keys].join("+");

/** The one spelling of a recognised combination; any other text as it was typed. */
const spellKeys = (text: string): string => {
  const combination = parseKeys(text);
  return combination ? writeKeys(combination) : text;
};

/** Equal for two combinations exactly when the same fingers go down. */
const signatureOf = ({ modifiers, keys }: Combination): string =>
  writeKeys({ modifiers, keys: [...keys].sort() });

const keySignature = (text: string): string => {
  const combination = parseKeys(text);
  return combination ? signatureOf(combination) : fold(oneLine(text));
};

/** The labels of the caps that draw these keys. */
const keyCaps = (text: string): string[] => {
  const combination = parseKeys(text);
  return combination ? [...combination.modifiers, ...combination.keys] : [text];
};

/** The editor's text after a tap on a modifier or a pad key. A second tap takes it back. */
const tapKey = (text: string, key: string): string => {
  const { modifiers, keys } = parseKeys(text) ?? { modifiers: [], keys: [] };
  const next = MODIFIERS.includes(key)
    ? {
        modifiers: MODIFIERS.filter(
          (modifier) => modifiers.includes(modifier) !== (modifier === key),
        ),
        keys,
      }
    : {
        modifiers,
        keys: keys.includes(key)
          ? keys.filter((other) => other !== key)
          : [key],
      };
  // The trailing plus lets the pilot type the letter next.
  return (
    writeKeys(next) +
    (next.keys.length === 0 && next.modifiers.length > 0 ? "+" : "")
  );
};

export { keyCaps, keySignature, parseKeys, signatureOf, spellKeys, tapKey };
export type { Combination };
