// Detects a handle that impersonates the app's staff.

const LETTERS_BY_DIGIT: Record<string, string> = {
  0: 'o',
  1: 'i',
  3: 'e',
  4: 'a',
  5: 's',
  7: 't',
};

const STAFF_SUBSTRING = /(?<!w)hereabout|moderator/;
// Whole words only, because "badminton" and "Padmini" contain "admin".
const STAFF_WORD = /^(sys)?admin(s|istrator)?$/;
// Whole handles only, because "support_local" and "official_tacos" are valid.
const STAFF_HANDLE =
  /^(the|admins?|mods?|moderation|official|staff|support|system|team)+$/;

function toLetters(text: string): string {
  return text
    .toLowerCase()
    .replaceAll('_', '')
    .replace(/\d/g, digit => LETTERS_BY_DIGIT[digit] ?? digit);
}

export function isStaffHandle(handle: string): boolean {
  const words = handle.split(/\d*(?:_|$)|(?<=[a-z])(?=[A-Z])/).map(toLetters);
  return (
    STAFF_SUBSTRING.test(toLetters(handle)) ||
    STAFF_HANDLE.test(toLetters(handle)) ||
    words.some(word => STAFF_WORD.test(word))
  );
}
