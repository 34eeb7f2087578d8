// Resolves the bearer token of every request to `request.session`, and applies
// the request limit.

import type { RequestHandler } from 'express';
import { authenticateClient } from '../services/auth/authenticateClient';
import type { Session } from '../services/auth/sessions';
import type { Dependencies } from '../services/dependencies';

declare module 'express-serve-static-core' {
  interface Request {
    session: Session | null;
  }
}

export function authenticateRequests(
  dependencies: Dependencies
): RequestHandler {
  return async (request, _response, next) => {
    request.session = await authenticateClient(
      dependencies,
      request.headers.authorization,
      request.ip
    );
    next();
  };
}
