// A post as text: its state, the card's summary line and the list of facts.

import type {
  Category,
  DetailsByCategory,
  Post,
  PostKind,
} from '@hereabouts/shared';
import { CLOSE_REASON_LABELS, POST_KINDS } from '../../config/postKinds';
import type { DetailField } from '../../config/postKinds/types';
import { POST_STATES } from '../../config/postStates';
import { joinParts } from '../format/formatText';
import { formatDateTime, type Clock } from '../format/formatTime';

export type DetailValue = string | string[] | boolean;

interface PostFact {
  label: string;
  value: string;
}

/** A closed post is labelled with its reason. */
export function describePostState({ state, close_reason }: Post): string {
  return state === 'expired' && close_reason
    ? CLOSE_REASON_LABELS[close_reason]
    : POST_STATES[state].label;
}

export function summarizePost<Name extends Category>(kind: {
  category: Name;
  details: DetailsByCategory[Name];
}): string {
  return joinParts(POST_KINDS[kind.category].listSummaryParts(kind.details));
}

/** The [key, field] pairs of a category's `details`, in display order. */
export function listDetailFields(category: Category): [string, DetailField][] {
  return Object.entries<DetailField>(POST_KINDS[category].fields);
}

function formatDetailValue(
  field: DetailField,
  value: DetailValue,
  clock: Clock
): string {
  switch (field.control) {
    case 'text':
      return String(value);
    case 'time':
      return formatDateTime(new Date(String(value)), clock);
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

export function listPostFacts(kind: PostKind, clock: Clock): PostFact[] {
  const details: Partial<Record<string, DetailValue>> = kind.details;
  return listDetailFields(kind.category)
    .map(([key, field]) => {
      const value = details[key];
      return {
        label: field.label,
        value:
          value === undefined ? '' : formatDetailValue(field, value, clock),
      };
    })
    .filter(fact => fact.value !== '');
}
