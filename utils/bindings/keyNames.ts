/** In the order in which a combination is written. */
const MODIFIER_NAMES: Record<string, string> = {
  Ctrl: "ctrl control ctl cntrl ctr strg ⌃",
  Alt: "alt option opt ⌥",
  Shift: "shift shft ⇧",
  Cmd: "cmd command ⌘",
  Win: "win windows",
};

/** Each key's stored spelling, then what people type or say for it, with the spaces left out. */
const NAMED_KEYS: Record<string, string> = {
  Space: "spacebar spc",
  Enter: "return",
  Esc: "escape",
  Tab: "",
  Backspace: "bksp bkspc",
  Delete: "del",
  Insert: "ins",
  Home: "",
  End: "",
  "Page Up": "pgup",
  "Page Down": "pgdn pgdown pagedn",
  Left: "leftarrow arrowleft cursorleft ←",
  Right: "rightarrow arrowright cursorright →",
  Up: "uparrow arrowup cursorup ↑",
  Down: "downarrow arrowdown cursordown ↓",
  "Caps Lock": "caps",
  "Scroll Lock": "scrlk scrlock",
  "Num Lock": "numberlock numlk",
  "Print Screen": "prtsc prtscn prtscr",
  Pause: "pause/break pausebreak",
  Break: "",
  Menu: "",
};

/** The first name is shown beside a sign that is hard to read at a glance. */
const SIGN_KEYS: Record<string, string> = {
  ".": "period dot fullstop point decimal",
  ",": "comma",
  ";": "semicolon",
  "'": "apostrophe quote singlequote",
  "`": "backtick backquote grave graveaccent accent tilde ~",
  "-": "minus dash hyphen minussign subtract",
  "=": "equals equal equalsign equalssign",
  "+": "plus plussign add",
  "*": "star asterisk multiply times",
  "/": "slash forwardslash divide",
  "\\": "backslash",
  "[": "leftbracket openbracket leftsquarebracket opensquarebracket",
  "]": "rightbracket closebracket rightsquarebracket closesquarebracket",
};

const PAD_PREFIXES = [
  "num",
  "numpad",
  "numberpad",
  "numericpad",
  "numerickeypad",
  "keypad",
  "kp",
  "np",
];

const count = (from: number, to: number): number[] =>
  Array.from({ length: to - from + 1 }, (_, index) => from + index);
const DIGITS = count(0, 9).map(String);
const FUNCTION_KEYS = count(1, 24).map((number) => `F${number}`);
const LETTERS = count(65, 90).map((code) => String.fromCharCode(code));

const spellings = (key: string, others = ""): string[] => [
  key.toLowerCase().replaceAll(" ", ""),
  ...others.split(" ").filter(Boolean),
];

const byName = (keys: [string, string[]][]): Map<string, string> =>
  new Map(keys.flatMap(([key, names]) => names.map((name) => [name, key])));

const named = (table: Record<string, string>): [string, string[]][] =>
  Object.entries(table).map(([key, others]) => [key, spellings(key, others)]);

const onPad: [string, string[]][] = [
  ...DIGITS.map((digit): [string, string[]] => [digit, [digit]]),
  ...["+", "-", "*", "/"].map((sign): [string, string[]] => [
    sign,
    spellings(sign, SIGN_KEYS[sign]),
  ]),
  ["Enter", spellings("Enter", NAMED_KEYS.Enter)],
  [
    "Del",
    [
      ...spellings("Delete", NAMED_KEYS.Delete),
      ...spellings(".", SIGN_KEYS["."]),
    ],
  ],
];

const MODIFIERS = Object.keys(MODIFIER_NAMES);
const NUMBER_PAD_KEYS = onPad.map(([key]) => `Num ${key}`);
const SPECIAL_KEYS = Object.keys(NAMED_KEYS);

/** Every spelling of every key and modifier. */
const KEY_BY_NAME = byName([
  ...named({ ...MODIFIER_NAMES, ...NAMED_KEYS, ...SIGN_KEYS }),
  ...[...LETTERS, ...DIGITS].map((key): [string, string[]] => [
    key,
    spellings(key),
  ]),
  ...FUNCTION_KEYS.map((key): [string, string[]] => [
    key,
    spellings(key, `function${key.slice(1)}`),
  ]),
  ...onPad.map(([key, names]): [string, string[]] => [
    `Num ${key}`,
    PAD_PREFIXES.flatMap((prefix) => names.map((name) => prefix + name)),
  ]),
]);

const FAINT_SIGNS = [".", ",", ";", "'", "`", "-"];

/** "period" for ".", and nothing for a key that reads clearly on its cap. */
const signName = (key: string): string | null =>
  FAINT_SIGNS.includes(key) ? SIGN_KEYS[key].split(" ")[0] : null;

export {
  FUNCTION_KEYS,
  KEY_BY_NAME,
  MODIFIERS,
  NUMBER_PAD_KEYS,
  signName,
  SPECIAL_KEYS,
};
