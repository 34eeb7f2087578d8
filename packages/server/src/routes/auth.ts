// Sign-in by e-mail code, and sign-out.

import { codeRequestSchema, sessionRequestSchema } from '@hereabouts/shared';
import { Router } from 'express';
import { requireSession } from '../services/auth/permissions';
import { createSession, deleteSession } from '../services/auth/sessions';
import { sendSignInCode } from '../services/auth/signInCodes';
import type { Dependencies } from '../services/dependencies';

export function createAuthRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.post('/auth/codes', async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);

    await sendSignInCode(dependencies, email, request.ip ?? '');
    response.sendStatus(204);
  });

  router.post('/auth/sessions', async (request, response) => {
    const credentials = sessionRequestSchema.parse(request.body);

    response.json(await createSession(dependencies, credentials));
  });

  router.delete('/auth/sessions/current', async (request, response) => {
    await deleteSession(dependencies, requireSession(request));
    response.sendStatus(204);
  });

  return router;
}
