// Publishes the draft. docs/architecture.md describes the draft's states.

import type { Post } from '@hereabouts/shared';
import { v4 as createUuid } from 'uuid';
import {
  createDraftPhoto,
  isPublishedDraft,
  listUnreviewedPhotos,
  toCreateRequest,
  type PostDraft,
} from '../../helpers/compose/postDraft';
import { toUpdateRequest } from '../../helpers/compose/postForm';
import { hasErrorCode } from '../../helpers/errors/RequestError';
import { createPost, findPost, updatePost } from '../api/posts';
import { updatePhoto, uploadPendingPhotos } from './draftPhotos';
import { deleteDraft, getDraft, updateDraft } from './draftStore';

export type PublishResult =
  | { outcome: 'published'; post: Post }
  /** An earlier attempt stored `post`, which has ended or differs from the draft. */
  | { outcome: 'conflict'; post: Post }
  | { outcome: 'photo_not_passed' | 'photo_unreviewed' | 'aborted' };

async function sendDraft(draft: PostDraft): Promise<Post> {
  const request = toCreateRequest(draft);
  await updateDraft({ status: 'sending' });
  try {
    return await createPost(request);
  } catch (error) {
    if (!hasErrorCode(error, 'photo_not_passed')) throw error;
    // The server deletes an unattached photo 24 hours after its upload.
    for (const { uploadId } of draft.photos)
      updatePhoto(uploadId, { upload: { status: 'pending' } });
    await uploadPendingPhotos();
    return createPost(request);
  }
}

/**
 * `draft` is the store's draft, with valid values and a pin. `signal` aborts
 * until POST /posts is sent; aborting that request would hide its outcome.
 */
export async function publishDraft(
  draft: PostDraft,
  signal: AbortSignal
): Promise<PublishResult> {
  try {
    let post = draft.status === 'unsent' ? null : await findPost(draft.postId);
    if (!post) {
      await uploadPendingPhotos();
      if (signal.aborted) return { outcome: 'aborted' };
      if (getDraft().photos.some(photo => photo.upload.status !== 'passed'))
        return { outcome: 'photo_not_passed' };
      if (listUnreviewedPhotos(getDraft()).length > 0)
        return { outcome: 'photo_unreviewed' };
      post = await sendDraft(draft);
    }

    if (draft.status !== 'unsent' && !isPublishedDraft(post, draft))
      return { outcome: 'conflict', post };
    // After an abort, the author may have reopened Compose and edited the draft.
    if (!signal.aborted || isPublishedDraft(post, getDraft()))
      await deleteDraft();
    return { outcome: 'published', post };
  } finally {
    const { postId, status } = getDraft();
    if (postId === draft.postId && status === 'sending')
      await updateDraft({ status: 'unconfirmed' });
  }
}

/** Resolves a conflict with a second post. The earlier post keeps its photos. */
export async function publishDraftAsNew(
  draft: PostDraft,
  signal: AbortSignal
): Promise<PublishResult> {
  await updateDraft({
    postId: createUuid(),
    status: 'unsent',
    photos: draft.photos.map(createDraftPhoto),
  });
  return publishDraft(getDraft(), signal);
}

/** Resolves a conflict by editing the earlier post. canApplyDraft must be true. */
export async function publishDraftAsEdit(
  draft: PostDraft
): Promise<PublishResult> {
  const request = toUpdateRequest(draft.values, new Date());
  const post = await updatePost(draft.postId, request);
  if (isPublishedDraft(post, getDraft())) await deleteDraft();
  return { outcome: 'published', post };
}
