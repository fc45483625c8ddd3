/** The most code points that a text field accepts, whatever its own limit for saving. */
export const MAX_INPUT_LENGTH = 20_000;

const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function exceedsLength(text: string, maxCodePoints: number): boolean {
  // A code point is at most two UTF-16 units, so a huge paste is refused without being counted.
  return text.length > maxCodePoints * 2 || countCodePoints(text) > maxCodePoints;
}

export function getFirstNonEmptyLine(text: string): string {
  return /\S.*/.exec(text)?.[0].trimEnd() ?? '';
}

export function truncateText(text: string, maxCodePoints: number): string {
  const codePoints = Array.from(text);
  return codePoints.length > maxCodePoints
    ? `${codePoints.slice(0, maxCodePoints).join('').trimEnd()}…`
    : text;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** The round trip through upper case equates "ß" with "ss" and "ı" with "i". */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().toLowerCase().replaceAll('ς', 'σ');
}

export function isRightToLeft(text: string): boolean {
  return RIGHT_TO_LEFT_START.test(text);
}
