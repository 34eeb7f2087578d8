// The word check: matches whole English words, outside neutral phrases.

import {
  englishDataset,
  RegExpMatcher,
  remapCharactersTransformer,
  resolveConfusablesTransformer,
  toAsciiLowerCaseTransformer,
} from 'obscenity';

// Digits are not read as letters: 455 and A55 are addresses.
const stemMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  blacklistMatcherTransformers: [
    resolveConfusablesTransformer(),
    remapCharactersTransformer({ a: '@', s: '$' }),
    toAsciiLowerCaseTransformer(),
  ],
});

// stemMatcher also matches inside a word. The rest of the word must be affixes.
const PREFIX_PATTERN = /^(mother|bull|horse|dip|cluster)?$/;
const SUFFIX_PATTERN =
  /^(es|e?d|er|ing|t?y|ies|ic|got|hole|head|face|bag|wipe|ucker)?s?$/;

// An asterisk between two letters masks a letter, so it does not separate.
const WORD_SEPARATOR_PATTERN = /[^\p{L}\p{N}@$*]|\B\*|\*\B/u;

const NEUTRAL_PHRASES = [
  '(same|opposite|single|mixed|safer?) sex',
  'sex (ed|education|offenders?|trafficking|unknown|male|female)',
  'cum laude',
  'booby|dicker|dickies|titters?',
  'kung fu',
  'moby dick',
  "dick'?s sporting",
  '(dick )?van dyke',
  '(blue|great|coal|marsh|crested|tailed) tits?',
  'pussy (cat|willow)s?',
  '(bear|coyote|fox|cougar) scat',
  '(mole|frijol|frijoles|gato|perro|r[ií]o) negros?',
  'finger pricks?',
  '(cummings?|dyke|hooker) (st|street|rd|road|ave|avenue|lane|park)',
];
const NEUTRAL_PHRASE_PATTERN = new RegExp(
  `\\b(${NEUTRAL_PHRASES.join('|')})\\b`,
  'g'
);

function isAbusiveWord(word: string): boolean {
  return stemMatcher
    .getAllMatches(word)
    .some(
      ({ startIndex, endIndex }) =>
        PREFIX_PATTERN.test(word.slice(0, startIndex)) &&
        SUFFIX_PATTERN.test(word.slice(endIndex + 1))
    );
}

export function hasAbusiveWord(text: string): boolean {
  return (
    text
      .toLowerCase()
      .replaceAll('’', "'")
      .replace(/[\s:\p{Dash}]+/gu, ' ')
      .replace(NEUTRAL_PHRASE_PATTERN, '')
      // No English word has a letter three times in a row.
      .replace(/(\p{L})\1{2,}/gu, '$1')
      .split(WORD_SEPARATOR_PATTERN)
      .some(isAbusiveWord)
  );
}
