// Writes the demo posts. Counts and trust states are derived from the vote rows.

import type { Database } from '@hereabouts/server/db/database';
import type { Dependencies } from '@hereabouts/server/services/dependencies';
import { storeNotifications } from '@hereabouts/server/services/notifications/delivery';
import { listPostDeliveries } from '@hereabouts/server/services/notifications/notifyFollowers';
import {
  recountPost,
  type PostRow,
} from '@hereabouts/server/services/posts/postChanges';
import { derivePostLocation } from '@hereabouts/server/services/posts/postLocation';
import { calculateTrustState, createPostSearchText } from '@hereabouts/shared';
import { CITY_POSTS } from './content/cityPosts';
import { NEIGHBORHOOD_POSTS } from './content/posts';
import type { DemoPost } from './content/types';
import { listOtherNeighbors } from './content/users';
import { createDemoId } from './demoIds';
import { resolveSchedule } from './resolveSchedule';
import { writePhotos } from './writePhotos';
import { writeReports } from './writeReports';
import { writeUpdates } from './writeUpdates';

function upsertPost(
  database: Database,
  post: DemoPost,
  now: Date
): Promise<PostRow> {
  const { category, title, position } = post;
  const times = resolveSchedule(post.schedule, now);
  // With any other state, recountPost would notify the author on each refresh.
  const trustState = calculateTrustState({
    confirm_count: post.confirmCount ?? 0,
    dispute_count: post.disputeCount ?? 0,
  });
  const row = {
    id: createDemoId(JSON.stringify([title, position])),
    author_id: createDemoId(post.author),
    category,
    title,
    body: post.body,
    details:
      category === 'lost_pet'
        ? { ...post.details, last_seen_at: times.starts_at.toISOString() }
        : post.details,
    search_text: createPostSearchText(post),
    photos: '[]',
    ...derivePostLocation({ ...position, category, is_sensitive: false }),
    ...times,
    state: post.hiddenBy ? ('hidden' as const) : trustState,
    hidden_by: post.hiddenBy ?? null,
    close_reason: post.closeReason ?? null,
    updated_at: now,
  };
  return database
    .insertInto('posts')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Spreads the votes evenly between the post's creation and `now`. */
async function writeVotes(
  database: Database,
  row: PostRow,
  post: DemoPost,
  now: Date
): Promise<void> {
  const { confirmCount = 0, disputeCount = 0 } = post;
  const voters = (post.voters ?? listOtherNeighbors(post.author)).slice(
    0,
    confirmCount + disputeCount
  );
  if (voters.length === 0) return;

  const createdAtMs = row.created_at.getTime();
  const intervalMs = (now.getTime() - createdAtMs) / (voters.length + 1);
  await database
    .insertInto('votes')
    .values(
      voters.map((handle, index) => ({
        post_id: row.id,
        user_id: createDemoId(handle),
        kind: index < confirmCount ? 'confirm' : 'dispute',
        distance_m: 100,
        created_at: new Date(createdAtMs + (index + 1) * intervalMs),
      }))
    )
    .execute();
}

/** Resolves with the ids of the posts. */
export async function writePosts(
  dependencies: Dependencies,
  now: Date
): Promise<string[]> {
  const { database } = dependencies;
  const ids = [];

  for (const post of [...NEIGHBORHOOD_POSTS, ...CITY_POSTS]) {
    const row = await upsertPost(database, post, now);
    await writeVotes(database, row, post, now);
    await writeUpdates(database, row, post.updates ?? [], now);
    await recountPost(database, row, now);
    await writePhotos(dependencies, row, post.illustrations ?? []);
    await writeReports(
      database,
      { target_type: 'post', target_id: row.id },
      post
    );
    if (row.ends_at > now) {
      for (const delivery of await listPostDeliveries(dependencies, row))
        await storeNotifications(database, delivery, row.created_at);
    }
    ids.push(row.id);
  }
  return ids;
}
