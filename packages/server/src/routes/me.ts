// The signed-in user's account, content and blocks.

import {
  deletionRequestSchema,
  pageQuerySchema,
  updateUserRequestSchema,
  userParamsSchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import {
  blockUser,
  listBlockedUsers,
  unblockUser,
} from '../services/accounts/blocks';
import { freezeAccount } from '../services/accounts/deletion';
import { updateUser } from '../services/accounts/users';
import { requireSession, requireUser } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import { listOwnPosts } from '../services/posts/readPosts';
import { listOwnAnswers } from '../services/pulse/readPulse';

export function createMeRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/me', (request, response) => {
    response.json(requireUser(request));
  });

  router.patch('/me', async (request, response) => {
    const user = requireUser(request);
    const changes = updateUserRequestSchema.parse(request.body);

    response.json(await updateUser(dependencies, user, changes));
  });

  router.post('/me/deletion', async (request, response) => {
    const { user } = requireSession(request);
    deletionRequestSchema.parse(request.body);

    await freezeAccount(dependencies, user.id);
    response.status(202).end();
  });

  router.get('/me/posts', async (request, response) => {
    const user = requireUser(request);
    const page = pageQuerySchema.parse(request.query);

    response.json(await listOwnPosts(dependencies, user.id, page));
  });

  router.get('/me/answers', async (request, response) => {
    const user = requireUser(request);
    const page = pageQuerySchema.parse(request.query);

    response.json(await listOwnAnswers(dependencies, user.id, page));
  });

  router.get('/me/blocks', async (request, response) => {
    const user = requireUser(request);

    response.json(await listBlockedUsers(dependencies, user.id));
  });

  router.put('/me/blocks/:userId', async (request, response) => {
    const user = requireUser(request);
    const { userId } = userParamsSchema.parse(request.params);

    await blockUser(dependencies, user.id, userId);
    response.sendStatus(204);
  });

  router.delete('/me/blocks/:userId', async (request, response) => {
    const user = requireUser(request);
    const { userId } = userParamsSchema.parse(request.params);

    await unblockUser(dependencies, user.id, userId);
    response.sendStatus(204);
  });

  return router;
}
