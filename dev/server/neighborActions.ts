// Posts, votes and answers as demo users through the real services, which publish
// events and notifications. Each action resolves with a status message.

import { randomInt, randomUUID } from 'node:crypto';
import type { Database } from '@hereabouts/server/db/database';
import { isWithinRadius } from '@hereabouts/server/db/geography';
import type { Dependencies } from '@hereabouts/server/services/dependencies';
import { createPost } from '@hereabouts/server/services/posts/createPost';
import { createAnswer } from '@hereabouts/server/services/pulse/createAnswer';
import { isVisibleTo } from '@hereabouts/server/services/visibility';
import { castVote } from '@hereabouts/server/services/votes/castVote';
import {
  getDisplayPosition,
  offsetPosition,
  type Author,
  type Position,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { NeighborAction } from '../previewContract';
import { GENERIC_ANSWERS, GENERIC_POSTS } from './demo/content/genericTexts';
import { NEIGHBOR_HANDLES } from './demo/content/users';
import { getCyclicItem } from './demo/getCyclicItem';

const SEARCH_RADIUS_M = 3_000;
const MAX_POST_DISTANCE_M = 600;

function pickRandomItem<Item>(items: Item[]): Item {
  return getCyclicItem(items, randomInt(items.length));
}

function selectRandomNeighbor(database: Database) {
  return database
    .selectFrom('users')
    .select(['id', 'handle'])
    .where('handle', 'in', NEIGHBOR_HANDLES)
    .orderBy(sql`random()`)
    .$narrowType<Author>();
}

async function addPost(dependencies: Dependencies, position: Position) {
  const author = await selectRandomNeighbor(
    dependencies.database
  ).executeTakeFirstOrThrow();
  const post = await createPost(dependencies, author, {
    ...pickRandomItem(GENERIC_POSTS),
    ...offsetPosition(position, randomInt(MAX_POST_DISTANCE_M), randomInt(360)),
    id: randomUUID(),
    is_sensitive: false,
    photo_ids: [],
  });
  return `@${author.handle} posted “${post.title}”`;
}

async function addConfirmation(dependencies: Dependencies, position: Position) {
  const { clock, database } = dependencies;
  const post = await database
    .selectFrom('posts')
    .selectAll()
    .where(isWithinRadius('display_position', position, SEARCH_RADIUS_M))
    .where(isVisibleTo(null, 'posts'))
    .where('state', '!=', 'expired')
    .where('ends_at', '>', clock.getNow())
    .orderBy('created_at', 'desc')
    .orderBy('id')
    .executeTakeFirst();
  if (!post) return 'There is no post near this position.';

  const voter = await selectRandomNeighbor(database)
    .where('id', '!=', post.author_id)
    .where(
      'id',
      'not in',
      database
        .selectFrom('votes')
        .select('user_id')
        .where('post_id', '=', post.id)
    )
    .executeTakeFirst();
  if (!voter) return `Every neighbor has voted on “${post.title}”`;

  await castVote(dependencies, voter, post.id, {
    kind: 'confirm',
    ...getDisplayPosition(post),
  });
  return `@${voter.handle} confirmed “${post.title}”`;
}

async function addAnswer(dependencies: Dependencies, position: Position) {
  const { clock, database } = dependencies;
  const question = await database
    .selectFrom('questions')
    .selectAll()
    .where(isWithinRadius('position', position, SEARCH_RADIUS_M))
    .where(isVisibleTo(null, 'questions'))
    .where('closes_at', '>', clock.getNow())
    .orderBy('created_at', 'desc')
    .executeTakeFirst();
  if (!question) return 'There is no open question near this position.';

  const author = await selectRandomNeighbor(database)
    .where('id', '!=', question.author_id)
    .executeTakeFirstOrThrow();
  await createAnswer(dependencies, author, {
    id: randomUUID(),
    question_id: question.id,
    text: pickRandomItem(GENERIC_ANSWERS),
    lat: question.lat,
    lng: question.lng,
  });
  return `@${author.handle} answered “${question.text}”`;
}

export const NEIGHBOR_ACTION_HANDLERS: Record<NeighborAction, typeof addPost> =
  {
    post: addPost,
    confirmation: addConfirmation,
    answer: addAnswer,
  };
