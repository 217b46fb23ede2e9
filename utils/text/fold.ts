// Letters that Unicode does not decompose, and the curly quotes that phone keyboards type.
const PLAIN: Record<string, string> = {
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ð: "d",
  þ: "th",
  ħ: "h",
  "‘": "'",
  "’": "'",
  ʻ: "'",
  ʼ: "'",
  "“": '"',
  "”": '"',
};
const NEEDS_PLAIN = new RegExp(
  `[${Object.keys(PLAIN).join("")}\u0300-\u036f]`,
  "g",
);
const BEYOND_ASCII = /[^ -~]/;

/** Lower case without accents: the form in which every search compares text. */
const fold = (text: string): string => {
  const lower = text.toLowerCase();
  if (!BEYOND_ASCII.test(lower)) return lower;
  return lower
    .normalize("NFD")
    .replace(NEEDS_PLAIN, (letter) => PLAIN[letter] ?? "");
};

export { fold };
