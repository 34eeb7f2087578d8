// The signed-in user's notifications and device token.

import { deviceTokenRequestSchema, pageQuerySchema } from '@hereabouts/shared';
import { Router } from 'express';
import { requireUser } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import {
  listNotifications,
  markNotificationsRead,
} from '../services/notifications/notifications';

export function createNotificationsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/me/notifications', async (request, response) => {
    const user = requireUser(request);
    const page = pageQuerySchema.parse(request.query);

    response.json(await listNotifications(dependencies, user.id, page));
  });

  router.post('/me/notifications/read', async (request, response) => {
    const user = requireUser(request);

    await markNotificationsRead(dependencies, user.id);
    response.sendStatus(204);
  });

  router.put('/me/device-token', async (request, response) => {
    const user = requireUser(request);
    const { token, platform } = deviceTokenRequestSchema.parse(request.body);

    await dependencies.pushGateway.registerToken(token, platform, user.id);
    response.sendStatus(204);
  });

  return router;
}
