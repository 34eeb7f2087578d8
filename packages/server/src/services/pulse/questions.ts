// Creates and closes questions.

import {
  HOUR_MS,
  MAX_OPEN_QUESTIONS,
  type Author,
  type CreateQuestionRequest,
  type Position,
  type PulseQuestion,
} from '@hereabouts/shared';
import { lockActiveUser } from '../accounts/users';
import { ApiError } from '../errors/ApiError';
import { assertIsAuthor } from '../auth/permissions';
import {
  findCell,
  getCellCenter,
  QUESTION_CELL_RESOLUTION,
} from '../places/cells';
import type { Dependencies } from '../dependencies';
import { findOrCreateContent } from '../findOrCreateContent';
import { flagAbusiveText } from '../moderation/autoFlags';
import { publishQuestionClosed, publishQuestionCreated } from './pulseEvents';
import { selectQuestions, toQuestion } from './pulseView';
import { getQuestion } from './readPulse';

/** The H3 cell center that a question stores instead of `position`. */
export function getQuestionPosition(position: Position): Position {
  return getCellCenter(findCell(position, QUESTION_CELL_RESOLUTION));
}

/** Resolves with false when a question with this id already exists. */
async function insertQuestion(
  { clock, database, rateLimiter }: Dependencies,
  author: Author,
  request: CreateQuestionRequest
): Promise<boolean> {
  await rateLimiter.consume('question', author.id);

  return database.transaction().execute(async transaction => {
    await lockActiveUser(transaction, author.id);
    const now = clock.getNow();
    const insertedQuestion = await transaction
      .insertInto('questions')
      .values({
        id: request.id,
        author_id: author.id,
        text: request.text,
        ...getQuestionPosition(request),
        closes_at: new Date(now.getTime() + request.lifetime_hours * HOUR_MS),
        created_at: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedQuestion) return false;

    const openQuestions = await transaction
      .selectFrom('questions')
      .select('id')
      .where('author_id', '=', author.id)
      .where('closes_at', '>', now)
      .where('hidden_by', 'is', null)
      .execute();
    if (openQuestions.length > MAX_OPEN_QUESTIONS) {
      throw new ApiError(
        'open_question_limit_exceeded',
        `A user can have at most ${MAX_OPEN_QUESTIONS} open questions`
      );
    }
    await flagAbusiveText(
      transaction,
      { target_type: 'question', target_id: request.id },
      request.text
    );
    return true;
  });
}

/** Repeating a request with the same id returns the stored question. */
export async function createQuestion(
  dependencies: Dependencies,
  author: Author,
  request: CreateQuestionRequest
): Promise<PulseQuestion> {
  const question = await findOrCreateContent({
    id: request.id,
    authorId: author.id,
    findContent: () =>
      selectQuestions(dependencies.database, author.id)
        .where('id', '=', request.id)
        .executeTakeFirst(),
    async createContent() {
      if (await insertQuestion(dependencies, author, request))
        await publishQuestionCreated(dependencies, request.id);
    },
  });
  return toQuestion(question, dependencies.clock.getNow());
}

/** Closing a closed question succeeds. */
export async function closeQuestion(
  dependencies: Dependencies,
  author: Author,
  questionId: string
): Promise<PulseQuestion> {
  const now = dependencies.clock.getNow();
  const question = await getQuestion(dependencies, author.id, questionId);
  assertIsAuthor({ author_id: question.author.id }, author.id);

  await dependencies.database
    .updateTable('questions')
    .set({ closes_at: now })
    .where('id', '=', questionId)
    .where('closes_at', '>', now)
    .execute();

  const closedQuestion = await getQuestion(dependencies, author.id, questionId);
  publishQuestionClosed(dependencies, closedQuestion);
  return closedQuestion;
}
