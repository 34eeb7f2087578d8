// The signed-in user's follows.

import { followParamsSchema, followRequestSchema } from '@hereabouts/shared';
import { Router } from 'express';
import {
  requireAuthor,
  requireMember,
  requireUser,
} from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import {
  createFollow,
  deleteFollow,
  listFollows,
} from '../services/follows/follows';

export function createFollowsRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/follows', async (request, response) => {
    const user = requireUser(request);

    response.json({ follows: await listFollows(dependencies, user.id) });
  });

  router.post('/follows', async (request, response) => {
    const member = requireMember(request);
    const target = followRequestSchema.parse(request.body);

    response
      .status(201)
      .json(await createFollow(dependencies, member.id, target));
  });

  router.delete('/follows/:followId', async (request, response) => {
    const member = requireAuthor(request);
    const { followId } = followParamsSchema.parse(request.params);

    await deleteFollow(dependencies, member.id, followId);
    response.sendStatus(204);
  });

  return router;
}
