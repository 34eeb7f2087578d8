import { describe, expect, it } from 'vitest';
import { createTextSchema, idSchema, timestampSchema } from '../fields';

describe('createTextSchema', () => {
  const schema = createTextSchema({ min: 3, max: 5 });

  it('measures the length in code points after trimming', () => {
    expect(schema.parse(' 🌮🌮🌮🌮🌮 ')).toBe('🌮🌮🌮🌮🌮');
  });

  it.each([
    ['too few characters', 'ab', 'Use at least 3 characters'],
    ['too many characters', 'abcdef', 'Use at most 5 characters'],
    ['only spaces', '   ', 'Use at least 3 characters'],
    [
      'only zero-width spaces',
      '\u200B\u200B\u200B',
      'Use at least 3 characters',
    ],
    ['a NUL character', 'ab\0c', 'Remove the unsupported characters'],
    ['an unpaired surrogate', 'abc\uD83C', 'Remove the unsupported characters'],
  ])('rejects %s', (_name, text, message) => {
    expect(schema.safeParse(text).error.issues[0].message).toBe(message);
  });

  it('accepts 20 lines', () => {
    const result = createTextSchema({ min: 1, max: 280 }).safeParse(
      'a\n'.repeat(20)
    );

    expect(result.success).toBe(true);
  });

  it('rejects 21 lines', () => {
    const result = createTextSchema({ min: 1, max: 280 }).safeParse(
      'a\n'.repeat(21)
    );

    expect(result.error.issues[0].message).toBe('Use at most 20 lines');
  });

  it('rejects empty text when min is 1', () => {
    const result = createTextSchema({ min: 1, max: 5 }).safeParse('');

    expect(result.error.issues[0].message).toBe('This can’t be empty');
  });
});

describe('idSchema', () => {
  it('lowercases a UUID, as PostgreSQL does', () => {
    expect(idSchema.parse('9B1DEB4D-3B7D-4BAD-9BDD-2B0D7B3DCB6D')).toBe(
      '9b1deb4d-3b7d-4bad-9bdd-2b0d7b3dcb6d'
    );
  });
});

describe('timestampSchema', () => {
  it.each(['2026-06-15T17:00:00Z', '2026-06-15T12:00:00.123456-05:00'])(
    'accepts %s',
    timestamp => {
      expect(timestampSchema.parse(timestamp)).toBe(timestamp);
    }
  );

  it.each(['2026-06-15T12:00:00', '2026-02-30T12:00:00Z', '2026-06-15'])(
    'rejects %s',
    timestamp => {
      expect(timestampSchema.safeParse(timestamp).success).toBe(false);
    }
  );
});
