// Resolves the bearer token of every request to `request.session`.

import type { RequestHandler } from 'express';
import { resolveSession, type Session } from '../services/auth/sessions';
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
    request.session = await resolveSession(
      dependencies,
      request.headers.authorization
    );
    next();
  };
}
