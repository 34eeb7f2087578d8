// Writes the reports on one demo post, question or answer.

import type { Database } from '@hereabouts/server/db/database';
import { toReportColumns } from '@hereabouts/server/services/moderation/reports';
import type { ContentTarget } from '@hereabouts/shared';
import type { DemoContent } from './content/types';
import { listOtherNeighbors } from './content/users';
import { createDemoId } from './demoIds';
import { getCyclicItem } from './getCyclicItem';

export async function writeReports(
  database: Database,
  target: ContentTarget,
  { author, reportReasons, hiddenBy }: DemoContent
): Promise<void> {
  if (!reportReasons) return;

  const reporters = listOtherNeighbors(author);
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
