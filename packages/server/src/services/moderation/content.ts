// Locks, hides and shows a post, a question, an answer or an update.

import type { ContentTarget, HiddenBy } from '@hereabouts/shared';
import type { Database } from '../../db/database';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import {
  applyPostChanges,
  hasPostEnded,
  lockPost,
  recountPost,
} from '../posts/postChanges';
import {
  publishPostCreated,
  publishPostRemoved,
  publishPostState,
} from '../posts/postEvents';
import { publishCityCell } from '../city/cityCells';
import {
  publishAnswerCreated,
  publishAnswerRemoved,
  publishQuestionCreated,
  publishQuestionRemoved,
} from '../pulse/pulseEvents';
import { lockPostOfUpdate } from '../updates/updateChanges';
import { publishUpdateVisibility } from '../updates/updateEvents';
import { isVisibleTo } from '../visibility';

const TABLE_BY_CONTENT_TYPE = {
  post: 'posts',
  question: 'questions',
  answer: 'answers',
  update: 'updates',
} as const;

export interface LockedContent extends ContentTarget {
  author_id: string;
  hidden_by: HiddenBy | null;
}

export async function lockContent(
  transaction: Database,
  { target_type, target_id }: ContentTarget
): Promise<LockedContent> {
  if (target_type === 'update') await lockPostOfUpdate(transaction, target_id);
  const row = await transaction
    .selectFrom(TABLE_BY_CONTENT_TYPE[target_type])
    .select(['author_id', 'hidden_by'])
    .where('id', '=', target_id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError(target_type, target_id));
  return { target_type, target_id, ...row };
}

/** A null `hiddenBy` makes the content visible. */
export async function setHiddenBy(
  transaction: Database,
  { target_type, target_id }: ContentTarget,
  hiddenBy: HiddenBy | null,
  now: Date
): Promise<void> {
  if (target_type === 'post') {
    await applyPostChanges(
      transaction,
      await lockPost(transaction, target_id),
      { hidden_by: hiddenBy },
      now
    );
  } else {
    await transaction
      .updateTable(TABLE_BY_CONTENT_TYPE[target_type])
      .set({ hidden_by: hiddenBy })
      .where('id', '=', target_id)
      .execute();
  }
  if (target_type === 'update') {
    const post = await lockPostOfUpdate(transaction, target_id);
    if (post) await recountPost(transaction, post, now);
  }
}

async function publishPostVisibility(
  dependencies: Dependencies,
  postId: string
): Promise<void> {
  const post = await dependencies.database
    .selectFrom('posts')
    .selectAll()
    .select(isVisibleTo(null, 'posts').as('is_visible'))
    .where('id', '=', postId)
    .executeTakeFirst();
  if (!post) return;

  if (!post.is_visible) await publishPostRemoved(dependencies, post);
  else if (hasPostEnded(post, dependencies.clock.getNow())) {
    await publishPostState(dependencies, postId);
    await publishCityCell(dependencies, post);
  } else await publishPostCreated(dependencies, post);
}

async function publishAnswerVisibility(
  dependencies: Dependencies,
  answerId: string
): Promise<void> {
  const answer = await dependencies.database
    .selectFrom('answers')
    .select([
      'id',
      'question_id',
      isVisibleTo(null, 'answers').as('is_visible'),
    ])
    .where('id', '=', answerId)
    .executeTakeFirst();

  if (answer?.is_visible === false) publishAnswerRemoved(dependencies, answer);
  else await publishAnswerCreated(dependencies, answerId);
}

async function publishQuestionVisibility(
  dependencies: Dependencies,
  questionId: string
): Promise<void> {
  const question = await dependencies.database
    .selectFrom('questions')
    .select([
      'id',
      'lat',
      'lng',
      isVisibleTo(null, 'questions').as('is_visible'),
    ])
    .where('id', '=', questionId)
    .executeTakeFirst();

  if (question?.is_visible === false)
    publishQuestionRemoved(dependencies, question);
  else await publishQuestionCreated(dependencies, questionId);
}

export async function publishVisibilityChange(
  dependencies: Dependencies,
  { target_type, target_id }: ContentTarget
): Promise<void> {
  switch (target_type) {
    case 'post':
      return publishPostVisibility(dependencies, target_id);
    case 'question':
      return publishQuestionVisibility(dependencies, target_id);
    case 'answer':
      return publishAnswerVisibility(dependencies, target_id);
    case 'update':
      return publishUpdateVisibility(dependencies, target_id);
  }
}
