// Writes the demo Pulse questions and their answers.

import {
  findCell,
  getCellCenter,
  QUESTION_CELL_RESOLUTION,
} from '@hereabouts/server/services/places/cells';
import type { Dependencies } from '@hereabouts/server/services/dependencies';
import { storeNotifications } from '@hereabouts/server/services/notifications/delivery';
import { findAnswerDelivery } from '@hereabouts/server/services/notifications/notifyAsker';
import { addHours, subMinutes } from 'date-fns';
import { QUESTIONS } from './content/questions';
import type { DemoAnswer } from './content/types';
import { createDemoId } from './demoIds';
import { writeReports } from './writeReports';

function createCommonColumns(content: DemoAnswer, now: Date) {
  return {
    id: createDemoId(content.text),
    author_id: createDemoId(content.author),
    text: content.text,
    hidden_by: content.hiddenBy ?? null,
    created_at: subMinutes(now, content.ageMinutes),
  };
}

async function writeAnswer(
  dependencies: Dependencies,
  questionId: string,
  answer: DemoAnswer,
  now: Date
): Promise<string> {
  const { database } = dependencies;
  const row = {
    ...createCommonColumns(answer, now),
    question_id: questionId,
    distance_m: 100,
  };
  await database
    .insertInto('answers')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await writeReports(
    database,
    { target_type: 'answer', target_id: row.id },
    answer
  );
  const delivery = await findAnswerDelivery(database, row.id);
  if (delivery) await storeNotifications(database, delivery, row.created_at);
  return row.id;
}

/** Resolves with the ids of the questions and the answers. */
export async function writeQuestions(
  dependencies: Dependencies,
  now: Date
): Promise<string[]> {
  const { database } = dependencies;
  const ids = [];

  for (const question of QUESTIONS) {
    const columns = createCommonColumns(question, now);
    const row = {
      ...columns,
      ...getCellCenter(findCell(question.position, QUESTION_CELL_RESOLUTION)),
      closes_at: addHours(columns.created_at, question.lifetimeHours),
    };
    await database
      .insertInto('questions')
      .values(row)
      .onConflict(conflict => conflict.column('id').doUpdateSet(row))
      .execute();
    await writeReports(
      database,
      { target_type: 'question', target_id: row.id },
      question
    );
    ids.push(row.id);

    for (const answer of question.answers) {
      ids.push(await writeAnswer(dependencies, row.id, answer, now));
    }
  }
  return ids;
}
