// Publishes a post's events to the rooms of its area. Call these after the commit.

import {
  EVENT_POST_DEFAULTS,
  getDisplayPosition,
  isTrustState,
  type EventPost,
  type Post,
} from '@hereabouts/shared';
import { publishCityCell } from '../city/cityCells';
import type { Dependencies } from '../dependencies';
import { listAreaRoomIdsAt } from '../events/rooms';
import { findAreaAudience, isVisibleTo } from '../visibility';
import { publishVoteExists } from '../votes/voteEvents';
import { hasPostEnded, type PostRow } from './postChanges';
import { SIGNED_OUT_VIEWER } from './postView';
import { findPost } from './readPosts';

// Jobs run by PostgreSQL's clock, which can be ahead of this process's.
const MAX_CLOCK_SKEW_MS = 10_000;

function omitDefaultFields(post: Post): EventPost {
  const defaults: Record<string, unknown> = EVENT_POST_DEFAULTS;
  return Object.fromEntries(
    Object.entries(post).filter(([name, value]) => value !== defaults[name])
  ) as EventPost;
}

/** `post` must be the signed-out view. */
async function publishWholePost(
  dependencies: Dependencies,
  name: 'post:created' | 'post:updated' | 'post:started' | 'post:state',
  post: Post
): Promise<void> {
  const { database, events } = dependencies;
  const audience = await findAreaAudience(
    database,
    getDisplayPosition(post),
    post.author.id
  );
  const { id, ...fields } = omitDefaultFields(post);
  events.publish(
    audience,
    name,
    name === 'post:state' ? { post_id: id, ...fields } : { id, ...fields }
  );

  if (isTrustState(post.state) && post.confirm_count + post.dispute_count > 0)
    await publishVoteExists(dependencies, id, audience.excludedUserIds);
}

export async function publishPostCreated(
  dependencies: Dependencies,
  row: PostRow
): Promise<void> {
  const post = await findPost(dependencies, SIGNED_OUT_VIEWER, row.id);
  if (post) await publishWholePost(dependencies, 'post:created', post);
  await publishCityCell(dependencies, row);
}

export async function publishPostUpdated(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const post = await findPost(dependencies, SIGNED_OUT_VIEWER, postId);
  if (post) await publishWholePost(dependencies, 'post:updated', post);
}

export async function publishPostStarted(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const post = await findPost(dependencies, SIGNED_OUT_VIEWER, postId);
  if (!post) return;

  // An edit can postpone starts_at while the job is running.
  const isPostponed =
    Date.parse(post.starts_at) >
    dependencies.clock.getNow().getTime() + MAX_CLOCK_SKEW_MS;
  if (isTrustState(post.state) && !isPostponed)
    await publishWholePost(dependencies, 'post:started', post);
}

/** Publishes post:state with the whole post, for a change of `state`. */
export async function publishPostState(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const post = await findPost(dependencies, SIGNED_OUT_VIEWER, postId);
  if (post) await publishWholePost(dependencies, 'post:state', post);
}

/**
 * Publishes post:state with the fields that a vote can change. Every open app in
 * the area receives it, so it omits the dispute fields if `previousPost` has the same.
 * `post` must be visible.
 */
export async function publishVoteCounts(
  { database, events }: Dependencies,
  post: PostRow,
  previousPost = post
): Promise<void> {
  const haveDisputesChanged =
    post.recent_dispute_count !== previousPost.recent_dispute_count ||
    post.last_disputed_at?.getTime() !==
      previousPost.last_disputed_at?.getTime();
  events.publish(
    await findAreaAudience(database, getDisplayPosition(post), post.author_id),
    'post:state',
    {
      post_id: post.id,
      state: post.state,
      confirm_count: post.confirm_count,
      dispute_count: post.dispute_count,
      trust_score: post.trust_score,
      last_confirmed_at: post.last_confirmed_at?.toISOString() ?? null,
      ...(haveDisputesChanged && {
        last_disputed_at: post.last_disputed_at?.toISOString() ?? null,
        recent_dispute_count: post.recent_dispute_count,
      }),
      revision: post.revision,
    }
  );
}

function publishRemovalFromFeed({ events }: Dependencies, post: PostRow): void {
  events.publish(
    { roomId: listAreaRoomIdsAt(getDisplayPosition(post)) },
    'post:removed',
    { post_id: post.id, revision: post.revision }
  );
}

/** Publishes no city:cell, because City pulse also counts an ended post. */
export async function publishPostEnded(
  dependencies: Dependencies,
  post: PostRow
): Promise<void> {
  await publishPostState(dependencies, post.id);
  publishRemovalFromFeed(dependencies, post);
}

/** `post.revision` must exceed every revision at which the post was visible. */
export async function publishPostRemoved(
  dependencies: Dependencies,
  post: PostRow
): Promise<void> {
  publishRemovalFromFeed(dependencies, post);
  await publishCityCell(dependencies, post);
}

/** Publishes the removal or the restore of a post, by its current visibility. */
export async function publishPostVisibility(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const post = await dependencies.database
    .selectFrom('posts')
    .selectAll()
    .select(isVisibleTo(null, 'posts').as('is_visible'))
    .where('id', '=', postId)
    .executeTakeFirst();
  if (!post) return;

  if (!post.is_visible) await publishPostRemoved(dependencies, post);
  else if (hasPostEnded(post, dependencies.clock.getNow())) {
    await publishPostState(dependencies, postId);
    await publishCityCell(dependencies, post);
  } else await publishPostCreated(dependencies, post);
}
