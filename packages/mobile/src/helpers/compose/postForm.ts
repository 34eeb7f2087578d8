// The form that Compose and Edit share: its values, its validation, and the
// conversions from and to the API's fields.

import {
  bodySchema,
  CATEGORIES,
  categorySchema,
  findTimeWindowError,
  postKindSchema,
  titleSchema,
  type Category,
  type Post,
  type UpdatePostRequest,
} from '@hereabouts/shared';
import { z } from 'zod';
import { listDetailFields, type DetailValue } from '../post/describePost';
import {
  DEFAULT_POST_TIMES,
  resolvePostTimes,
  type PostTimes,
} from './postTimes';

/** An empty field is null, because react-hook-form does not store undefined. */
type DetailValues = Record<string, DetailValue | null>;

export interface PostFormValues {
  category: Category | null;
  title: string;
  body: string;
  /** By category, so that switching the category and back loses nothing. */
  details: Partial<Record<Category, DetailValues>>;
  times: PostTimes;
}

function createEmptyDetails(category: Category): DetailValues {
  return Object.fromEntries(
    listDetailFields(category).map(([key]) => [key, null])
  );
}

/** The input of postKindSchema: the selected category's non-empty details. */
function selectKind({ category, details }: PostFormValues) {
  const entries = Object.entries((category && details[category]) ?? {});
  return {
    category,
    details: Object.fromEntries(entries.filter(([, value]) => value !== null)),
  };
}

const timesSchema = z.custom<PostTimes>().superRefine((times, context) => {
  const now = new Date();
  const { startsAt, endsAt } = resolvePostTimes(times, now);
  const error = findTimeWindowError(startsAt, endsAt, now);
  if (error) context.addIssue({ code: 'custom', message: error.message });
});

export const postFormSchema: z.ZodType<PostFormValues, PostFormValues> = z
  .object({
    category: categorySchema.nullable().refine(Boolean, 'Choose a category'),
    title: titleSchema,
    body: bodySchema,
    details: z.custom<PostFormValues['details']>(),
    times: timesSchema,
  })
  .superRefine((values, context) => {
    if (!values.category) return;
    const { error } = postKindSchema.safeParse(selectKind(values));
    for (const { message, path } of error?.issues ?? []) {
      context.addIssue({
        code: 'custom',
        message,
        path: ['details', values.category, ...path.slice(1)],
      });
    }
  });

export function createEmptyFormValues(): PostFormValues {
  return {
    category: null,
    title: '',
    body: '',
    details: Object.fromEntries(
      CATEGORIES.map(category => [category, createEmptyDetails(category)])
    ),
    times: DEFAULT_POST_TIMES,
  };
}

export function toFormValues(post: Post): PostFormValues {
  const { category, title, body } = post;
  return {
    category,
    title,
    body,
    details: {
      [category]: { ...createEmptyDetails(category), ...post.details },
    },
    times: {
      startsAt: post.starts_at,
      endsAt: null,
      durationMs: Date.parse(post.ends_at) - Date.parse(post.starts_at),
    },
  };
}

/** `values` must be an output of postFormSchema. */
export function toPostContent(values: PostFormValues) {
  return {
    title: values.title,
    body: values.body,
    ...postKindSchema.parse(selectKind(values)),
  };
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

/** The form field that shows the error of a request's field `path`. */
export function findFieldName(path: string, category: Category | null) {
  const [name, key] = path.split('.');
  if (name === 'title' || name === 'body') return name;
  if (name === 'starts_at' || name === 'ends_at') return 'times';
  if (name === 'details' && category && key)
    return `details.${category}.${key}` as const;
  return null;
}
