// Logs one line per request, with the route's pattern and no client input,
// because URLs contain positions and headers contain tokens.

import type { IRoute, RequestHandler } from 'express';
import type { Dependencies } from '../services/dependencies';

export function logRequests({ logger }: Dependencies): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const route = (request.route as IRoute | undefined)?.path;
      logger.info(
        {
          method: request.method,
          route,
          status: response.statusCode,
          durationMs,
        },
        'Request completed'
      );
    });
    next();
  };
}
