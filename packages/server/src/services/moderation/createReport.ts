// Stores a user's report, and recounts the reports of its target.

import {
  DAY_MS,
  MAX_FIRST_DAY_REPORT_TARGETS,
  type Author,
  type ReportRequest,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import { lockUser } from '../accounts/users';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { lockContent } from './content';
import { publishVisibilityChange } from './publishVisibilityChange';
import { isReportOf, recountReports, toReportColumns } from './reports';

async function assertWithinFirstDayLimit(
  transaction: Database,
  reporter: Row<'users'>,
  now: Date
): Promise<void> {
  const remainingMs = reporter.created_at.getTime() + DAY_MS - now.getTime();
  if (remainingMs <= 0) return;

  const targets = await transaction
    .selectFrom('reports')
    // target_id is null for a deleted target.
    .select(sql`coalesce(target_id, id)`.as('key'))
    .distinct()
    .where('reporter_id', '=', reporter.id)
    .execute();
  if (targets.length > MAX_FIRST_DAY_REPORT_TARGETS)
    throw new ApiError(
      'report_limit_exceeded',
      `An account can report at most ${MAX_FIRST_DAY_REPORT_TARGETS} targets in its first 24 hours`,
      { retryAfterSeconds: Math.ceil(remainingMs / 1_000) }
    );
}

/** A repeat succeeds and changes nothing, unless the earlier report `is_repeatable`. */
export async function createReport(
  dependencies: Dependencies,
  { id: reporterId }: Author,
  { reason, ...target }: ReportRequest
): Promise<void> {
  const { clock, database, rateLimiter } = dependencies;
  await rateLimiter.consume('report', reporterId);
  const now = clock.getNow();

  const hasVisibilityChanged = await database
    .transaction()
    .execute(async transaction => {
      const reporter = await lockUser(transaction, reporterId);
      const content = await lockContent(transaction, target);
      if (content.author_id === reporterId)
        throw new ApiError(
          'forbidden',
          'An author cannot report their own content'
        );

      const earlierReport = await transaction
        .selectFrom('reports')
        .select('id')
        .where(isReportOf(target))
        .where('reporter_id', '=', reporterId)
        .where('is_repeatable', '=', false)
        .executeTakeFirst();
      if (earlierReport) return false;

      await transaction
        .insertInto('reports')
        .values({
          ...toReportColumns(target),
          reason,
          reporter_id: reporterId,
          // A report must not requeue content that a moderator has hidden.
          status: content.hidden_by === 'moderator' ? 'actioned' : 'open',
        })
        .execute();
      await assertWithinFirstDayLimit(transaction, reporter, now);
      return (
        content.hidden_by === null && recountReports(transaction, content, now)
      );
    });

  if (hasVisibilityChanged) await publishVisibilityChange(dependencies, target);
}
