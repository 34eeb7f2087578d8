import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countCharacters, normalizeText } from '../text';

describe('normalizeText', () => {
  it('trims and composes the text', () => {
    expect(normalizeText('  Cafe\u0301\n')).toBe('Caf\u00E9');
  });

  it.each([
    '200B',
    '200F',
    '3164',
    '2800',
    'FE0F',
    'FFA0',
    '034F',
    '061C',
    '0007',
    'E0020',
  ])('empties text that consists of U+%s', hex => {
    const character = String.fromCodePoint(parseInt(hex, 16));

    expect(normalizeText(`${character} ${character}`)).toBe('');
  });

  it('removes U+FFFC', () => {
    expect(normalizeText('\uFFFC Taco\uFFFC truck')).toBe('Taco truck');
  });

  it.each(['\n', '\r\n', '\r', '\u2028', '\n ', '\n\u2800'])(
    'collapses 270 repeats of %j into one empty line',
    lineBreak => {
      expect(normalizeText(`Yes${lineBreak.repeat(270)}\nNo`)).toBe(
        'Yes\n\nNo'
      );
    }
  );

  it('keeps a single line break', () => {
    expect(normalizeText('Tacos\nTortas')).toBe('Tacos\nTortas');
  });

  it('keeps the variation selector of an emoji', () => {
    expect(normalizeText('\u2764\uFE0F')).toBe('\u2764\uFE0F');
  });

  it('keeps the zero-width joiner of an emoji sequence', () => {
    expect(normalizeText('👩\u200D🍳')).toBe('👩\u200D🍳');
  });

  it('is idempotent', () => {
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
