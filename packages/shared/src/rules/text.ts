// Text normalization and length, identical in app, server and database.

// iOS dictation and pasted attachments insert U+FFFC.
const OBJECT_REPLACEMENT_CHARACTER = /\uFFFC/g;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
// U+2800 is the blank Braille pattern, which Unicode classifies as a symbol.
const INVISIBLE_LINE = /^[\s\p{Cc}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/**
 * Empties each line that has no visible character, and keeps at most one empty
 * line between two paragraphs.
 */
export function normalizeText(text: string): string {
  return text
    .replace(OBJECT_REPLACEMENT_CHARACTER, '')
    .split(LINE_BREAK)
    .map(line => (INVISIBLE_LINE.test(line) ? '' : line))
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim()
    .normalize('NFC');
}

/** Counts code points after normalization, as PostgreSQL's char_length does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}
