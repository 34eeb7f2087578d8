// Decides who is notified of a new post or answer. Both run as background jobs.

import type { Author, FollowTarget } from '@hereabouts/shared';
import { sql } from 'kysely';
import { selectAuthor } from '../accounts/users';
import type { Dependencies } from '../dependencies';
import { FOLLOW_MATCHES_POST } from '../follows/followMatch';
import { hasPostEnded } from '../posts/postChanges';
import { runForEach } from '../queue/runForEach';
import { isUserVisibleTo, isVisibleTo } from '../visibility';

type FollowType = FollowTarget['target_type'];

/** Names the most specific follow that matched. */
function createFollowTitle(matchedTypes: FollowType[], author: Author): string {
  if (matchedTypes.includes('person')) return `New post from @${author.handle}`;
  return `New post in a ${matchedTypes.includes('place') ? 'place' : 'topic'} you follow`;
}

/** Excludes the author, frozen accounts, and both sides of a block. */
function isEligibleRecipient(authorId: string) {
  return sql<boolean>`(
    recipients.id <> ${authorId}
    and ${isUserVisibleTo(authorId, 'recipients.id')}
    and recipients.id not in (select blocker_id from blocks where blocked_id = ${authorId})
  )`;
}

export async function notifyFollowers(
  { clock, database, pushGateway }: Dependencies,
  postId: string
): Promise<void> {
  const post = await database
    .selectFrom('posts')
    .selectAll()
    .select(selectAuthor('posts.author_id'))
    .where('id', '=', postId)
    .where(isVisibleTo(null, 'posts'))
    .executeTakeFirst();
  if (!post || hasPostEnded(post, clock.getNow())) return;

  const recipients = await database
    .selectFrom('posts')
    .innerJoin('follows', join => join.on(FOLLOW_MATCHES_POST))
    .innerJoin('users as recipients', 'recipients.id', 'follows.user_id')
    .select([
      'recipients.id',
      'recipients.notify_follows',
      'recipients.notify_safety',
      sql<FollowType[]>`json_agg(follows.target_type)`.as('matched_types'),
    ])
    .where('posts.id', '=', postId)
    .where(isEligibleRecipient(post.author_id))
    .groupBy('recipients.id')
    .execute();

  const payload = {
    body: post.title,
    target_type: 'post',
    target_id: postId,
    post_id: postId,
    answer_id: null,
  } as const;
  const isSafetyPost = post.category === 'safety';
  await runForEach(recipients, async recipient => {
    // A safety post that matches by place alone obeys notify_safety alone.
    const isSafetyAlert =
      isSafetyPost && recipient.matched_types.includes('place');
    const isFollowUpdate =
      !isSafetyPost || recipient.matched_types.some(type => type !== 'place');

    if (isSafetyAlert && recipient.notify_safety) {
      await pushGateway.send(recipient.id, {
        ...payload,
        kind: 'safety_alert',
        title: 'Safety alert in a place you follow',
      });
    } else if (isFollowUpdate && recipient.notify_follows) {
      await pushGateway.send(recipient.id, {
        ...payload,
        kind: 'follow',
        title: createFollowTitle(recipient.matched_types, post.author),
      });
    }
  });
}

export async function notifyAsker(
  { database, pushGateway }: Dependencies,
  answerId: string
): Promise<void> {
  const answer = await database
    .selectFrom('answers')
    .select(['question_id', 'text', selectAuthor('answers.author_id')])
    .where('id', '=', answerId)
    .where(isVisibleTo(null, 'answers'))
    .executeTakeFirst();
  if (!answer) return;

  const asker = await database
    .selectFrom('questions')
    .innerJoin('users as recipients', 'recipients.id', 'questions.author_id')
    .select('recipients.id')
    .where('questions.id', '=', answer.question_id)
    .where(isVisibleTo(null, 'questions'))
    .where('recipients.notify_pulse', '=', true)
    .where(isEligibleRecipient(answer.author.id))
    .executeTakeFirst();
  if (!asker) return;

  await pushGateway.send(asker.id, {
    kind: 'pulse_answer',
    title: `@${answer.author.handle} answered your question`,
    body: answer.text,
    target_type: 'question',
    target_id: answer.question_id,
    post_id: null,
    answer_id: answerId,
  });
}
