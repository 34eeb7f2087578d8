// The draft of a new post, and the rules on it.

import {
  CATEGORY_RULES,
  type Category,
  type CreatePostRequest,
  type Position,
} from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';
import {
  createEmptyFormValues,
  toPostContent,
  type PostFormValues,
} from './postForm';
import { resolvePostTimes, toRequestTimes } from './postTimes';

/** The server processes each upload id once, so each variant has its own. */
export interface DraftPhoto {
  uri: string;
  unblurredId: string;
  blurredId: string;
}

export interface PostDraft {
  /** Stable across retries, so that a lost response makes no duplicate. */
  postId: string;
  values: PostFormValues;
  isMarkedSensitive: boolean;
  /** Null until the user moves the pin: a device position is never stored. */
  pinPosition: Position | null;
  photos: DraftPhoto[];
  /** Unless `unsent`, the server may have stored a post under `postId`. */
  status: 'unsent' | 'sent' | 'edited_after_send';
}

export function createDraft(): PostDraft {
  return {
    postId: createUuid(),
    values: createEmptyFormValues(),
    isMarkedSensitive: false,
    pinPosition: null,
    photos: [],
    status: 'unsent',
  };
}

export function createDraftPhoto(uri: string): DraftPhoto {
  return { uri, unblurredId: createUuid(), blurredId: createUuid() };
}

export function isAlwaysSensitive(category: Category | null): boolean {
  return category !== null && CATEGORY_RULES[category].isAlwaysSensitive;
}

export function isSensitiveDraft(draft: PostDraft): boolean {
  return draft.isMarkedSensitive || isAlwaysSensitive(draft.values.category);
}

export function getUploadId(
  photo: DraftPhoto,
  category: Category | null
): string {
  return isAlwaysSensitive(category) ? photo.blurredId : photo.unblurredId;
}

/** True when the draft holds text, details or photos. */
export function hasDraftContent({ values, photos }: PostDraft): boolean {
  const detailValues = Object.values(values.details).flatMap(details =>
    Object.values(details)
  );
  return [values.title, values.body, ...detailValues, ...photos].some(Boolean);
}

/** Returns `draft` itself unless its time window has ended. */
export function resetExpiredTimes(draft: PostDraft, now: Date): PostDraft {
  const { values } = draft;
  if (resolvePostTimes(values.times, now).endsAt > now) return draft;
  const times = { ...values.times, startsAt: null, endsAt: null };
  return { ...draft, values: { ...values, times } };
}

export function toCreateRequest(
  draft: PostDraft,
  position: Position,
  now: Date
): CreatePostRequest {
  const { values } = draft;
  return {
    id: draft.postId,
    ...toPostContent(values),
    ...toRequestTimes(values.times, now),
    ...position,
    is_sensitive: isSensitiveDraft(draft),
    photo_ids: draft.photos.map(photo => getUploadId(photo, values.category)),
  };
}
