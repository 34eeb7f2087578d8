// How much of a text's limit is used. Inputs take no maxLength, which counts
// UTF-16 units and cuts pasted text silently.

import { countCharacters } from '@hereabouts/shared';
import { AppText } from './AppText';

interface CharacterCounterProps {
  text: string;
  maxLength: number;
}

export function CharacterCounter({ text, maxLength }: CharacterCounterProps) {
  const length = countCharacters(text);

  return (
    <AppText
      aria-label={`${length} of ${maxLength} characters`}
      variant="meta"
      color={length > maxLength ? 'disputed' : 'secondaryText'}
      isCompact
    >
      {length}/{maxLength}
    </AppText>
  );
}
