// The Express app: middleware in order, then one router per resource.

import { MAX_MESSAGE_BYTES } from '@hereabouts/shared';
import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';
import { authenticateRequests } from './middleware/authenticateRequests';
import { closeStalledRequests } from './middleware/closeStalledRequests';
import { handleErrors, rejectUnknownRoute } from './middleware/handleErrors';
import { limitConcurrentRequests } from './middleware/limitConcurrentRequests';
import { logRequests } from './middleware/logRequests';
import { createAssociationFilesRouter } from './routes/associationFiles';
import { createAuthRouter } from './routes/auth';
import { createCityRouter } from './routes/city';
import { createDeletionPagesRouter } from './routes/deletionPages';
import { createFeedRouter } from './routes/feed';
import { createFollowsRouter } from './routes/follows';
import { createMeRouter } from './routes/me';
import { createModerationRouter } from './routes/moderation';
import { createNotificationsRouter } from './routes/notifications';
import { createPagesRouter } from './routes/pages';
import { createPhotosRouter } from './routes/photos';
import { createPlacesRouter } from './routes/places';
import { createPostsRouter } from './routes/posts';
import { createQuestionsRouter } from './routes/questions';
import { createStatusRouter } from './routes/status';
import { createUpdatesRouter } from './routes/updates';
import type { Dependencies } from './services/dependencies';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(dependencies));
  app.use(closeStalledRequests(dependencies));
  app.use(helmet());
  app.use(compression());
  app.use((_request, response, next) => {
    // An HTTP cache would store URLs, which hold the viewer's position.
    response.set('Cache-Control', 'no-store');
    // The app corrects its clock by this header.
    response.set('Date', dependencies.clock.getNow().toUTCString());
    next();
  });
  app.use(authenticateRequests(dependencies));
  app.use(limitConcurrentRequests());
  app.use(express.json({ limit: MAX_MESSAGE_BYTES }));

  app.use(createFeedRouter(dependencies));
  app.use(createPostsRouter(dependencies));
  app.use(createUpdatesRouter(dependencies));
  app.use(createPhotosRouter(dependencies));
  app.use(createQuestionsRouter(dependencies));
  app.use(createCityRouter(dependencies));
  app.use(createPlacesRouter(dependencies));
  app.use(createAuthRouter(dependencies));
  app.use(createMeRouter(dependencies));
  app.use(createNotificationsRouter(dependencies));
  app.use(createFollowsRouter(dependencies));
  app.use(createModerationRouter(dependencies));
  app.use(createStatusRouter(dependencies));
  app.use(createPagesRouter(dependencies));
  app.use(createDeletionPagesRouter(dependencies));
  app.use(createAssociationFilesRouter(dependencies));

  app.use(rejectUnknownRoute);
  app.use(handleErrors(dependencies));
  return app;
}
