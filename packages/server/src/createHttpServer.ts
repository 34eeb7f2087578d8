// The HTTP server around the Express app, with its timeouts.

import {
  createServer,
  IncomingMessage,
  ServerResponse,
  type Server,
} from 'node:http';
import type { Express, Request, Response } from 'express';

// Longer than a proxy's usual 60 s, so that the proxy never reuses a connection
// that the server is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
// The timeout for receiving a whole request. The app aborts an upload after 90 s.
const REQUEST_TIMEOUT_MS = 90_000;

export function createHttpServer(
  app: Express,
  clientTimeoutMs: number
): Server {
  // Express sets `app.request` and `app.response` as the prototypes of each
  // request and response. Changing a prototype discards V8's inline caches, so
  // Node constructs the objects with those prototypes.
  class AppRequest extends IncomingMessage {}
  class AppResponse extends ServerResponse {}
  Object.setPrototypeOf(AppRequest.prototype, app.request);
  Object.setPrototypeOf(AppResponse.prototype, app.response);
  app.request = AppRequest.prototype as Request;
  app.response = AppResponse.prototype as Response;

  return createServer(
    {
      IncomingMessage: AppRequest,
      ServerResponse: AppResponse as typeof ServerResponse,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    app
  ).setTimeout(clientTimeoutMs);
}
