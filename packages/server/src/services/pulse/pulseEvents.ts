// Publishes the events of questions and answers. Call these after the commit.

import type { Position, PulseQuestion } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { getQuestionRoomId, listAreaRoomIdsAt } from '../events/rooms';
import { findAreaAudience, findAudience, isVisibleTo } from '../visibility';
import {
  selectAnswers,
  selectQuestions,
  toAnswer,
  toQuestion,
} from './pulseView';

export async function publishAnswerCreated(
  { database, events }: Dependencies,
  answerId: string
): Promise<void> {
  const row = await selectAnswers(database)
    .innerJoin('questions', 'questions.id', 'answers.question_id')
    .select('questions.author_id as asker_id')
    .where('answers.id', '=', answerId)
    .where(isVisibleTo(null, 'answers'))
    .where(isVisibleTo(null, 'questions'))
    .executeTakeFirst();
  if (!row) return;

  const audience = await findAudience(
    database,
    getQuestionRoomId(row.question_id),
    [row.author.id, row.asker_id]
  );
  events.publish(audience, 'answer:created', toAnswer(row));
}

function publishAnswerRemoved(
  { events }: Dependencies,
  answer: { id: string; question_id: string }
): void {
  events.publish(
    { roomId: getQuestionRoomId(answer.question_id) },
    'answer:removed',
    { answer_id: answer.id, question_id: answer.question_id }
  );
}

export async function publishQuestionCreated(
  { clock, database, events }: Dependencies,
  questionId: string
): Promise<void> {
  const row = await selectQuestions(database, null)
    .where('id', '=', questionId)
    .where(isVisibleTo(null, 'questions'))
    .executeTakeFirst();
  const question = row && toQuestion(row, clock.getNow());
  if (!question || question.is_closed) return;

  const audience = await findAreaAudience(
    database,
    question,
    question.author.id
  );
  events.publish(audience, 'question:created', question);
}

function listQuestionRoomIds(question: Position & { id: string }): string[] {
  return [getQuestionRoomId(question.id), ...listAreaRoomIdsAt(question)];
}

export function publishQuestionClosed(
  { events }: Dependencies,
  question: PulseQuestion
): void {
  events.publish({ roomId: listQuestionRoomIds(question) }, 'question:closed', {
    question_id: question.id,
    closes_at: question.closes_at,
  });
}

function publishQuestionRemoved(
  { events }: Dependencies,
  question: Position & { id: string }
): void {
  events.publish(
    { roomId: listQuestionRoomIds(question) },
    'question:removed',
    {
      question_id: question.id,
    }
  );
}

export async function publishAnswerVisibility(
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

export async function publishQuestionVisibility(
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
