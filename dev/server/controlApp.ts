// The endpoints behind the preview's controls and the e2e fixtures. They sign in
// without a code, so they listen on the loopback interface only.

import { issueSessionToken } from '@hereabouts/server/services/auth/sessions';
import type { Dependencies } from '@hereabouts/server/services/dependencies';
import { handleSchema, positionSchema, roleSchema } from '@hereabouts/shared';
import express, {
  type ErrorRequestHandler,
  type Express,
  type RequestHandler,
} from 'express';
import { z } from 'zod';
import { getDemoEmail, NEIGHBOR_ACTIONS } from '../previewContract';
import { LOOPBACK_HOST } from '../settings';
import { NEIGHBOR_ACTION_HANDLERS } from './neighborActions';
import type { PrintingMailer } from './printingMailer';

const testSessionSchema = z.object({
  handle: handleSchema,
  role: roleSchema.default('member'),
});
const latestCodeSchema = z.object({ email: z.string().optional() });
const neighborActionSchema = z.object({
  action: z.enum(NEIGHBOR_ACTIONS),
  position: positionSchema,
});

/** Creates the account, with `role`, when no test account has `handle`. */
async function createTestSession(
  dependencies: Dependencies,
  { handle, role }: z.infer<typeof testSessionSchema>
) {
  const email = getDemoEmail(handle);
  const user = await dependencies.database
    .insertInto('users')
    .values({ email, handle, role, created_at: dependencies.clock.getNow() })
    .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
    .returning(['id', 'deletion_requested_at'])
    .executeTakeFirstOrThrow();
  if (user.deletion_requested_at) {
    throw new Error(
      `@${handle} is deleted. Restart the dev server to restore it.`
    );
  }
  return {
    id: user.id,
    handle,
    email,
    token: await issueSessionToken(dependencies, user.id),
  };
}

// Another Host header means that a web page got here through DNS rebinding.
const requireLoopbackHost: RequestHandler = (request, response, next) => {
  if ([LOOPBACK_HOST, 'localhost'].includes(request.hostname)) next();
  else response.status(403).send(`Host must be ${LOOPBACK_HOST} or localhost`);
};

const sendErrorMessage: ErrorRequestHandler = (
  error: Error,
  _request,
  response,
  next
) => {
  if (response.headersSent) next(error);
  else response.status(400).type('text').send(error.message);
};

export function createControlApp(
  dependencies: Dependencies & { mailer: PrintingMailer }
): Express {
  const app = express();
  app.use(requireLoopbackHost, express.json());

  app.post('/sessions', async (request, response) => {
    const account = testSessionSchema.parse(request.body);
    response.json(await createTestSession(dependencies, account));
  });

  app.get('/latest-code', (request, response) => {
    const { email } = latestCodeSchema.parse(request.query);
    response.json(dependencies.mailer.findLatestCode(email));
  });

  app.post('/neighbor-actions', async (request, response) => {
    const { action, position } = neighborActionSchema.parse(request.body);
    const runAction = NEIGHBOR_ACTION_HANDLERS[action];
    response.json({ message: await runAction(dependencies, position) });
  });

  app.use(sendErrorMessage);
  return app;
}
