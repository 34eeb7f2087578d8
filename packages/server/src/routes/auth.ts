// Sign-in by e-mail code, sign-out, and the status of a signed-out account.

import {
  codeRequestSchema,
  sessionRequestSchema,
  userParamsSchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import { getAccountStatus } from '../services/accounts/users';
import { requireSession } from '../services/auth/permissions';
import {
  createSession,
  deleteSession,
  deleteUserSessions,
} from '../services/auth/sessions';
import { sendSignInCode } from '../services/auth/signInCodes';
import type { Dependencies } from '../services/dependencies';

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/auth/codes', async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);

    await sendSignInCode(dependencies, {
      email,
      ip: request.ip,
      purpose: 'sign-in',
    });
    response.sendStatus(204);
  });

  router.post('/auth/sessions', async (request, response) => {
    const credentials = sessionRequestSchema.parse(request.body);

    response.json(await createSession(dependencies, credentials, request.ip));
  });

  router.delete('/auth/sessions/current', async (request, response) => {
    await deleteSession(dependencies, requireSession(request));
    response.sendStatus(204);
  });

  router.delete('/auth/sessions', async (request, response) => {
    await deleteUserSessions(dependencies, requireSession(request).user.id);
    response.sendStatus(204);
  });

  router.get('/auth/accounts/:userId', async (request, response) => {
    const { userId } = userParamsSchema.parse(request.params);

    response.json(await getAccountStatus(dependencies, userId));
  });

  return router;
}
