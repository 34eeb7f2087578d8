// Auto-flags put content in the moderation queue. They never hide it.

import {
  NEW_ACCOUNT_AGE_MS,
  type AutoFlagReason,
  type ContentTarget,
} from '@hereabouts/shared';
import { sql, type Expression } from 'kysely';
import type { Database } from '../../db/database';
import { IS_LIVE } from '../feed/postSearch';
import type { PostRow } from '../posts/postChanges';
import { isUserActive } from '../visibility';
import { hasAbusiveWord } from './abusiveWords';
import { toReportColumns } from './reports';

/** The number of posts that make a `duplicate_posts` or `coordinated_votes` pattern. */
const PATTERN_POST_COUNT = 3;

export async function addAutoFlag(
  transaction: Database,
  target: ContentTarget,
  reason: AutoFlagReason
): Promise<void> {
  await transaction
    .insertInto('reports')
    .values({ ...toReportColumns(target), reason })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function flagAbusiveText(
  transaction: Database,
  target: ContentTarget,
  text: string
): Promise<void> {
  if (hasAbusiveWord(text))
    await addAutoFlag(transaction, target, 'abusive_language');
}

/** Skips a post that already has a flag with `reason`, even a dismissed one. */
async function flagPostsOnce(
  transaction: Database,
  postIds: string[],
  reason: AutoFlagReason
): Promise<void> {
  const flags = await transaction
    .selectFrom('reports')
    .select('post_id')
    .where('post_id', 'in', postIds)
    .where('reason', '=', reason)
    .execute();

  // Inserting in id order prevents a deadlock on reports_open_auto_flag.
  for (const postId of postIds.toSorted()) {
    if (!flags.some(flag => flag.post_id === postId))
      await addAutoFlag(
        transaction,
        { target_type: 'post', target_id: postId },
        reason
      );
  }
}

function toComparisonKey(text: Expression<unknown>) {
  return sql`lower(regexp_replace(${text}, '[[:space:][:punct:]]', '', 'g'))`;
}

async function flagDuplicatePosts(
  transaction: Database,
  post: PostRow
): Promise<void> {
  const duplicates = await transaction
    .selectFrom('posts')
    .select('id')
    .where('author_id', '=', post.author_id)
    .where(IS_LIVE)
    .where('ends_at', '>', post.updated_at)
    .where(
      toComparisonKey(sql`title || body`),
      '=',
      toComparisonKey(sql.val(post.title + post.body))
    )
    .forKeyShare()
    .execute();

  if (duplicates.length >= PATTERN_POST_COUNT)
    await flagPostsOnce(
      transaction,
      duplicates.map(({ id }) => id),
      'duplicate_posts'
    );
}

/**
 * Checks a new or edited post for abusive words and for duplicates. The caller
 * locks the author's row, so that concurrent duplicates are detected.
 */
export async function flagPostText(
  transaction: Database,
  post: PostRow
): Promise<void> {
  const text = [
    post.title,
    post.body,
    ...Object.values<unknown>(post.details),
  ].join('\n');
  await flagAbusiveText(
    transaction,
    { target_type: 'post', target_id: post.id },
    text
  );
  await flagDuplicatePosts(transaction, post);
}

/** The first intersection of two of `postIdLists` that has PATTERN_POST_COUNT ids. */
function findSharedPostIds(postIdLists: string[][]): string[] | undefined {
  for (const [index, postIds] of postIdLists.entries()) {
    for (const otherPostIds of postIdLists.slice(index + 1)) {
      const sharedIds = postIds.filter(id => otherPostIds.includes(id));
      if (sharedIds.length >= PATTERN_POST_COUNT) return sharedIds;
    }
  }
  return undefined;
}

/**
 * Flags 3 or more posts of one author, `post` among them, that the voter and two
 * other accounts all confirmed while those accounts were new.
 */
export async function flagCoordinatedVotes(
  transaction: Database,
  post: PostRow,
  voterId: string
): Promise<void> {
  const confirmations = transaction
    .selectFrom('votes')
    .innerJoin('users as voters', 'voters.id', 'votes.user_id')
    .where('votes.kind', '=', 'confirm')
    .where(sql<boolean>`coalesce(votes.first_confirmed_at, votes.created_at)
      < voters.created_at + make_interval(secs => ${NEW_ACCOUNT_AGE_MS / 1_000})`);

  const voterPosts = await confirmations
    .innerJoin('posts', 'posts.id', 'votes.post_id')
    .select('posts.id')
    .where('voters.id', '=', voterId)
    .where('posts.author_id', '=', post.author_id)
    .forKeyShare('posts')
    .execute();
  if (voterPosts.length < PATTERN_POST_COUNT) return;

  const otherVoters = await confirmations
    .select(sql<string[]>`array_agg(votes.post_id)`.as('post_ids'))
    .where(
      'votes.post_id',
      'in',
      voterPosts.map(({ id }) => id)
    )
    .where('voters.id', '!=', voterId)
    .where(isUserActive('voters.id'))
    .groupBy('voters.id')
    .having(
      sql<boolean>`count(*) >= ${PATTERN_POST_COUNT} and bool_or(votes.post_id = ${post.id})`
    )
    .execute();

  const postIds = findSharedPostIds(otherVoters.map(voter => voter.post_ids));
  if (postIds) await flagPostsOnce(transaction, postIds, 'coordinated_votes');
}
