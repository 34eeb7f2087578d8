// Stores an answer sent from within QUESTION_RADIUS_M. The position is not stored.

import {
  calculateDistanceM,
  QUESTION_RADIUS_M,
  roundStoredDistanceM,
  type Author,
  type CreateAnswerRequest,
  type PulseAnswer,
} from '@hereabouts/shared';
import { ApiError, createNotFoundError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';
import { findOrCreateContent } from '../findOrCreateContent';
import { enqueueJob } from '../queue/jobQueue';
import { flagAbusiveText } from '../moderation/autoFlags';
import { isVisibleTo } from '../visibility';
import { publishAnswerCreated } from './pulseEvents';
import { selectAnswers, toAnswer } from './pulseView';

/** Resolves with false when an answer with this id already exists. */
async function insertAnswer(
  { clock, database, rateLimiter }: Dependencies,
  author: Author,
  request: CreateAnswerRequest
): Promise<boolean> {
  await rateLimiter.consume('answer', author.id);

  return database.transaction().execute(async transaction => {
    const question = await transaction
      .selectFrom('questions')
      .select(['lat', 'lng', 'closes_at'])
      .where('id', '=', request.question_id)
      .where(isVisibleTo(author.id, 'questions'))
      .forShare()
      .executeTakeFirstOrThrow(() =>
        createNotFoundError('question', request.question_id)
      );

    const now = clock.getNow();
    if (question.closes_at <= now)
      throw new ApiError(
        'question_closed',
        `Question ${request.question_id} is closed`
      );
    const distanceM = calculateDistanceM(request, question);
    if (distanceM > QUESTION_RADIUS_M) {
      throw new ApiError(
        'answer_distance_exceeded',
        `lat and lng must be within ${QUESTION_RADIUS_M} m of the question`
      );
    }

    const answer = await transaction
      .insertInto('answers')
      .values({
        id: request.id,
        question_id: request.question_id,
        author_id: author.id,
        text: request.text,
        distance_m: roundStoredDistanceM(distanceM),
        created_at: now,
      })
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!answer) return false;

    await flagAbusiveText(
      transaction,
      { target_type: 'answer', target_id: answer.id },
      request.text
    );
    await enqueueJob(transaction, 'notify_asker', { answerId: answer.id });
    return true;
  });
}

/** Repeating a request with the same id returns the stored answer. */
export async function createAnswer(
  dependencies: Dependencies,
  author: Author,
  request: CreateAnswerRequest
): Promise<PulseAnswer> {
  const answer = await findOrCreateContent({
    id: request.id,
    authorId: author.id,
    findContent: () =>
      selectAnswers(dependencies.database)
        .where('id', '=', request.id)
        .executeTakeFirst(),
    async createContent() {
      if (await insertAnswer(dependencies, author, request))
        await publishAnswerCreated(dependencies, request.id);
    },
  });
  return toAnswer(answer);
}
