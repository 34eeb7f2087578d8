// Reads one page of a post's updates, as the viewer may see them.

import type { PageQuery, UpdatesResponse } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { createNotFoundError } from '../errors/ApiError';
import { fetchNewestFirst } from '../pagination';
import { isPostReadableBy, isVisibleTo } from '../visibility';
import { selectUpdates, toCompleteUpdate, toPublicUpdate } from './updateView';

export async function listUpdates(
  dependencies: Dependencies,
  viewerId: string | null,
  postId: string,
  { cursor }: PageQuery
): Promise<UpdatesResponse> {
  const { clock, database } = dependencies;
  const post = await database
    .selectFrom('posts')
    .select('author_id')
    .where('id', '=', postId)
    .where(isPostReadableBy(viewerId, clock.getNow()))
    .executeTakeFirstOrThrow(() => createNotFoundError('post', postId));
  const isPostAuthor = post.author_id === viewerId;

  // Blocks do not apply to a redacted update: they would identify its writer.
  const query = selectUpdates(database)
    .where('post_id', '=', postId)
    .where(eb =>
      isPostAuthor
        ? isVisibleTo(viewerId, 'updates')
        : eb.or([
            isVisibleTo(viewerId, 'updates'),
            eb('type', '!=', 'text').and(isVisibleTo(null, 'updates')),
          ])
    );
  const page = await fetchNewestFirst(query, 'updates', cursor);

  return {
    updates: page.rows.map(row =>
      isPostAuthor || row.author.id === viewerId
        ? toCompleteUpdate(dependencies, row)
        : toPublicUpdate(row)
    ),
    next_cursor: page.nextCursor,
  };
}
