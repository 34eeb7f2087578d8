// Tells the listeners of a question's room about it. Call these after the commit.

import type { PulseQuestion } from '@hereabouts/shared';
import type { Dependencies } from '../dependencies';
import { getQuestionRoomId } from '../events/rooms';
import { findAudience, isVisibleTo } from '../visibility';
import { selectAnswers, toAnswer } from './pulseView';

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

export function publishAnswerRemoved(
  { events }: Dependencies,
  answer: { id: string; question_id: string }
): void {
  events.publish(
    { roomId: getQuestionRoomId(answer.question_id) },
    'answer:removed',
    { answer_id: answer.id, question_id: answer.question_id }
  );
}

export function publishQuestionClosed(
  { events }: Dependencies,
  question: PulseQuestion
): void {
  events.publish({ roomId: question.room_id }, 'question:closed', {
    question_id: question.id,
    closes_at: question.closes_at,
  });
}

export function publishQuestionRemoved(
  { events }: Dependencies,
  questionId: string
): void {
  events.publish(
    { roomId: getQuestionRoomId(questionId) },
    'question:removed',
    { question_id: questionId }
  );
}
