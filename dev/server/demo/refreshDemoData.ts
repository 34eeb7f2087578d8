// Rewrites the demo rows relative to the current time. Preserves other rows, including
// the test logins' votes and answers on demo content.

import type { Database } from '@hereabouts/server/db/database';
import type { Dependencies } from '@hereabouts/server/services/dependencies';
import { subMinutes } from 'date-fns';
import { FAKE_HANDLES, NEIGHBOR_HANDLES } from './content/users';
import { createDemoId, isDemoId } from './demoIds';
import { writePosts } from './writePosts';
import { writeQuestions } from './writeQuestions';
import { writeFollows, writeUsers } from './writeUsers';

const MAX_UNREAD_AGE_MINUTES = 45;

async function deleteDependentRows(database: Database): Promise<void> {
  const neighborIds = [...NEIGHBOR_HANDLES, ...FAKE_HANDLES].map(createDemoId);
  await database
    .deleteFrom('votes')
    .where(isDemoId('post_id'))
    .where('user_id', 'in', neighborIds)
    .execute();
  await database
    .deleteFrom('reports')
    .where(isDemoId('target_id'))
    .where('reporter_id', 'in', neighborIds)
    .execute();
  await database
    .deleteFrom('moderation_actions')
    .where(isDemoId('target_id'))
    .execute();
  await database.deleteFrom('updates').where(isDemoId('id')).execute();
  await database.deleteFrom('photos').where(isDemoId('id')).execute();
  await database
    .deleteFrom('notifications')
    .where(eb => eb.or([isDemoId('post_id'), isDemoId('answer_id')]))
    .execute();
}

/** Deletes the demo posts, questions and answers whose ids are not in `currentIds`. */
async function deleteStaleContent(
  database: Database,
  currentIds: string[]
): Promise<void> {
  for (const table of ['posts', 'questions', 'answers'] as const) {
    await database
      .deleteFrom(table)
      .where(isDemoId('id'))
      .where('id', 'not in', currentIds)
      .execute();
  }
}

async function markOldNotificationsRead(
  database: Database,
  now: Date
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ is_read: true })
    .where(isDemoId('target_id'))
    .where('created_at', '<', subMinutes(now, MAX_UNREAD_AGE_MINUTES))
    .execute();
}

export async function refreshDemoData(
  dependencies: Dependencies
): Promise<void> {
  const now = dependencies.clock.getNow();

  await dependencies.database.transaction().execute(async database => {
    await deleteDependentRows(database);
    await writeUsers(database, now);
    await writeFollows(database, now);
    const postIds = await writePosts({ ...dependencies, database }, now);
    const pulseIds = await writeQuestions({ ...dependencies, database }, now);
    await deleteStaleContent(database, [...postIds, ...pulseIds]);
    await markOldNotificationsRead(database, now);
  });
}
