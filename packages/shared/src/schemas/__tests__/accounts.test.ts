import { describe, expect, it } from 'vitest';
import {
  codeRequestSchema,
  deletionRequestSchema,
  handleSchema,
  sessionRequestSchema,
} from '../accounts';

describe('e-mail addresses', () => {
  it.each([
    [' Resident@Example.org ', 'resident@example.org'],
    ['tom&ann@example.org', 'tom&ann@example.org'],
    ['info@bäckerei.example', 'info@bäckerei.example'],
    ['info@example.xn--p1ai', 'info@example.xn--p1ai'],
    ['o’neil@example.org', "o'neil@example.org"],
    ['dan＠example。org', 'dan@example.org'],
    ['\u200F dan@example.org\u200F', 'dan@example.org'],
  ])('parses %j as %j', (input, email) => {
    expect(codeRequestSchema.parse({ email: input })).toEqual({ email });
  });

  it.each([
    ['no domain', 'resident@'],
    ['no top-level domain', 'resident@example'],
    ['an IP address as domain', 'resident@192.0.2.10'],
    ['consecutive dots', 'a..b@example.org'],
    ['a display name', 'Ann <a@example.org>'],
    ['a source route', 'a%example.com@example.org'],
    ['two addresses', 'a@example.org, b@example.org'],
    ['a line break', 'a@example.org\r\nBcc: b@example.org'],
    ['more than 254 characters', `${'a'.repeat(250)}@example.org`],
  ])('rejects input with %s', (_name, email) => {
    expect(codeRequestSchema.safeParse({ email }).success).toBe(false);
  });
});

describe('sign-in codes', () => {
  const codeSchema = sessionRequestSchema.shape.code;

  it.each(['123456', '123 456', ' 123-456\n', '１２３４５６'])(
    'parses %j as 123456',
    code => {
      expect(codeSchema.parse(code)).toBe('123456');
    }
  );

  it.each(['12345', '1234567', '12345a'])('rejects %j', code => {
    expect(codeSchema.safeParse(code).success).toBe(false);
  });
});

describe('handles', () => {
  it.each(['abc', 'Maple_42', 'a'.repeat(20)])('accepts %j', handle => {
    expect(handleSchema.parse(handle)).toBe(handle);
  });

  it('drops surrounding spaces and a leading @', () => {
    expect(handleSchema.parse(' @maple ')).toBe('maple');
  });

  it.each(['ab', 'a'.repeat(21), 'maple street', 'maple-st', 'josé'])(
    'rejects %j',
    handle => {
      expect(handleSchema.safeParse(handle).success).toBe(false);
    }
  );
});

describe('the deletion confirmation', () => {
  it('accepts a trailing space', () => {
    expect(deletionRequestSchema.parse({ confirmation: 'DELETE ' })).toEqual({
      confirmation: 'DELETE',
    });
  });

  it('rejects lowercase "delete"', () => {
    const result = deletionRequestSchema.safeParse({ confirmation: 'delete' });

    expect(result.error.issues[0].message).toBe('Type DELETE to confirm');
  });
});
