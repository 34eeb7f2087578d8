// One of a kind's own fields, with the control that its definition names.

import { DETAIL_TEXT_LENGTH, type Category } from '@hereabouts/shared';
import { useController } from 'react-hook-form';
import type { DetailField } from '../../config/postKinds/types';
import { toggleOption } from '../../helpers/compose/toggleOption';
import type { PostFormControl } from '../../hooks/compose/usePostForm';
import { ChipGroup } from '../common/ChipGroup';
import { SwitchRow } from '../common/SwitchRow';
import { FieldRow } from './FieldRow';
import { PastTimeRow } from './PastTimeRow';
import { TextRow } from './TextRow';

interface DetailRowProps {
  control: PostFormControl;
  name: `details.${Category}.${string}`;
  definition: DetailField;
}

export function DetailRow({ control, name, definition }: DetailRowProps) {
  const {
    field: { value = null, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const { label } = definition;
  const error = fieldState.error?.message;

  switch (definition.control) {
    case 'text':
      return (
        <TextRow
          label={label}
          placeholder={definition.placeholder}
          hint={definition.hint}
          isVerbatim={definition.isVerbatim}
          maxLength={DETAIL_TEXT_LENGTH.max}
          value={String(value ?? '')}
          error={error}
          onChange={text => onChange(text || null)}
          onBlur={onBlur}
        />
      );
    case 'time':
      return (
        <PastTimeRow
          label={label}
          value={value ? new Date(String(value)) : null}
          error={error}
          onChange={onChange}
        />
      );
    case 'switch':
      // Off means "not stated", which is different from "No".
      return (
        <SwitchRow
          title={label}
          isOn={value === true}
          onChange={isOn => onChange(isOn || null)}
        />
      );
    case 'choice':
    case 'multi_choice':
      return (
        <FieldRow
          label={label}
          error={error}
          footer={
            <ChipGroup
              label={label}
              options={Object.entries(definition.options)}
              isMultiple={definition.control === 'multi_choice'}
              isSelected={option => [value].flat().includes(option)}
              onPress={option =>
                onChange(toggleOption(definition, value, option))
              }
            />
          }
        />
      );
  }
}
