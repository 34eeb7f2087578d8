// The input for a handle, with its rules as the hint.

import { HANDLE_LENGTH } from '@hereabouts/shared';
import type { Control } from 'react-hook-form';
import { TextField } from '../common/TextField';

interface HandleFieldProps {
  control: Control<{ handle: string }>;
  onSubmit: () => void;
}

export function HandleField({ control, onSubmit }: HandleFieldProps) {
  return (
    <TextField
      control={control}
      name="handle"
      label="Handle"
      hint={`${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} letters, digits or underscores.`}
      counterLimit={HANDLE_LENGTH.max}
      autoFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
}
