// Starts the HTTP server, the socket server and the job runner, with graceful
// shutdown.

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Server as SocketServer } from 'socket.io';
import { StartupError } from './config/StartupError';
import { createApp } from './createApp';
import { createHttpServer } from './createHttpServer';
import { startJobRunner } from './jobs/startJobRunner';
import { acceptConnections } from './realtime/acceptConnections';
import type { Dependencies } from './services/dependencies';
import { trackConnections } from './trackConnections';

export interface ServerDependencies extends Dependencies {
  socketServer: SocketServer;
}

interface RunningServer {
  port: number;
  /** Waits for in-flight requests and jobs, then closes the dependencies. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: ServerDependencies
): Promise<RunningServer> {
  const { config, logger, photoChecker, pool, socketServer } = dependencies;

  const jobRunner = await startJobRunner(dependencies);
  const httpServer = createHttpServer(
    createApp(dependencies),
    config.clientTimeoutMs
  );
  socketServer.connectTimeout(config.clientTimeoutMs).attach(httpServer);
  acceptConnections(dependencies, socketServer);
  const connectionTracker = trackConnections(httpServer);

  async function stop(): Promise<void> {
    logger.info('Server stopping');
    httpServer.close();
    await Promise.all([connectionTracker.drainConnections(), jobRunner.stop()]);
    await socketServer.close();
    await photoChecker.close();
    await pool.end();
    logger.info('Server stopped');
  }

  try {
    await once(httpServer.listen(config.port, config.listenHost), 'listening');
  } catch (cause) {
    await stop();
    const { code } = cause as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot listen on ${config.listenHost ?? '*'}:${config.port} (${String(code)}): free the port, or change PORT or LISTEN_HOST.`,
      { cause }
    );
  }

  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'Server listening');
  return { port, stop };
}
