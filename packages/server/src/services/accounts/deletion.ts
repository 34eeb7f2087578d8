// Account deletion: an immediate freeze, then a purge of every row and file.

import { HOUR_MS, isTrustState } from '@hereabouts/shared';
import { calculateEmailHmac } from '../auth/signInCodes';
import type { Dependencies } from '../dependencies';
import { deletePhotos } from '../photos/deletePhotos';
import { incrementPostRevisions } from '../posts/incrementPostRevisions';
import { publishPostRemoved, publishPostState } from '../posts/postEvents';
import {
  publishAnswerRemoved,
  publishQuestionRemoved,
} from '../pulse/pulseEvents';
import { getUserRoomId } from '../events/rooms';
import { runForEach } from '../queue/runForEach';
import { publishUpdateRemoved } from '../updates/updateEvents';
import { withdrawContributions } from '../posts/withdrawContributions';

// Long enough for the account's requests in flight to finish.
const PURGE_DELAY_MS = HOUR_MS;

async function publishContentRemoved(
  dependencies: Dependencies,
  authorId: string,
  now: Date
): Promise<void> {
  const { database } = dependencies;

  const posts = await incrementPostRevisions(database, authorId, now);
  for (const post of posts) await publishPostRemoved(dependencies, post);

  const questions = await database
    .selectFrom('questions')
    .select(['id', 'lat', 'lng'])
    .where('author_id', '=', authorId)
    .where('closes_at', '>', now)
    .execute();
  for (const question of questions)
    publishQuestionRemoved(dependencies, question);

  const answers = await database
    .selectFrom('answers')
    .innerJoin('questions', 'questions.id', 'answers.question_id')
    .select(['answers.id', 'answers.question_id'])
    .where('answers.author_id', '=', authorId)
    .where('closes_at', '>', now)
    .execute();
  for (const answer of answers) publishAnswerRemoved(dependencies, answer);

  const updates = await database
    .selectFrom('updates')
    .innerJoin('posts', 'posts.id', 'updates.post_id')
    .select(['updates.id', 'updates.post_id', 'display_lat', 'display_lng'])
    .where('updates.author_id', '=', authorId)
    .where('ends_at', '>', now)
    .execute();
  for (const update of updates) publishUpdateRemoved(dependencies, update);
}

export async function freezeAccount(
  dependencies: Dependencies,
  userId: string
): Promise<void> {
  const { clock, database, events } = dependencies;
  const now = clock.getNow();

  const recountedPosts = await database
    .transaction()
    .execute(async transaction => {
      await transaction
        .updateTable('users')
        .set({ deletion_requested_at: now })
        .where('id', '=', userId)
        .execute();
      await transaction
        .deleteFrom('sessions')
        .where('user_id', '=', userId)
        .execute();
      return withdrawContributions(transaction, userId, now);
    });

  events.disconnectRoom(getUserRoomId(userId));
  await publishContentRemoved(dependencies, userId, now);
  for (const post of recountedPosts.filter(({ state }) => isTrustState(state)))
    await publishPostState(dependencies, post.id);
}

async function purgeAccount(
  dependencies: Dependencies,
  user: { id: string; email: string }
): Promise<void> {
  const { config, database } = dependencies;
  const emailHmac = calculateEmailHmac(config.authSecret, user.email);
  const photos = await database
    .selectFrom('photos')
    .select(['id', 'storage_key'])
    .where('owner_id', '=', user.id)
    .execute();
  await deletePhotos(dependencies, photos);
  await database
    .deleteFrom('sign_in_codes')
    .where('email_hmac', '=', emailHmac)
    .execute();
  await database
    .deleteFrom('rate_limits')
    .where(eb => eb.fn('split_part', ['key', eb.val(':'), eb.lit(2)]), 'in', [
      user.id,
      emailHmac,
    ])
    .execute();
  // Last, so that an interrupted purge runs again. All other rows cascade.
  await database.deleteFrom('users').where('id', '=', user.id).execute();
}

export async function purgeFrozenAccounts(
  dependencies: Dependencies
): Promise<void> {
  const { clock, database } = dependencies;
  const users = await database
    .selectFrom('users')
    .select(['id', 'email'])
    .where(
      'deletion_requested_at',
      '<=',
      new Date(clock.getNow().getTime() - PURGE_DELAY_MS)
    )
    .execute();

  await runForEach(users, user => purgeAccount(dependencies, user));
}
