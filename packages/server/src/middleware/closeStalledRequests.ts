// Applies the HTTP server's inactivity timeout only while it waits for the
// client. Without a 'timeout' listener, Node also ends a slow handler's request.

import type { RequestHandler } from 'express';
import type { Dependencies } from '../services/dependencies';

export function closeStalledRequests({ logger }: Dependencies): RequestHandler {
  return (request, response, next) => {
    response.on('timeout', () => {
      if (request.complete && !response.headersSent) return;
      logger.info('Closing a request that makes no progress');
      request.socket.destroy();
    });
    next();
  };
}
