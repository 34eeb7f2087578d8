// Splits a contact text into plain parts, e-mail addresses and phone numbers.

interface ContactPart {
  text: string;
  /** A mailto: or tel: URL; null for plain text. */
  url: string | null;
}

const EMAIL_ADDRESS = /[\w.+-]+@[\w-]+(?:\.[\w-]+)+/;
// 7 to 15 digits, with up to 3 separator characters between digits.
const PHONE_NUMBER = /\+?\(?\d(?:[ ().–-]{0,3}\d){6,14}/;
const LINK = new RegExp(`(${EMAIL_ADDRESS.source}|${PHONE_NUMBER.source})`);

function toUrl(link: string): string {
  return link.includes('@')
    ? `mailto:${link}`
    : `tel:${link.replace(/[^+\d]/g, '')}`;
}

export function splitContactLinks(contactText: string): ContactPart[] {
  // split() returns the captured links at the odd indexes.
  return contactText.split(LINK).map((text, index) => ({
    text,
    url: index % 2 === 1 ? toUrl(text) : null,
  }));
}
