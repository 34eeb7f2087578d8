// Starts HTTP, sockets and jobs on the given dependencies, and stops them cleanly.

import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Server as SocketServer } from 'socket.io';
import { createApp } from './createApp';
import { startJobRunner } from './jobs/startJobRunner';
import { acceptConnections } from './realtime/acceptConnections';
import type { Dependencies } from './services/dependencies';

export interface ServerDependencies extends Dependencies {
  socketServer: SocketServer;
}

export interface RunningServer {
  port: number;
  /** Lets requests and jobs in flight finish, then closes the dependencies. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: ServerDependencies
): Promise<RunningServer> {
  const { config, logger, photoChecker, pool, socketServer } = dependencies;

  const jobRunner = await startJobRunner(dependencies);
  const httpServer = createServer(createApp(dependencies));
  socketServer.attach(httpServer);
  acceptConnections(dependencies, socketServer);
  await once(httpServer.listen(config.port), 'listening');

  const { port } = httpServer.address() as AddressInfo;
  logger.info({ port }, 'Server listening');

  return {
    port,
    async stop() {
      await jobRunner.stop();
      // This also closes httpServer.
      await socketServer.close();
      await photoChecker.close();
      await pool.end();
      logger.info('Server stopped');
    },
  };
}
