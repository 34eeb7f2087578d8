// Searches for posts around a position.

import {
  feedQuerySchema,
  mapQuerySchema,
  postPreviewQuerySchema,
} from '@hereabouts/shared';
import { Router } from 'express';
import { getViewerId } from '../services/auth/permissions';
import type { Dependencies } from '../services/dependencies';
import { getFeed } from '../services/feed/getFeed';
import { getMap } from '../services/feed/getMap';
import { getPostPreview } from '../services/feed/getPostPreview';

export function createFeedRouter(dependencies: Dependencies): Router {
  const router = Router();

  router.get('/feed', async (request, response) => {
    const query = feedQuerySchema.parse(request.query);

    response.json(await getFeed(dependencies, getViewerId(request), query));
  });

  router.get('/map', async (request, response) => {
    const query = mapQuerySchema.parse(request.query);

    response.json(await getMap(dependencies, getViewerId(request), query));
  });

  router.get('/post-preview', async (request, response) => {
    const query = postPreviewQuerySchema.parse(request.query);

    response.json(
      await getPostPreview(dependencies, getViewerId(request), query)
    );
  });

  return router;
}
