/** Returns the stored form of user text: well-formed Unicode, NFC, no surrounding whitespace. */
export function normalizeText(text: string): string {
  return text.toWellFormed().normalize('NFC').trim();
}

/** Orders by UTF-16 code units, as RFC 8785 does. ISO times sort chronologically under it. */
export function compareCodeUnits(left: string, right: string): number {
  if (left < right) return -1;
  return left === right ? 0 : 1;
}

/** Returns "1 point" or "2 points". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${inflectNoun(count, noun)}`;
}

/** Returns "point" or "points". `noun` must have a regular plural. */
export function inflectNoun(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}
