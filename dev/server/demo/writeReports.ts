// Writes the reports, auto-flag and moderator's action on one piece of demo content.

import type { Database } from '@hereabouts/server/db/database';
import { recordAction } from '@hereabouts/server/services/moderation/actionRecords';
import { addAutoFlag } from '@hereabouts/server/services/moderation/autoFlags';
import { toReportColumns } from '@hereabouts/server/services/moderation/reports';
import type { ContentTarget } from '@hereabouts/shared';
import type { DemoContent } from './content/types';
import { listOtherNeighbors } from './content/users';
import { createDemoId } from './demoIds';
import { getCyclicItem } from './getCyclicItem';

async function writeHideAction(
  database: Database,
  target: ContentTarget
): Promise<void> {
  const content = await database
    .selectFrom('contents')
    .select(['author_id', 'created_at'])
    .where('id', '=', target.target_id)
    .executeTakeFirstOrThrow();
  await recordAction(database, {
    ...target,
    ...content,
    action: 'hide',
    moderator_id: createDemoId('mod_rosa'),
  });
}

export async function writeReports(
  database: Database,
  target: ContentTarget,
  content: DemoContent
): Promise<void> {
  const { author, reportReasons, autoFlagReason, hiddenBy } = content;
  if (autoFlagReason) await addAutoFlag(database, target, autoFlagReason);
  if (hiddenBy === 'moderator') await writeHideAction(database, target);
  if (!reportReasons) return;

  const reporters = content.reporters ?? listOtherNeighbors(author);
  await database
    .insertInto('reports')
    .values(
      reportReasons.map((reason, index) => ({
        ...toReportColumns(target),
        reporter_id: createDemoId(getCyclicItem(reporters, index)),
        reason,
        status: hiddenBy === 'moderator' ? 'actioned' : 'open',
      }))
    )
    .execute();
}
