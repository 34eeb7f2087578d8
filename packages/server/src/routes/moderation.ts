// Reports from members, and the queue and actions of moderators.

import {
  moderationActionRequestSchema,
  moderationQueueQuerySchema,
  reportRequestSchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import { requireMember, requireModerator } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import { applyModerationAction } from '../services/moderation/applyModerationAction';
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
    requireModerator(request);
    const query = moderationQueueQuerySchema.parse(request.query);

    response.json(await listModerationQueue(dependencies, query));
  });

  router.post('/moderation/actions', async (request, response) => {
    const moderator = requireModerator(request);
    const action = moderationActionRequestSchema.parse(request.body);

    await applyModerationAction(dependencies, moderator, action);
    response.sendStatus(204);
  });

  return router;
}
