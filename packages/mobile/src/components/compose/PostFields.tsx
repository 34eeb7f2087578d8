// The fields that Compose and Edit share, generated from POST_KINDS.

import {
  BODY_LENGTH,
  listDetailFields,
  TITLE_LENGTH,
} from '@hereabouts/shared';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { POST_KINDS } from '../../config/postKinds';
import type { PostForm } from '../../hooks/compose/usePostForm';
import { Notice } from '../common/Notice';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { DetailRow } from './DetailRow';
import { TextRow } from './TextRow';
import { TimesRow } from './TimesRow';

interface PostFieldsProps {
  form: PostForm;
  title: string;
  /** Shown between the required and the optional fields. */
  children?: ReactNode;
}

export function PostFields({ form, title, children }: PostFieldsProps) {
  const { values } = form;
  const { category } = values;
  const kind = category && POST_KINDS[category];

  function getTextProps(name: 'title' | 'body') {
    return {
      value: values[name],
      error: form.getError(name),
      onChange: (text: string) => form.setValues({ ...values, [name]: text }),
      onBlur: () => form.touchFields(name),
    };
  }

  function renderDetailRows({ hasTitles }: { hasTitles: boolean }) {
    return (
      category &&
      listDetailFields(category)
        .filter(([, definition]) => 'titles' in definition === hasTitles)
        .map(([name, definition]) => (
          <DetailRow
            key={`${category}.${name}`}
            form={form}
            name={name}
            definition={definition}
          />
        ))
    );
  }

  return (
    <>
      {kind?.formNotice !== undefined && (
        <Notice icon={TriangleAlert} message={kind.formNotice} />
      )}
      <Section title={title}>
        <RowGroup>
          {renderDetailRows({ hasTitles: true })}
          <TextRow
            label="Title"
            placeholder={kind?.titleHint ?? 'Say it in a few words'}
            maxLength={TITLE_LENGTH.max}
            {...getTextProps('title')}
          />
          <TimesRow form={form} />
        </RowGroup>
      </Section>
      {children}
      <Section title="Details (optional)">
        <RowGroup>
          {renderDetailRows({ hasTitles: false })}
          <TextRow
            label="Notes"
            placeholder="Anything else to know"
            allowsLineBreaks
            maxLength={BODY_LENGTH.max}
            {...getTextProps('body')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
