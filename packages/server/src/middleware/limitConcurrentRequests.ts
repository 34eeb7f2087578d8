// Limits the requests in flight per user, or per IP address when signed out.

import { once } from 'node:events';
import type { RequestHandler } from 'express';
import { getClientKey } from '../services/limits/clientKey';
import { createConcurrencyLimit } from '../services/limits/concurrencyLimit';

export function limitConcurrentRequests(): RequestHandler {
  const userLimit = createConcurrencyLimit(32, 'requests per user');
  const addressLimit = createConcurrencyLimit(256, 'requests per IP address');

  return async (request, response, next) => {
    // A pipelined response emits no 'close' until it has been given the socket.
    if (!response.socket) await once(response, 'socket');
    // The client disconnected during authentication.
    if (response.destroyed) return;

    const limit = request.session ? userLimit : addressLimit;
    response.once('close', limit.acquireSlot(getClientKey(request)));
    next();
  };
}
