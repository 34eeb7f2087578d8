// Writes the updates of a demo post, and the author's notifications of them.

import type { Database } from '@hereabouts/server/db/database';
import { storeNotifications } from '@hereabouts/server/services/notifications/delivery';
import { createUpdateDelivery } from '@hereabouts/server/services/notifications/postNotifications';
import type { PostRow } from '@hereabouts/server/services/posts/postChanges';
import { subMinutes } from 'date-fns';
import type { DemoUpdate } from './content/types';
import { createDemoId } from './demoIds';
import { writeReports } from './writeReports';

const REPORTING_DELAY_MINUTES = 5;

export async function writeUpdates(
  database: Database,
  post: PostRow,
  updates: DemoUpdate[],
  now: Date
): Promise<void> {
  for (const update of updates) {
    const { type = 'text', text, seenPosition } = update;
    const createdAt = subMinutes(now, update.ageMinutes);
    const row = await database
      .insertInto('updates')
      .values({
        id: createDemoId(post.id + text),
        post_id: post.id,
        author_id: createDemoId(update.author),
        type,
        text,
        contact_text: update.contactText,
        seen_lat: seenPosition?.lat,
        seen_lng: seenPosition?.lng,
        seen_at: seenPosition && subMinutes(createdAt, REPORTING_DELAY_MINUTES),
        created_at: createdAt,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    await writeReports(
      database,
      { target_type: 'update', target_id: row.id },
      update
    );
    await storeNotifications(
      database,
      await createUpdateDelivery(database, post, row),
      createdAt
    );
  }
}
