// Stores, changes or renews one user's vote on a post.

import {
  calculateDistanceM,
  roundStoredDistanceM,
  VOTE_RENEWAL_INTERVAL_MS,
  getDisplayPosition,
  type Author,
  type Position,
  type Post,
  type VoteRequest,
} from '@hereabouts/shared';
import { sql } from 'kysely';
import { lockActiveUser } from '../accounts/users';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { flagCoordinatedVotes } from '../moderation/autoFlags';
import {
  assertPostNotEnded,
  lockVisiblePost,
  recountPost,
  type PostRow,
} from '../posts/postChanges';
import { publishPostState, publishVoteCounts } from '../posts/postEvents';
import { getPost } from '../posts/readPosts';
import { publishVoteChanged } from './voteEvents';
import { assertInVotingRange } from './votingRange';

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
  assertInVotingRange(post, voterPosition, 'vote_distance_exceeded');
}

export async function castVote(
  dependencies: Dependencies,
  voter: Author,
  postId: string,
  { kind, ...position }: VoteRequest
): Promise<Post> {
  const { clock, database, rateLimiter } = dependencies;
  await rateLimiter.consume('vote', voter.id);

  const change = await database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, voter.id);
    const post = await lockVisiblePost(transaction, voter.id, postId);
    const now = clock.getNow();
    assertMayVote(post, voter, position, now);

    const vote = {
      kind,
      distance_m: roundStoredDistanceM(
        calculateDistanceM(position, getDisplayPosition(post))
      ),
      created_at: now,
    };
    const renewalCutoff = new Date(now.getTime() - VOTE_RENEWAL_INTERVAL_MS);
    const changedVote = await transaction
      .insertInto('votes')
      .values({ post_id: postId, user_id: voter.id, ...vote })
      .onConflict(conflict =>
        conflict
          .columns(['post_id', 'user_id'])
          .doUpdateSet({
            ...vote,
            first_confirmed_at: sql`coalesce(
              votes.first_confirmed_at,
              case when votes.kind = 'confirm' then votes.created_at end
            )`,
          })
          .where(eb =>
            eb('votes.kind', '!=', kind).or(
              'votes.created_at',
              '<=',
              renewalCutoff
            )
          )
      )
      .returning('kind')
      .executeTakeFirst();
    if (!changedVote) return null;

    if (kind === 'confirm')
      await flagCoordinatedVotes(transaction, post, voter.id);
    return { before: post, after: await recountPost(transaction, post, now) };
  });

  if (change) {
    publishVoteChanged(dependencies, [voter.id], change.after);
    await (change.after.state === change.before.state
      ? publishVoteCounts(dependencies, change.after, change.before)
      : publishPostState(dependencies, postId));
  }
  return getPost(dependencies, { id: voter.id, position }, postId);
}
