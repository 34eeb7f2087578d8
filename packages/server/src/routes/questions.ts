// The HTTP routes of Pulse. Answering and closing also exist as socket events.

import {
  areaQuerySchema,
  createAnswerRequestSchema,
  createQuestionRequestSchema,
  pageQuerySchema,
  positionQuerySchema,
  questionParamsSchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import {
  getViewerId,
  requireAuthor,
  requireMember,
  requireUser,
} from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import { createAnswer } from '../services/pulse/createAnswer';
import {
  closeQuestion,
  createQuestion,
  getQuestionPosition,
} from '../services/pulse/questions';
import {
  getThread,
  listOpenQuestions,
  listOwnQuestions,
} from '../services/pulse/readPulse';

const answerBodySchema = createAnswerRequestSchema.omit({ question_id: true });

export function createQuestionsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/questions', async (request, response) => {
    const area = areaQuerySchema.parse(request.query);

    response.json(
      await listOpenQuestions(dependencies, getViewerId(request), area)
    );
  });

  router.get('/me/questions', async (request, response) => {
    const user = requireUser(request);
    const page = pageQuerySchema.parse(request.query);

    response.json(await listOwnQuestions(dependencies, user.id, page));
  });

  router.get('/question-preview', (request, response) => {
    const position = positionQuerySchema.parse(request.query);

    response.json(getQuestionPosition(position));
  });

  router.post('/questions', async (request, response) => {
    const author = requireMember(request);
    const question = createQuestionRequestSchema.parse(request.body);

    response
      .status(201)
      .json(await createQuestion(dependencies, author, question));
  });

  router.get('/questions/:questionId', async (request, response) => {
    const { questionId } = questionParamsSchema.parse(request.params);
    const page = pageQuerySchema.parse(request.query);

    response.json(
      await getThread(dependencies, getViewerId(request), questionId, page)
    );
  });

  router.post('/questions/:questionId/answers', async (request, response) => {
    const author = requireMember(request);
    const { questionId } = questionParamsSchema.parse(request.params);
    const answer = {
      ...answerBodySchema.parse(request.body),
      question_id: questionId,
    };

    response.status(201).json(await createAnswer(dependencies, author, answer));
  });

  router.post('/questions/:questionId/close', async (request, response) => {
    const author = requireAuthor(request);
    const { questionId } = questionParamsSchema.parse(request.params);

    response.json(await closeQuestion(dependencies, author, questionId));
  });

  return router;
}
