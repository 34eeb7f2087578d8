// The interpretations of a place query: literal, without filler words, with one
// typing error corrected, and from its second part on, as in a street address.

import { toSearchText } from './toSearchText';

/** A qualifier is a word of a region's or a country's name or code. */
export interface Interpretation {
  /** Matches every place name that starts with it. */
  prefix: string | null;
  /** Exact place names, each with the qualifiers that the place must have. */
  qualifiersByName: Map<string, string[]>;
  /** The words after the first comma, which only affect the ranking. */
  optionalQualifiers: string[];
}

// A postal code, or a word for a part of a town.
const FILLER_WORD =
  /\d|^(central|downtown|greater|inner|north|east|south|west)$/;
const MAX_QUALIFIER_COUNT = 4;
const MAX_PART_COUNT = 3;
const CORRECTABLE_NAME = /^[a-z ]{5,30}$/;
const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz ');

function splitWords(text: string): string[] {
  return toSearchText(text).split(' ').filter(Boolean);
}

/** "paris texas" is that name, or the name "paris" with one qualifier. */
function listSplits(words: string[]): [name: string, qualifiers: string[]][] {
  return words
    .map((_word, index): [string, string[]] => [
      words.slice(0, index + 1).join(' '),
      words.slice(index + 1),
    ])
    .filter(([, qualifiers]) => qualifiers.length <= MAX_QUALIFIER_COUNT);
}

/** Every text one deletion, transposition, insertion or replacement away. */
function listCorrections(name: string): string[] {
  if (!CORRECTABLE_NAME.test(name)) return [];

  return Array.from(name).flatMap((letter, index) => {
    const before = name.slice(0, index);
    const after = name.slice(index + 1);
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...ALPHABET.map(inserted => before + inserted + letter + after),
      ...ALPHABET.map(replacement => before + replacement + after),
    ];
  });
}

/** Yields the most literal interpretation first. */
export function* interpretQuery(query: string): Generator<Interpretation> {
  const parts = query
    .split(',')
    .map(splitWords)
    .filter(words => words.length > 0);

  for (const [index, words] of parts.slice(0, MAX_PART_COUNT).entries()) {
    const optionalQualifiers = parts.slice(index + 1).flat();
    const keywords = words.filter(word => !FILLER_WORD.test(word));
    const interpretWords = (nameWords: string[]) => ({
      prefix: nameWords.join(' ') || null,
      qualifiersByName: new Map(listSplits(nameWords)),
      optionalQualifiers,
    });

    yield interpretWords(words);
    if (keywords.length < words.length) yield interpretWords(keywords);
    yield {
      prefix: null,
      qualifiersByName: new Map(
        listSplits(keywords).flatMap(([name, qualifiers]) =>
          listCorrections(name).map(correction => [correction, qualifiers])
        )
      ),
      optionalQualifiers,
    };
  }
}
