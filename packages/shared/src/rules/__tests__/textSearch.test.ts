import { describe, expect, it } from 'vitest';
import { matchesText } from '../textSearch';

describe('matchesText', () => {
  it.each([
    ['Crêpes', 'CREPE'],
    ['Crepes', 'crê'],
    ['Hauptstraße', 'hauptstrasse'],
    ['Łódź', 'lodz'],
    ['Smørrebrød', 'smorre'],
    ['İstanbul', 'ist'],
    ['ΟΔΟΣ', 'οδός'],
    ['Joe’s diner', "joe's"],
    ['Joe’s diner', 'joes'],
    ['Devant l’école', 'ecole'],
    ['🌮tacos', 'taco'],
    ['Pop-up shop', 'pop up'],
    ['ＳＡＬＥ', 'sale'],
  ])('matches the title %j with %j', (title, q) => {
    expect(matchesText({ title }, q)).toBe(true);
  });

  it.each(['acos', 'tacos pizza', '?!'])(
    'does not match the title "Tacos" with %j',
    q => {
      expect(matchesText({ title: 'Tacos' }, q)).toBe(false);
    }
  );

  it.each([
    ['rex', true],
    ['maria', false],
    ['dog', false],
    ['2026', false],
  ])(
    'searches the details of a lost pet for %j and returns %s',
    (q, expected) => {
      const details = {
        pet_name: 'Rex',
        contact_text: 'Call Maria',
        species: 'dog',
        last_seen_at: '2026-06-15T17:00:00Z',
      };

      expect(matchesText({ title: 'Missing', details }, q)).toBe(expected);
    }
  );
});
