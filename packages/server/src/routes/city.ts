// GET /city, the post counts of City pulse.

import { positionQuerySchema } from '@hereabouts/shared';
import { Router } from 'express';
import { getCity } from '../services/city/cityCells';
import type { Dependencies } from '../services/dependencies';

export function createCityRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/city', async (request, response) => {
    const center = positionQuerySchema.parse(request.query);

    response.json(await getCity(dependencies, center));
  });

  return router;
}
