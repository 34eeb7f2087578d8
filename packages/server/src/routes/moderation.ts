// Reports from members, and the queue, account reviews and actions of moderators.

import {
  moderationActionRequestSchema,
  moderationQueueQuerySchema,
  pageQuerySchema,
  reportRequestSchema,
  userParamsSchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import { requireMember, requireModerator } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import {
  getAccountReview,
  listAccountContent,
} from '../services/moderation/accountReview';
import { applyAccountAction } from '../services/moderation/applyAccountAction';
import { applyContentAction } from '../services/moderation/applyContentAction';
import { createReport } from '../services/moderation/createReport';
import { listModerationQueue } from '../services/moderation/listModerationQueue';

export function createModerationRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/reports', async (request, response) => {
    const reporter = requireMember(request);
    const report = reportRequestSchema.parse(request.body);

    await createReport(dependencies, reporter, report);
    response.sendStatus(204);
  });

  router.get('/moderation/queue', async (request, response) => {
    const moderator = requireModerator(request);
    const query = moderationQueueQuerySchema.parse(request.query);

    response.json(await listModerationQueue(dependencies, moderator, query));
  });

  router.get('/moderation/accounts/:userId', async (request, response) => {
    const moderator = requireModerator(request);
    const { userId } = userParamsSchema.parse(request.params);

    response.json(await getAccountReview(dependencies, moderator, userId));
  });

  router.get(
    '/moderation/accounts/:userId/content',
    async (request, response) => {
      const moderator = requireModerator(request);
      const { userId } = userParamsSchema.parse(request.params);
      const page = pageQuerySchema.parse(request.query);

      response.json(
        await listAccountContent(dependencies, moderator, userId, page)
      );
    }
  );

  router.post('/moderation/actions', async (request, response) => {
    const moderator = requireModerator(request);
    const action = moderationActionRequestSchema.parse(request.body);

    if (action.target_type === 'account')
      await applyAccountAction(dependencies, moderator, action);
    else await applyContentAction(dependencies, moderator, action);
    response.sendStatus(204);
  });

  return router;
}
