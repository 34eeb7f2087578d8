// Publishes a post. Repeating a request with the same id returns the stored post.

import {
  createPostSearchText,
  DEFAULT_POST_DURATION_MS,
  MINUTE_MS,
  type Author,
  type CreatePostRequest,
  type Post,
} from '@hereabouts/shared';
import { lockActiveUser } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { findOrCreateContent } from '../findOrCreateContent';
import { flagPostText } from '../moderation/autoFlags';
import { enqueueNotifyFollowers } from '../notifications/notifyFollowers';
import { attachPhotos } from '../photos/attachPhotos';
import { assertValidTimeWindow } from './assertValidTimeWindow';
import type { PostRow } from './postChanges';
import { publishPostCreated } from './postEvents';
import { derivePostLocation } from './postLocation';
import { findPost } from './readPosts';
import { schedulePostStart } from './schedulePostStart';

/** Resolves with undefined when a post with this id already exists. */
async function insertPost(
  { clock, database, rateLimiter }: Dependencies,
  author: Author,
  request: CreatePostRequest
): Promise<PostRow | undefined> {
  const now = clock.getNow();
  const startsAt = new Date(request.starts_at ?? now);
  const durationMs = request.duration_minutes
    ? request.duration_minutes * MINUTE_MS
    : DEFAULT_POST_DURATION_MS;
  const endsAt = new Date(request.ends_at ?? startsAt.getTime() + durationMs);
  assertValidTimeWindow(startsAt, endsAt, now);
  await rateLimiter.consume('post', author.id);

  return database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, author.id);
    const post = await transaction
      .insertInto('posts')
      .values({
        id: request.id,
        author_id: author.id,
        category: request.category,
        title: request.title,
        body: request.body,
        details: request.details,
        search_text: createPostSearchText(request),
        ...derivePostLocation(request),
        starts_at: startsAt,
        ends_at: endsAt,
        created_at: now,
        updated_at: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!post) return undefined;

    if (startsAt > now) await schedulePostStart(transaction, post);
    await attachPhotos(transaction, post, request.photo_ids);
    await flagPostText(transaction, post);
    await enqueueNotifyFollowers(transaction, post);
    return post;
  });
}

export async function createPost(
  dependencies: Dependencies,
  author: Author,
  request: CreatePostRequest
): Promise<Post> {
  const viewer = {
    id: author.id,
    position: { lat: request.lat, lng: request.lng },
  };

  return findOrCreateContent({
    id: request.id,
    authorId: author.id,
    findContent: () => findPost(dependencies, viewer, request.id),
    async createContent() {
      const post = await insertPost(dependencies, author, request);
      if (post) await publishPostCreated(dependencies, post);
    },
  });
}
