/** A whole number with thousands separators. Intl is slow to start on a phone. */
const formatWhole = (value: number): string =>
  String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");

/** "1 change", "2 changes". */
const countOf = (count: number, noun: string): string =>
  `${formatWhole(count)} ${noun}${count === 1 ? "" : "s"}`;

export { countOf, formatWhole };
