// Text search: each word of `q` must be the prefix of a word of the post, in any
// letter case and with or without accents.

import { TEXT_DETAIL_NAMES } from '../schemas/postKinds';

export interface PostText {
  title: string;
  body?: string;
  details?: object;
}

const APOSTROPHE = /['’]/g;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;
// Chinese and Japanese have no spaces, so each character counts as a word.
const KANA_OR_IDEOGRAPH = /[\u3040-\u30FF\u3400-\u9FFF]/g;
// The accented letters that Unicode does not decompose.
const BASE_LETTERS: Record<string, string> = {
  Æ: 'AE',
  Đ: 'D',
  Ł: 'L',
  Ø: 'O',
  Œ: 'OE',
};

/** Folds to upper case, which unlike lower case also unifies ß, ı and ς. */
function splitIntoWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .toUpperCase()
    .replace(/[\u0300-\u036F]/g, '')
    .normalize('NFC')
    .replace(/[ÆĐŁØŒ]/g, letter => BASE_LETTERS[letter] ?? letter)
    .replace(KANA_OR_IDEOGRAPH, ' $& ');
  return foldedText.match(WORD) ?? [];
}

/** The post's distinct folded words, each preceded by a space. */
export function createPostSearchText({
  title,
  body = '',
  details = {},
}: PostText): string {
  const detailTexts = Object.entries(details)
    .filter(([name]) => TEXT_DETAIL_NAMES.has(name) && name !== 'contact_text')
    .map(([, value]) => String(value));
  const text = [title, body, ...detailTexts].join(' ');
  // "Joe’s" must match "joes", and "l’école" must match "ecole".
  const words = splitIntoWords(`${text} ${text.replace(APOSTROPHE, '')}`);
  return ` ${[...new Set(words)].join(' ')}`;
}

/**
 * The substrings that a matching createPostSearchText value contains. Without
 * any, as for a `q` of punctuation only, no post matches.
 */
export function listSearchTerms(q: string): string[] {
  const words = splitIntoWords(q.replace(APOSTROPHE, ''));
  return [...new Set(words)].map(word => ` ${word}`);
}

export function matchesText(post: PostText, q: string): boolean {
  const searchText = createPostSearchText(post);
  const terms = listSearchTerms(q);
  return terms.length > 0 && terms.every(term => searchText.includes(term));
}
