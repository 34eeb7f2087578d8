// The form that Compose and Edit share: its values, its validation, and the
// conversions from and to the API's fields.

import {
  bodySchema,
  findTimeWindowError,
  getKindTexts,
  listDetailFields,
  normalizeText,
  postKindSchema,
  titleSchema,
  type Category,
  type DetailValue,
  type Post,
  type UpdatePostRequest,
} from '@hereabouts/shared';
import { z } from 'zod';
import { POST_KINDS } from '../../config/postKinds';
import {
  DEFAULT_POST_TIMES,
  resolvePostTimes,
  type PostTimes,
} from './postTimes';

/** An empty field is null or absent. */
type DetailValues = Partial<Record<string, DetailValue | null>>;

export interface PostFormValues {
  category: Category | null;
  title: string;
  body: string;
  /** Keyed by category, so that a category change preserves the entered details. */
  details: Partial<Record<Category, DetailValues>>;
  times: PostTimes;
}

/** Error messages keyed by the API's field path, such as `details.pet_name`. */
export type FieldErrors = Partial<Record<string, string>>;

export const EMPTY_FORM_VALUES: PostFormValues = {
  category: null,
  title: '',
  body: '',
  details: {},
  times: DEFAULT_POST_TIMES,
};

const contentSchema = z
  .object({ title: titleSchema, body: bodySchema })
  .and(postKindSchema);

/** The details of the selected category. */
export function getDetails({
  category,
  details,
}: PostFormValues): DetailValues {
  return (category && details[category]) ?? {};
}

function toContentInput(values: PostFormValues) {
  const entries = Object.entries(getDetails(values));
  return {
    ...values,
    details: Object.fromEntries(entries.filter(([, value]) => value !== null)),
  };
}

/** The kind's label, which can depend on the entered details, such as "Found pet". */
export function describeFormKind(
  category: Category,
  values: PostFormValues
): string {
  return getKindTexts({ category, details: values.details[category] ?? {} })
    .label;
}

export function findFormErrors(values: PostFormValues, now: Date): FieldErrors {
  const errors: FieldErrors = {};
  const { error } = contentSchema.safeParse(toContentInput(values));
  for (const { path, message } of error?.issues ?? [])
    errors[path.join('.')] ??= message;
  if (!values.category) errors.category = 'Choose a category';

  const { startsAt, endsAt } = resolvePostTimes(values.times, now);
  const timeError = findTimeWindowError(startsAt, endsAt, now);
  if (timeError) errors[timeError.field] = timeError.message;
  return errors;
}

/** The title of the selected option of a field with `titles`, or ''. */
function getDefaultTitle(values: PostFormValues): string {
  if (!values.category) return '';
  for (const [key, field] of listDetailFields(values.category))
    if ('titles' in field)
      return field.titles?.[String(getDetails(values)[key])] ?? '';
  return '';
}

/** Applies `changes`, and the new default title unless the author typed one. */
function applyWithDefaultTitle(
  values: PostFormValues,
  changes: Partial<PostFormValues>
): PostFormValues {
  const changedValues = { ...values, ...changes };
  return ['', getDefaultTitle(values)].includes(normalizeText(values.title))
    ? { ...changedValues, title: getDefaultTitle(changedValues) }
    : changedValues;
}

/** Resets a duration that is not among the presets of `category`. */
export function setCategory(
  values: PostFormValues,
  category: Category
): PostFormValues {
  const { durationPresetsMs } = POST_KINDS[category];
  const { durationMs } = durationPresetsMs.includes(values.times.durationMs)
    ? values.times
    : DEFAULT_POST_TIMES;
  return applyWithDefaultTitle(values, {
    category,
    times: { ...values.times, durationMs },
  });
}

export function setDetail(
  values: PostFormValues,
  key: string,
  value: DetailValue | null
): PostFormValues {
  if (!values.category) return values;
  return applyWithDefaultTitle(values, {
    details: {
      ...values.details,
      [values.category]: { ...getDetails(values), [key]: value },
    },
  });
}

export function toFormValues(post: Post): PostFormValues {
  const { category, title, body } = post;
  return {
    category,
    title,
    body,
    details: { [category]: post.details },
    times: {
      ...DEFAULT_POST_TIMES,
      startsAt: post.starts_at,
      endsAt: post.ends_at,
    },
  };
}

/** Throws unless the category, title, body and details are valid. */
export function toPostContent(values: PostFormValues) {
  return contentSchema.parse(toContentInput(values));
}

export function toUpdateRequest(
  values: PostFormValues,
  now: Date
): UpdatePostRequest {
  const { title, body, details } = toPostContent(values);
  const { startsAt, endsAt } = resolvePostTimes(values.times, now);
  return {
    title,
    body,
    details,
    starts_at: startsAt.toISOString(),
    ends_at: endsAt.toISOString(),
  };
}

/** Returns true if `post` has the normalized content and the times of `values`. */
export function hasFormValues(post: Post, values: PostFormValues): boolean {
  // Parsing orders the keys as the schema does.
  const serializeValues = (formValues: PostFormValues) =>
    JSON.stringify([
      contentSchema.safeParse(toContentInput(formValues)).data ?? formValues,
      resolvePostTimes(formValues.times, new Date(post.starts_at)),
    ]);
  return serializeValues(values) === serializeValues(toFormValues(post));
}
