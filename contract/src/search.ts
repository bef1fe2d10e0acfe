// Letters that Unicode does not split into a base letter and an accent.
const plainSpellings: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ς: 'σ',
  '’': "'",
};
const specialLetters = new RegExp(`[${Object.keys(plainSpellings).join('')}]`, 'g');

/** Text as search compares it: without case, accents or surplus spaces. */
export function foldForSearch(words: string): string {
  return words
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(specialLetters, (letter) => plainSpellings[letter] ?? letter)
    .replace(/\s+/g, ' ')
    .trim();
}

/** What a record is found by. Umlauts count both ways: `koln` and `koeln` find Köln. */
export function searchableText(...parts: string[]): string {
  const written = parts.join(' ').normalize('NFC');
  const spelledOut = written.match(/\S*[äöü]\S*/gi)?.map((word) => word.replace(/[äöü]/gi, '$&e'));
  return foldForSearch([written, ...(spelledOut ?? [])].join(' '));
}
