import * as v from "valibot";

/** One trimmed line: a pasted line break, tab or control character becomes a space. */
const oneLine = (text: string): string =>
  text.replace(/[\s\0-\x1f\x7f]+/g, " ").trim();

/** The start of a text as one line, without cutting an emoji in half. */
const clipLine = (text: string, most: number): string => {
  const line = oneLine(text.slice(0, 4 * most));
  return line.length <= most ? line : [...line].slice(0, most).join("");
};

/** The rule for a one-line field. An emoji counts as one character. */
const lineRule = (
  name: string,
  most: number,
  least = 1,
): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.transform(oneLine),
    v.check(
      (text) => text.length >= least && [...text].length <= most,
      `${name} must be ${least > 0 ? `${least}–${most}` : `at most ${most}`} characters`,
    ),
  );

type Checked<Value> =
  | { value: Value; errors: null }
  | { value: null; errors: Record<string, string> };

/** Checks a form, and gives either its clean value or each error under its field's dotted path. */
const checkForm = <Value>(
  rules: v.GenericSchema<unknown, Value>,
  form: unknown,
): Checked<Value> => {
  const result = v.safeParse(rules, form);
  if (result.success) return { value: result.output, errors: null };
  return {
    value: null,
    errors: Object.fromEntries(
      result.issues.map((issue) => [v.getDotPath(issue), issue.message]),
    ),
  };
};

export { checkForm, clipLine, lineRule, oneLine };
export type { Checked };
