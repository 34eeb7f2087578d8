// The validation message beside a field.

import { AppText } from './AppText';

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;

  return (
    <AppText role="alert" aria-live="polite" variant="meta" color="disputed">
      {message}
    </AppText>
  );
}
