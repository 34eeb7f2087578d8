// Authenticates an HTTP request or a socket handshake, and applies the request limit.

import type { Dependencies } from '../dependencies';
import { getClientKey } from '../limits/clientKey';
import { resolveSession, type Session } from './sessions';

/** A request with an invalid token counts as a signed-out one. */
export async function authenticateClient(
  dependencies: Dependencies,
  authorizationHeader: string | undefined,
  ip: string | undefined
): Promise<Session | null> {
  let session: Session | null = null;
  try {
    session = await resolveSession(dependencies, authorizationHeader);
    return session;
  } finally {
    await dependencies.rateLimiter.consume(
      'request',
      getClientKey({ session, ip })
    );
  }
}
