// Renders the character count of `text` against `maxLength`. Inputs omit the
// maxLength prop, which counts UTF-16 units and silently truncates pasted text.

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
