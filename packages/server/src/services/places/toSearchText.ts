// Folds case, accents, punctuation and abbreviations, so that "E. St. Louis"
// equals "east saint louis" and "N.Y." equals "ny".

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
  ['n', 'north'],
  ['e', 'east'],
  ['s', 'south'],
  ['w', 'west'],
]);

/** The last word is not expanded, because it can be an incomplete word. */
export function toSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]|(?<=\b[a-z])\.(?=[a-z]\b)/g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\S+(?= )/g, word => ABBREVIATIONS.get(word) ?? word);
}
