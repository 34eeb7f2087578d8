// Computes a choice field's value after one option is toggled.

import type { DetailField, DetailValue } from '@hereabouts/shared';

/** Returns null for an empty selection. Multiple options are in display order. */
export function toggleOption(
  field: Extract<DetailField, { options: unknown }>,
  value: DetailValue | null,
  option: string
): DetailValue | null {
  if (field.control === 'choice') return value === option ? null : option;

  const previousOptions = [value].flat();
  const selectedOptions = Object.keys(field.options).filter(key =>
    key === option
      ? !previousOptions.includes(key)
      : previousOptions.includes(key)
  );
  return selectedOptions.length > 0 ? selectedOptions : null;
}
