// Text normalisation and length, identical in app, server and database.

// Spaces, and the zero-width, directional and filler characters that trim() keeps.
const BLANK_TEXT =
  /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164]*$/;

/** Text without a visible character becomes empty. */
export function normalizeText(text: string): string {
  return BLANK_TEXT.test(text) ? '' : text.trim().normalize('NFC');
}

/** Counts code points after normalisation, as PostgreSQL's char_length does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}
