/** In pixels, unless the reader has chosen another text size in the browser. */
export const usualRem = 16;

/** Beyond this many points a single long word is wider than a phone, so headings grow less than text. */
const largestText = 36;

export function mostGrowthOf(fontSize: number): number {
  return largestText / fontSize;
}

/** A length that follows the browser's text size, as text on a phone follows the system's. */
export function scalable(points: number, mostGrowth = mostGrowthOf(points)): string {
  return `min(${points / usualRem}rem, ${points * mostGrowth}px)`;
}
