// Logs one line per request. It names the route's pattern and nothing that the
// client sent, because URLs hold positions and headers hold tokens.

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
