import data from "../../assets/bindings/vocabulary.json";
import { splitWords, stem } from "./words";

/** A phrase without its spaces, so that "air brake" and "airbrake" are one term. */
interface Phrase {
  text: string;
  /** The length of its first word, where it has several. */
  head: number;
}

interface Vocabulary {
  /** From the stem of a phrase in a row to the other things that pilots call it. */
  aliases: Map<string, Phrase[]>;
  soundAlikes: Map<string, string>;
  /** From how a letter is said, as in "eye L S", to the letter. */
  letters: Map<string, string>;
  /** Words that carry no meaning. */
  filler: Set<string>;
  /** Stems of words that rank a row higher but that it need not have. */
  optional: Set<string>;
  /** Words that a row needs unless no row has them, as in "bring up the map". */
  directions: Set<string>;
  /** The filler and optional words, each after a space, for telling whether a text starts one. */
  ignorable: string;
  /** Words that open a remark, as in "push back from the gate". */
  asides: Set<string>;
  /** Stems of real cockpit words, which are never read as the start of another word. */
  complete: Set<string>;
  /** Stems that are never read as a slip for another word. */
  known: Set<string>;
}

const toPhrase = (source: string): Phrase => {
  const words = splitWords(source.toLowerCase()).map(({ text }) => text);
  return { text: words.join(""), head: words.length > 1 ? words[0].length : 0 };
};

const toPhrases = (list: string): Phrase[] => list.split(", ").map(toPhrase);
const toWords = (lines: string[]): string[] => lines.join(" ").split(" ");

const byHeardForm = (table: Record<string, string>): Map<string, string> =>
  new Map(
    Object.entries(table).flatMap(([word, heard]) =>
      heard.split(" ").map((other) => [other, word]),
    ),
  );

const readVocabulary = (): Vocabulary => {
  const aliases = new Map<string, Phrase[]>();
  const complete = new Set(toWords(data.cockpitWords).map(stem));
  const known = new Set(complete);
  const relate = (sources: Phrase[], targets: Phrase[]): void => {
    for (const { text } of [...sources, ...targets]) known.add(stem(text));
    for (const { text } of sources)
      aliases.set(stem(text), [...(aliases.get(stem(text)) ?? []), ...targets]);
  };
  for (const group of data.synonyms.map(toPhrases)) relate(group, group);
  for (const [sources, targets] of Object.entries(data.alsoFoundBy))
    relate(toPhrases(sources), toPhrases(targets));
  return {
    aliases,
    soundAlikes: byHeardForm(data.soundAlikes),
    letters: byHeardForm(data.letters),
    filler: new Set(toWords(data.filler)),
    optional: new Set(toWords(data.optional).map(stem)),
    directions: new Set(toWords(data.directions)),
    ignorable: ["", "the", ...data.filler, ...data.optional].join(" "),
    asides: new Set(toWords(data.asides)),
    complete,
    known,
  };
};

let loaded: Vocabulary | undefined;

/** Read on first use, so that it costs nothing before the list shows. */
const vocabulary = (): Vocabulary => (loaded ??= readVocabulary());

/** Apple advises at most 100 phrases for biasing a recogniser. */
const SPEECH_HINTS = data.synonyms
  .map((group) => group.split(", ")[0])
  .slice(0, 100);

export { SPEECH_HINTS, vocabulary };
