const LARGEST_THOUSANDS = 9;

/** Google's markers are bitmaps drawn ahead of time, so counts from 100 up are rounded down: "300+", "2k+". */
const badgeText = (count: number): string => {
  if (count < 100) return String(count);
  return count < 1000
    ? `${Math.floor(count / 100)}00+`
    : `${Math.min(LARGEST_THOUSANDS, Math.floor(count / 1000))}k+`;
};

export { badgeText };
