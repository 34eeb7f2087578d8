// Notifies the author of a question of a new answer.

import type { Database } from '../../db/database';
import type { Dependencies } from '../dependencies';
import { isVisibleTo } from '../visibility';
import { deliverNotification, type Delivery } from './delivery';

/** Resolves with null if the answer or its question is not visible. */
export async function findAnswerDelivery(
  database: Database,
  answerId: string
): Promise<Delivery | null> {
  const answer = await database
    .selectFrom('answers')
    .innerJoin('questions', 'questions.id', 'answers.question_id')
    .select([
      'answers.question_id',
      'answers.author_id',
      'questions.author_id as asker_id',
    ])
    .where('answers.id', '=', answerId)
    .where(isVisibleTo(null, 'answers'))
    .where(isVisibleTo(null, 'questions'))
    .executeTakeFirst();
  if (!answer) return null;

  return {
    eventKey: `answer_created:${answerId}`,
    actorId: answer.author_id,
    recipientIds: [answer.asker_id],
    notification: {
      kind: 'pulse_answer',
      target_type: 'question',
      target_id: answer.question_id,
      answer_id: answerId,
    },
  };
}

export async function notifyAsker(
  dependencies: Dependencies,
  answerId: string
): Promise<void> {
  const delivery = await findAnswerDelivery(dependencies.database, answerId);
  if (delivery) await deliverNotification(dependencies, delivery);
}
