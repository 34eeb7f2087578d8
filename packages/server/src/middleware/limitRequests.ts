// Limits the requests from one IP address.

import type { RequestHandler } from 'express';
import type { Dependencies } from '../services/dependencies';

export function limitRequests({ rateLimiter }: Dependencies): RequestHandler {
  return async (request, _response, next) => {
    await rateLimiter.consume('request', request.ip ?? '');
    next();
  };
}
