// Makes Jest's environment match the phone's JavaScript engine.

// Hermes and React Native lack these, so code that uses one must fail here too.
delete Intl.RelativeTimeFormat;
delete Intl.PluralRules;
delete Intl.Segmenter;
Object.defineProperty(crypto, 'randomUUID', { value: undefined });
