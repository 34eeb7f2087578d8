import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countCharacters, normalizeText } from '../text';

describe('normalizeText', () => {
  it('trims and composes the text', () => {
    expect(normalizeText('  Cafe\u0301\n')).toBe('Caf\u00E9');
  });

  it('empties text that has no visible character', () => {
    expect(normalizeText('\u200B \u200F\u3164')).toBe('');
  });

  it('keeps the zero-width joiner of an emoji sequence', () => {
    expect(normalizeText('👩\u200D🍳')).toBe('👩\u200D🍳');
  });

  it('is idempotent, so the app and the server agree', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), text => {
        const normalizedText = normalizeText(text);

        expect(normalizeText(normalizedText)).toBe(normalizedText);
      }),
      { seed: 1 }
    );
  });
});

describe('countCharacters', () => {
  it.each([
    ['an astral character', '🌮', 1],
    ['a decomposed accent', 'e\u0301', 1],
    ['an emoji sequence', '👩\u200D🍳', 3],
    ['text with surrounding spaces', ' a b ', 3],
  ])('counts the code points of %s', (_name, text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});
