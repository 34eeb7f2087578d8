// An area's alert posts, and the signed-in user's notifications and device token.

import {
  areaQuerySchema,
  deviceTokenRequestSchema,
  markNotificationsReadRequestSchema,
  pageQuerySchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import { getViewerId, requireUser } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import { listAlertPosts } from '../services/notifications/listAlertPosts';
import {
  listNotifications,
  markNotificationsRead,
} from '../services/notifications/notifications';
import { registerDeviceToken } from '../services/notifications/registerDeviceToken';

export function createNotificationsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/alerts', async (request, response) => {
    const area = areaQuerySchema.parse(request.query);

    response.json(
      await listAlertPosts(dependencies, getViewerId(request), area)
    );
  });

  router.get('/me/notifications', async (request, response) => {
    const user = requireUser(request);
    const page = pageQuerySchema.parse(request.query);

    response.json(await listNotifications(dependencies, user.id, page));
  });

  router.post('/me/notifications/read', async (request, response) => {
    const user = requireUser(request);
    const filter = markNotificationsReadRequestSchema.parse(request.body);

    await markNotificationsRead(dependencies, user.id, filter);
    response.sendStatus(204);
  });

  router.put('/me/device-token', async (request, response) => {
    const user = requireUser(request);
    const device = deviceTokenRequestSchema.parse(request.body);

    await registerDeviceToken(dependencies, user.id, device);
    response.sendStatus(204);
  });

  return router;
}
