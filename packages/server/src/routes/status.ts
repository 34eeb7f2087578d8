// The health check and the operator's contact address.

import type { AboutResponse } from '@hereabouts/shared';
import { Router } from 'express';
import { checkHealth } from '../services/health/checkHealth';
import type { Dependencies } from '../services/dependencies';

export function createStatusRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await checkHealth(dependencies);
    response.json({ status: 'ok' });
  });

  router.get('/about', (_request, response) => {
    response.json({
      contact_email: dependencies.config.contactEmail,
    } satisfies AboutResponse);
  });

  return router;
}
