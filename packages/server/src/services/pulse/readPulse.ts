// Reads open questions, one thread, and a user's own answers.

import type {
  AreaQuery,
  OwnAnswersResponse,
  PageQuery,
  PulseQuestion,
  PulseThread,
  QuestionsResponse,
} from '@hereabouts/shared';
import { isWithinRadius, measureDistanceM } from '../../db/geography';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { selectHiddenStatus } from '../moderation/hiddenStatus';
import { fetchNewestFirst } from '../pagination';
import { isVisibleTo } from '../visibility';
import {
  selectAnswers,
  selectQuestions,
  toAnswer,
  toQuestion,
} from './pulseView';

const MAX_LISTED_QUESTION_COUNT = 200;

/** Nearest first. */
export async function listOpenQuestions(
  { clock, database }: Dependencies,
  viewerId: string | null,
  area: AreaQuery
): Promise<QuestionsResponse> {
  const rows = await selectQuestions(database, viewerId)
    .where(isVisibleTo(viewerId, 'questions'))
    .where('closes_at', '>', clock.getNow())
    .where(isWithinRadius('position', area, area.radius_km * 1_000))
    .orderBy(measureDistanceM('position', area))
    .orderBy('created_at', 'desc')
    .limit(MAX_LISTED_QUESTION_COUNT)
    .execute();
  return { questions: rows.map(toQuestion) };
}

/** The author also reads their hidden question. */
export async function getQuestion(
  { database }: Dependencies,
  viewerId: string | null,
  questionId: string
): Promise<PulseQuestion> {
  const row = await selectQuestions(database, viewerId)
    .where(eb =>
      eb('author_id', '=', viewerId).or(isVisibleTo(viewerId, 'questions'))
    )
    .where('id', '=', questionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('question', questionId));
  return toQuestion(row);
}

export async function getThread(
  dependencies: Dependencies,
  viewerId: string | null,
  questionId: string
): Promise<PulseThread> {
  const question = await getQuestion(dependencies, viewerId, questionId);
  const rows = await selectAnswers(dependencies.database)
    .where('question_id', '=', questionId)
    .where(isVisibleTo(viewerId, 'answers'))
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  return {
    ...question,
    answer_count: rows.length,
    answers: rows.map(toAnswer),
  };
}

export async function listOwnAnswers(
  { database }: Dependencies,
  userId: string,
  { cursor }: PageQuery
): Promise<OwnAnswersResponse> {
  const query = selectAnswers(database)
    .leftJoin('questions', join =>
      join
        .onRef('questions.id', '=', 'answers.question_id')
        .on(isVisibleTo(userId, 'questions'))
    )
    .select(['questions.text as question_text', selectHiddenStatus('answer')])
    .where('answers.author_id', '=', userId);
  const page = await fetchNewestFirst(query, 'answers', cursor);

  return {
    answers: page.rows.map(row => ({
      ...toAnswer(row),
      question_text: row.question_text,
      is_hidden: row.hidden_status !== null,
      hidden_status: row.hidden_status ?? undefined,
    })),
    next_cursor: page.nextCursor,
  };
}
