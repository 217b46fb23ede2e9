const ICAO_PATTERN = /^[A-Z0-9]{4}$/;
const RECENT_LIMIT = 10;

const isIcao = (code: string): boolean => ICAO_PATTERN.test(code);

/** " ksfo " is KSFO. Anything that is still not a code gives null. */
const readIcao = (typed: string): string | null =>
  [typed.trim().toUpperCase()].find(isIcao) ?? null;

/** The valid codes, each once, up to the limit. */
const recentCodes = (codes: unknown[]): string[] =>
  [...new Set(codes)]
    .filter((code) => typeof code === "string")
    .filter(isIcao)
    .slice(0, RECENT_LIMIT);

export { isIcao, readIcao, recentCodes };
