// Reads open questions, one thread, and a user's own questions and answers.

import type {
  AreaQuery,
  OwnAnswersResponse,
  OwnQuestionsResponse,
  PageQuery,
  PulseQuestion,
  PulseThread,
  QuestionsResponse,
} from '@hereabouts/shared';
import { isWithinRadius, measureDistanceM } from '../../db/geography';
import { createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { listAreaRoomIdsWithin } from '../events/rooms';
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
  const now = clock.getNow();
  const radiusM = area.radius_km * 1_000;
  const rows = await selectQuestions(database, viewerId)
    .where(isVisibleTo(viewerId, 'questions'))
    .where('closes_at', '>', now)
    .where(isWithinRadius('position', area, radiusM))
    .orderBy(measureDistanceM('position', area))
    .orderBy('created_at', 'desc')
    .limit(MAX_LISTED_QUESTION_COUNT)
    .execute();
  return {
    questions: rows.map(row => toQuestion(row, now)),
    room_ids: listAreaRoomIdsWithin(area, radiusM),
  };
}

/** The author also reads their hidden question. */
export async function getQuestion(
  { clock, database }: Dependencies,
  viewerId: string | null,
  questionId: string
): Promise<PulseQuestion> {
  const row = await selectQuestions(database, viewerId)
    .where(eb =>
      eb('author_id', '=', viewerId).or(isVisibleTo(viewerId, 'questions'))
    )
    .where('id', '=', questionId)
    .executeTakeFirstOrThrow(() => createNotFoundError('question', questionId));
  return toQuestion(row, clock.getNow());
}

export async function getThread(
  dependencies: Dependencies,
  viewerId: string | null,
  questionId: string,
  { cursor }: PageQuery
): Promise<PulseThread> {
  const question = await getQuestion(dependencies, viewerId, questionId);
  const query = selectAnswers(dependencies.database)
    .where('question_id', '=', questionId)
    .where(isVisibleTo(viewerId, 'answers'));
  const page = await fetchNewestFirst(query, 'answers', cursor);

  return {
    ...question,
    answers: page.rows.map(toAnswer).reverse(),
    next_cursor: page.nextCursor,
  };
}

/** Includes closed and hidden questions. */
export async function listOwnQuestions(
  { clock, database }: Dependencies,
  userId: string,
  { cursor }: PageQuery
): Promise<OwnQuestionsResponse> {
  const query = selectQuestions(database, userId).where(
    'author_id',
    '=',
    userId
  );
  const page = await fetchNewestFirst(query, 'questions', cursor);

  return {
    questions: page.rows.map(row => toQuestion(row, clock.getNow())),
    next_cursor: page.nextCursor,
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
