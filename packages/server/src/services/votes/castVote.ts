// Stores or changes one user's vote on a post.

import {
  calculateDistanceM,
  roundStoredDistanceM,
  VOTE_RADIUS_M,
  getDisplayPosition,
  type Author,
  type Position,
  type Post,
  type VoteRequest,
} from '@hereabouts/shared';
import { lockActiveUser } from '../accounts/users';
import { ApiError, createNotFoundError } from '../errors/ApiError';
import { getCellVertices } from '../places/cells';
import type { Dependencies } from '../dependencies';
import {
  assertPostNotEnded,
  recountVotes,
  type PostRow,
} from '../posts/postChanges';
import { publishPostState } from '../posts/postEvents';
import { getPost } from '../posts/readPosts';
import { isVisibleTo } from '../visibility';

// Testing a sensitive post's true position would let refusals trilaterate it.
// A voter in range of every vertex of the cell is in range of any point in it.
function isInVotingRange(post: PostRow, voterPosition: Position): boolean {
  const points = post.is_sensitive
    ? getCellVertices(post.h3_cell)
    : [getDisplayPosition(post)];
  return points.every(
    point => calculateDistanceM(voterPosition, point) <= VOTE_RADIUS_M
  );
}

function assertMayVote(
  post: PostRow,
  voter: Author,
  voterPosition: Position,
  now: Date
): void {
  if (post.author_id === voter.id)
    throw new ApiError(
      'self_vote_forbidden',
      'An author cannot vote on their own post'
    );
  assertPostNotEnded(post, now);
  if (!isInVotingRange(post, voterPosition)) {
    throw new ApiError(
      'vote_distance_exceeded',
      `lat and lng must be within ${VOTE_RADIUS_M} m of the post`
    );
  }
}

export async function castVote(
  dependencies: Dependencies,
  voter: Author,
  postId: string,
  { kind, ...position }: VoteRequest
): Promise<Post> {
  const { clock, database, rateLimiter } = dependencies;
  await rateLimiter.consume('vote', voter.id);

  const hasChanged = await database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, voter.id);
    const post = await transaction
      .selectFrom('posts')
      .selectAll()
      .where('id', '=', postId)
      .where(isVisibleTo(voter.id, 'posts'))
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => createNotFoundError('post', postId));
    const now = clock.getNow();
    assertMayVote(post, voter, position, now);

    const vote = {
      kind,
      distance_m: roundStoredDistanceM(
        calculateDistanceM(position, getDisplayPosition(post))
      ),
      created_at: now,
    };
    const changedVote = await transaction
      .insertInto('votes')
      .values({ post_id: postId, user_id: voter.id, ...vote })
      .onConflict(conflict =>
        conflict
          .columns(['post_id', 'user_id'])
          .doUpdateSet(vote)
          .where('votes.kind', '!=', kind)
      )
      .returning('kind')
      .executeTakeFirst();
    if (changedVote) await recountVotes(transaction, post, now);
    return changedVote !== undefined;
  });

  if (hasChanged) await publishPostState(dependencies, postId);
  return getPost(dependencies, { id: voter.id, position }, postId);
}
