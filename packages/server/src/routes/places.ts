// Place search and reverse geocoding.

import {
  optionalPositionQuerySchema,
  placesQuerySchema,
  positionQuerySchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import type { Dependencies } from '../services/dependencies';

export function createPlacesRouter({ gazetteer }: Dependencies): Router {
  const router = Router();

  router.get('/places', async (request, response) => {
    const { q } = placesQuerySchema.parse(request.query);
    const origin = optionalPositionQuerySchema.parse(request.query);

    response.json({ places: await gazetteer.searchPlaces(q, origin) });
  });

  router.get('/geocode', async (request, response) => {
    const position = positionQuerySchema.parse(request.query);

    response.json({ place: await gazetteer.reverseGeocode(position) });
  });

  return router;
}
