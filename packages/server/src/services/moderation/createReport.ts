// Stores a user's report, and hides content that enough users have reported.

import type { Author, ReportRequest } from '@hereabouts/shared';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { lockContent, publishVisibilityChange, setHiddenBy } from './content';

const HIDING_REPORT_COUNT = 3;

/** A user reports a target once; a repeat succeeds and changes nothing. */
export async function createReport(
  dependencies: Dependencies,
  reporter: Author,
  request: ReportRequest
): Promise<void> {
  const { clock, database, rateLimiter } = dependencies;
  await rateLimiter.consume('report', reporter.id);

  const isNewlyHidden = await database
    .transaction()
    .execute(async transaction => {
      const content = await lockContent(transaction, request);
      if (content.author_id === reporter.id)
        throw new ApiError(
          'forbidden',
          'An author cannot report their own content'
        );

      await transaction
        .insertInto('reports')
        .values({
          ...request,
          reporter_id: reporter.id,
          // A late report must not queue content that is already decided.
          status: content.hidden_by === 'moderator' ? 'actioned' : 'open',
        })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      const openReports = await transaction
        .selectFrom('reports')
        .select('id')
        .where('target_type', '=', request.target_type)
        .where('target_id', '=', request.target_id)
        .where('status', '=', 'open')
        .where('reporter_id', 'is not', null)
        .execute();
      if (content.hidden_by || openReports.length < HIDING_REPORT_COUNT)
        return false;

      await setHiddenBy(transaction, request, 'reports', clock.getNow());
      return true;
    });

  if (isNewlyHidden) await publishVisibilityChange(dependencies, request);
}
