// Renders one detail field with the input that `definition.control` selects.

import {
  DETAIL_TEXT_LENGTH,
  type DetailField,
  type DetailValue,
} from '@hereabouts/shared';
import { getDetails, setDetail } from '../../helpers/compose/postForm';
import { toggleOption } from '../../helpers/compose/toggleOption';
import type { PostForm } from '../../hooks/compose/usePostForm';
import { ChipGroup } from '../common/ChipGroup';
import { SwitchRow } from '../common/SwitchRow';
import { FieldRow } from './FieldRow';
import { PastTimeRow } from './PastTimeRow';
import { TextRow } from './TextRow';

interface DetailRowProps {
  form: PostForm;
  /** The field's key in `details`. */
  name: string;
  definition: DetailField;
}

export function DetailRow({ form, name, definition }: DetailRowProps) {
  const { label } = definition;
  const path = `details.${name}`;
  const value = getDetails(form.values)[name] ?? null;
  const error = form.getError(path);

  function onChange(changedValue: DetailValue | null) {
    form.setValues(setDetail(form.values, name, changedValue));
  }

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
          onBlur={() => form.touchFields(path)}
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
      // Off maps to null (unspecified), not to false.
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
