// Stores a text update, sighting or claim. The writer's position is not stored.

import {
  getPrivateUpdateType,
  MINUTE_MS,
  positionSchema,
  REDACTED_UPDATE_TEXTS,
  type Author,
  type CreateUpdateRequest,
  type PostKind,
  type PostUpdate,
  type UpdateType,
} from '@hereabouts/shared';
import { lockActiveUser } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { findOrCreateContent } from '../findOrCreateContent';
import { createValidationError } from '../errors/ApiError';
import { flagAbusiveText } from '../moderation/autoFlags';
import { enqueueNotification } from '../notifications/delivery';
import { createUpdateDelivery } from '../notifications/postNotifications';
import { attachSightingPhoto } from '../photos/attachPhotos';
import {
  assertPostNotEnded,
  lockVisiblePost,
  recountPost,
  type PostRow,
} from '../posts/postChanges';
import { assertInVotingRange } from '../votes/votingRange';
import { enqueuePetAuthorMail } from './mailPetAuthor';
import { publishUpdateVisibility } from './updateEvents';
import { selectUpdates, toCompleteUpdate } from './updateView';

const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** Clamps a `seen_at` that is ahead of `now` only through the device's clock skew. */
function resolveSeenAt(timestamp: string, now: Date): Date {
  const seenAt = new Date(timestamp);
  if (seenAt.getTime() > now.getTime() + MAX_CLOCK_SKEW_MS)
    throw createValidationError({
      'sighting.seen_at': 'Choose a time in the past',
    });
  return seenAt < now ? seenAt : now;
}

function toContentColumns(
  { text, sighting, claim }: CreateUpdateRequest,
  now: Date
) {
  if (sighting) {
    return {
      type: 'sighting' as const,
      text: text ?? REDACTED_UPDATE_TEXTS.sighting,
      contact_text: sighting.contact_text === '' ? null : sighting.contact_text,
      seen_lat: sighting.lat,
      seen_lng: sighting.lng,
      seen_at: resolveSeenAt(sighting.seen_at, now),
    };
  }
  if (claim) {
    return {
      type: 'claim' as const,
      text: text ?? REDACTED_UPDATE_TEXTS.claim,
      contact_text: claim.contact_text,
    };
  }
  return { type: 'text' as const, text };
}

function assertPostAcceptsType(post: PostRow, type: UpdateType): void {
  if (type !== 'text' && type !== getPrivateUpdateType(post as PostKind)) {
    throw createValidationError({
      [type]: `Expected a post about a ${type === 'claim' ? 'found' : 'lost'} pet`,
    });
  }
}

/** Resolves with false when an update with this id already exists. */
async function insertUpdate(
  { clock, database, rateLimiter }: Dependencies,
  writer: Author,
  postId: string,
  request: CreateUpdateRequest
): Promise<boolean> {
  await rateLimiter.consume('update', writer.id);

  return database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, writer.id);
    const post = await lockVisiblePost(transaction, writer.id, postId);
    const now = clock.getNow();
    const content = toContentColumns(request, now);
    assertPostNotEnded(post, now);
    assertPostAcceptsType(post, content.type);
    if (content.type === 'text' && post.author_id !== writer.id) {
      const position = positionSchema.parse(request);
      assertInVotingRange(post, position, 'update_distance_exceeded');
    }

    const update = await transaction
      .insertInto('updates')
      .values({
        id: request.id,
        post_id: postId,
        author_id: writer.id,
        ...content,
        created_at: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!update) return false;

    if (request.sighting?.photo_id)
      await attachSightingPhoto(transaction, update, request.sighting.photo_id);
    await flagAbusiveText(
      transaction,
      { target_type: 'update', target_id: update.id },
      [update.text, update.contact_text].join('\n')
    );
    await recountPost(transaction, post, now);
    await enqueueNotification(
      transaction,
      await createUpdateDelivery(transaction, post, update)
    );
    if (update.type !== 'text')
      await enqueuePetAuthorMail(transaction, update.id);
    return true;
  });
}

/** Repeating a request with the same id returns the stored update. */
export async function createUpdate(
  dependencies: Dependencies,
  writer: Author,
  postId: string,
  request: CreateUpdateRequest
): Promise<PostUpdate> {
  const update = await findOrCreateContent({
    id: request.id,
    authorId: writer.id,
    findContent: () =>
      selectUpdates(dependencies.database)
        .where('id', '=', request.id)
        .executeTakeFirst(),
    async createContent() {
      if (await insertUpdate(dependencies, writer, postId, request))
        await publishUpdateVisibility(dependencies, request.id);
    },
  });
  return toCompleteUpdate(dependencies, update);
}
