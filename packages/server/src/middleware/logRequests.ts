// Logs one line per request. Query strings hold positions and headers hold
// tokens, so neither is logged.

import type { RequestHandler } from 'express';
import type { Dependencies } from '../services/dependencies';

export function logRequests({ logger }: Dependencies): RequestHandler {
  return ({ method, path }, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method, path, status: response.statusCode, durationMs },
        'Request completed'
      );
    });
    next();
  };
}
