// Text normalisation and length, identical in app, server and database.

export function normalizeText(text: string): string {
  return text.trim().normalize('NFC');
}

/** Counts code points after normalisation, as PostgreSQL's char_length does. */
export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}
