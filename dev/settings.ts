// The host, ports and data directory of the development servers.

import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { StartupError } from '@hereabouts/server/config/StartupError';
import { z } from 'zod';

export const DATA_DIRECTORY = path.join(import.meta.dirname, '.data');
export const LOOPBACK_HOST = '127.0.0.1';

const portSchema = z.coerce.number().int().min(1).max(65_535);

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Reads the port from `variableName`. Throws StartupError if it is invalid or in use. */
export async function readFreePort(
  variableName: string,
  defaultPort: number
): Promise<number> {
  const { data: port } = portSchema.safeParse(
    process.env[variableName] || defaultPort
  );
  if (!port) {
    throw new StartupError(
      `${variableName} must be an integer from 1 to 65535.`
    );
  }

  const listener = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(listener, 'listening');
  } catch (cause) {
    throw new StartupError(
      `Port ${port} is not available: stop the process that uses it or set ${variableName}.`,
      { cause }
    );
  }
  await once(listener.close(), 'close');
  return port;
}
