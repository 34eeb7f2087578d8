// Selects questions and answers, and converts their rows to response types.

import {
  QUESTION_RADIUS_M,
  type Author,
  type PulseAnswer,
  type PulseQuestion,
} from '@hereabouts/shared';
import { sql, type InferResult } from 'kysely';
import type { Database } from '../../db/database';
import type { Row } from '../../db/tables';
import { selectAuthor } from '../accounts/users';
import { getQuestionRoomId } from '../events/rooms';
import { selectHiddenStatus } from '../moderation/hiddenStatus';
import { isVisibleTo } from '../visibility';

/** Applies the visibility rule to `answer_count` only. */
export function selectQuestions(database: Database, viewerId: string | null) {
  return database.selectFrom('questions').select([
    'id',
    'text',
    'lat',
    'lng',
    'closes_at',
    'created_at',
    selectAuthor('questions.author_id'),
    selectHiddenStatus('question'),
    sql<number>`(
        select count(*)::int from answers
        where question_id = questions.id and ${isVisibleTo(viewerId, 'answers')}
      )`.as('answer_count'),
  ]);
}

export function toQuestion(
  row: InferResult<ReturnType<typeof selectQuestions>>[number],
  now: Date
): PulseQuestion {
  return {
    id: row.id,
    author: row.author,
    text: row.text,
    lat: row.lat,
    lng: row.lng,
    radius_m: QUESTION_RADIUS_M,
    closes_at: row.closes_at.toISOString(),
    is_closed: row.closes_at <= now,
    answer_count: row.answer_count,
    room_id: getQuestionRoomId(row.id),
    hidden_status: row.hidden_status ?? undefined,
    created_at: row.created_at.toISOString(),
  };
}

/** Applies no visibility rule. */
export function selectAnswers(database: Database) {
  return database
    .selectFrom('answers')
    .select([
      'answers.id',
      'answers.question_id',
      'answers.text',
      'answers.created_at',
      selectAuthor('answers.author_id'),
    ]);
}

export function toAnswer(
  row: Pick<Row<'answers'>, 'id' | 'question_id' | 'text' | 'created_at'> & {
    author: Author;
  }
): PulseAnswer {
  return {
    id: row.id,
    question_id: row.question_id,
    author: row.author,
    text: row.text,
    created_at: row.created_at.toISOString(),
  };
}
