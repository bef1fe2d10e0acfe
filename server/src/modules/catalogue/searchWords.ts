import { foldForSearch, searchableText } from '@marketplace/contract/search';

// PostgreSQL refuses a word of 2 KB, and nobody tells words apart by their 41st letter.
const longestWord = 40;

// A percent or plus sign belongs to its word, as in "100%" and "S21+". An emoji is a word.
const word = /[\p{L}\p{N}\p{M}]+[%+]*|\p{Extended_Pictographic}/gu;

// The words are split here and cast, since PostgreSQL's own parser drops signs and follows the
// database's locale. No word holds a quote or a backslash.
function quotedWords(folded: string): string[] {
  const words = folded.replace(/(\d) %/g, '$1%').match(word) ?? [];
  return [...new Set(words.map((found) => `'${[...found].slice(0, longestWord).join('')}'`))];
}

/** The `tsvector` that a product is found by. "Wi-Fi" also counts as "wifi". */
export function searchWordsOf(product: { title: string; description: string }): string {
  const text = searchableText(product.title, product.description);
  return quotedWords(`${text} ${text.replace(/[-']/g, '')}`).join(' ');
}

/** A `tsquery` for each typed word, which matches the words that begin with it. */
export function wordBeginnings(search: string): string[] {
  return quotedWords(foldForSearch(search)).map((quoted) => `${quoted}:*`);
}
