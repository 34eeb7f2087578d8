// The fields that Compose and Edit share, laid out from the kind's definition.

import { BODY_LENGTH, TITLE_LENGTH } from '@hereabouts/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { POST_KINDS } from '../../config/postKinds';
import { listDetailFields } from '../../helpers/post/describePost';
import type { PostFormControl } from '../../hooks/compose/usePostForm';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { DetailRow } from './DetailRow';
import { TextRow } from './TextRow';
import { TimesRow } from './TimesRow';

interface PostFieldsProps {
  control: PostFormControl;
  /** Shown between the required and the optional fields. */
  children?: ReactNode;
}

export function PostFields({ control, children }: PostFieldsProps) {
  const category = useWatch({ control, name: 'category' });
  const title = useController({ control, name: 'title' });
  const body = useController({ control, name: 'body' });
  const kind = category && POST_KINDS[category];

  return (
    <>
      {kind?.formNotice !== undefined && (
        <Notice icon={TriangleAlert} message={kind.formNotice} />
      )}
      <Section title={kind?.label ?? 'Your post'}>
        <RowGroup>
          <TextRow
            label="Title"
            placeholder={kind?.titleHint ?? 'Say it in a few words'}
            maxLength={TITLE_LENGTH.max}
            value={title.field.value}
            error={title.fieldState.error?.message}
            onChange={title.field.onChange}
            onBlur={title.field.onBlur}
          />
          <TimesRow control={control} presetsMs={kind?.durationPresetsMs} />
        </RowGroup>
      </Section>
      {children}
      <Section title="Details (optional)">
        <RowGroup>
          {category &&
            listDetailFields(category).map(([key, definition]) => (
              <DetailRow
                key={`${category}.${key}`}
                control={control}
                name={`details.${category}.${key}`}
                definition={definition}
              />
            ))}
          <TextRow
            label="Notes"
            placeholder="Anything else to know"
            allowsLineBreaks
            maxLength={BODY_LENGTH.max}
            value={body.field.value}
            error={body.fieldState.error?.message}
            onChange={body.field.onChange}
            onBlur={body.field.onBlur}
          />
        </RowGroup>
      </Section>
    </>
  );
}
