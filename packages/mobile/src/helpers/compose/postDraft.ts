// The PostDraft type and its pure functions.

import {
  CATEGORY_RULES,
  isEditWindowOpen,
  MINUTE_MS,
  type Category,
  type CreatePostRequest,
  type Position,
  type Post,
} from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';
import {
  EMPTY_FORM_VALUES,
  hasFormValues,
  setCategory,
  toFormValues,
  toPostContent,
  type PostFormValues,
} from './postForm';
import { resolvePostTimes, toRequestTimes } from './postTimes';

export type PhotoUpload =
  | { status: 'pending' }
  | { status: 'uploading'; progress: number }
  | { status: 'passed'; url: string; passedAtMs: number }
  | { status: 'rejected' | 'failed'; message: string };

export interface DraftPhoto {
  /** The re-encoded file on the phone. */
  uri: string;
  /** The server checks each id once, with or without blurring faces. */
  uploadId: string;
  upload: PhotoUpload;
  /** True once the author has accepted the blurred version. */
  isReviewed: boolean;
}

export interface PostDraft {
  /** Constant across retries, so that POST /posts is idempotent. */
  postId: string;
  /** Unless `unsent`, the server may have stored a post under `postId`. */
  status: 'unsent' | 'sending' | 'unconfirmed';
  values: PostFormValues;
  isMarkedSensitive: boolean;
  /** Null until the author starts writing and a position is available. */
  pinPosition: Position | null;
  photos: DraftPhoto[];
}

// Less than the signed URL's lifetime of 15 minutes.
const MAX_URL_AGE_MS = 10 * MINUTE_MS;

export function createDraft(): PostDraft {
  return {
    postId: createUuid(),
    status: 'unsent',
    values: EMPTY_FORM_VALUES,
    isMarkedSensitive: false,
    pinPosition: null,
    photos: [],
  };
}

/** Copies the author's view of `post`, without its timestamps and photos. */
export function createDraftFromPost(post: Post): PostDraft {
  const durationMs = Date.parse(post.ends_at) - Date.parse(post.starts_at);
  const times = { startsAt: null, endsAt: null, durationMs };
  return {
    ...createDraft(),
    values: setCategory({ ...toFormValues(post), times }, post.category),
    isMarkedSensitive: post.is_sensitive,
    pinPosition:
      post.close_reason === 'departed'
        ? null
        : {
            lat: post.lat ?? post.display_lat,
            lng: post.lng ?? post.display_lng,
          },
  };
}

export function createDraftPhoto({ uri }: { uri: string }): DraftPhoto {
  return {
    uri,
    uploadId: createUuid(),
    upload: { status: 'pending' },
    isReviewed: false,
  };
}

export function isAlwaysSensitive(category: Category | null): boolean {
  return category !== null && CATEGORY_RULES[category].isAlwaysSensitive;
}

export function isSensitiveDraft(draft: PostDraft): boolean {
  return draft.isMarkedSensitive || isAlwaysSensitive(draft.values.category);
}

export function listUnreviewedPhotos({
  values,
  photos,
}: PostDraft): DraftPhoto[] {
  return isAlwaysSensitive(values.category)
    ? photos.filter(photo => !photo.isReviewed)
    : [];
}

/** Returns true if the draft has a title, body, detail or photo. */
export function hasDraftContent({ values, photos }: PostDraft): boolean {
  const detailValues = Object.values(values.details).flatMap(details =>
    Object.values(details)
  );
  return [values.title, values.body, ...detailValues, ...photos].some(Boolean);
}

export function hasExpiredTimes({ values }: PostDraft, now: Date): boolean {
  return resolvePostTimes(values.times, now).endsAt <= now;
}

/**
 * Resets what expires while Compose is closed: past times, the pin of a draft
 * without content, and the signed URLs of blurred photos.
 */
export function resetExpiredFields(draft: PostDraft, now: Date): PostDraft {
  const { values } = draft;
  const hasExpiredUrl = ({ upload }: DraftPhoto) =>
    isAlwaysSensitive(values.category) &&
    upload.status === 'passed' &&
    now.getTime() - upload.passedAtMs > MAX_URL_AGE_MS;

  return {
    ...draft,
    values: hasExpiredTimes(draft, now)
      ? { ...values, times: { ...values.times, startsAt: null, endsAt: null } }
      : values,
    pinPosition: hasDraftContent(draft) ? draft.pinPosition : null,
    photos: draft.photos.map(photo =>
      hasExpiredUrl(photo) ? { ...photo, upload: { status: 'pending' } } : photo
    ),
  };
}

export function toCreateRequest(draft: PostDraft): CreatePostRequest {
  if (!draft.pinPosition)
    throw new Error(`Draft ${draft.postId} has no pinPosition`);
  return {
    id: draft.postId,
    ...toPostContent(draft.values),
    ...toRequestTimes(draft.values.times),
    ...draft.pinPosition,
    is_sensitive: isSensitiveDraft(draft),
    photo_ids: draft.photos.map(photo => photo.uploadId),
  };
}

/** Compares the fields that PATCH /posts/:id cannot change. */
function hasImmutableFields(post: Post, draft: PostDraft): boolean {
  // Version 1.0 stored no pinPosition unless the author had moved the pin.
  const { lat, lng } = draft.pinPosition ?? post;
  return (
    post.id === draft.postId &&
    post.category === draft.values.category &&
    post.is_sensitive === isSensitiveDraft(draft) &&
    post.lat === lat &&
    post.lng === lng &&
    post.photos.map(photo => photo.id).join() ===
      draft.photos.map(photo => photo.uploadId).join()
  );
}

/** Returns true if `post` equals `draft` and has not expired. */
export function isPublishedDraft(post: Post, draft: PostDraft): boolean {
  return (
    post.state !== 'expired' &&
    hasImmutableFields(post, draft) &&
    hasFormValues(post, draft.values)
  );
}

/** Returns true if PATCH /posts/:id can make `post` equal to `draft`. */
export function canApplyDraft(
  post: Post,
  draft: PostDraft,
  now: Date
): boolean {
  return (
    post.state !== 'expired' &&
    hasImmutableFields(post, draft) &&
    isEditWindowOpen(new Date(post.created_at), now)
  );
}
