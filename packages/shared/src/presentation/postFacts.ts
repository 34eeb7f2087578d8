// The kind of a post as text: its label, and its `details` as labeled facts.

import type {
  Category,
  DetailsByCategory,
  PostKind,
} from '../schemas/postKinds';
import { POST_KIND_DEFINITIONS } from './postKinds';
import type { DetailField, KindTexts } from './postKinds/types';

export type DetailValue = string | string[] | boolean;

interface PostFact {
  label: string;
  value: string;
  isContact: boolean;
}

export function getKindTexts<Name extends Category>(kind: {
  category: Name;
  details: DetailsByCategory[Name];
}): KindTexts {
  const definition = POST_KIND_DEFINITIONS[kind.category];
  return { ...definition, ...definition.getTextOverrides?.(kind.details) };
}

export function describePostKind(kind: PostKind): string {
  return getKindTexts(kind).label;
}

/** The [key, field] pairs of a category's `details`, in display order. */
export function listDetailFields(category: Category): [string, DetailField][] {
  return Object.entries<DetailField>(POST_KIND_DEFINITIONS[category].fields);
}

function formatDetailValue(
  field: DetailField,
  value: DetailValue,
  formatTime: (date: Date) => string
): string {
  switch (field.control) {
    case 'text':
      return String(value);
    case 'time':
      return formatTime(new Date(String(value)));
    case 'switch':
      return value ? 'Yes' : 'No';
    case 'choice':
    case 'multi_choice':
      return [value]
        .flat()
        .map(option => field.options[String(option)])
        .join(', ');
  }
}

export function listPostFacts(
  kind: PostKind,
  formatTime: (date: Date) => string
): PostFact[] {
  const details: Partial<Record<string, DetailValue>> = kind.details;
  return listDetailFields(kind.category)
    .map(([key, field]) => {
      const value = details[key];
      return {
        label: field.label,
        isContact: field.control === 'text' && field.isContact === true,
        value:
          value === undefined
            ? ''
            : formatDetailValue(field, value, formatTime),
      };
    })
    .filter(fact => fact.value !== '');
}
