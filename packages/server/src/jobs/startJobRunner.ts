// Runs background jobs. The queue is in PostgreSQL, so each job runs in exactly
// one server process.

import { Logger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../services/dependencies';
import { isTransientFault } from '../services/errors/isTransientFault';
import { unlockAbandonedJobs } from '../services/queue/unlockAbandonedJobs';
import { createTaskList, CRONTAB } from './tasks';

interface JobRunner {
  /** Lets running jobs finish. */
  stop(): Promise<void>;
}

/** A runner caches the failure of its first poll, and then never runs a job. */
function waitForFirstPoll({ events }: Runner): Promise<unknown> {
  return new Promise((resolve, reject) => {
    events.once('job:start', resolve);
    events.once('worker:getJob:empty', resolve);
    events.once('worker:getJob:error', ({ error }) =>
      reject(new Error('Reading the job queue failed', { cause: error }))
    );
  });
}

export async function startJobRunner(
  dependencies: Dependencies
): Promise<JobRunner> {
  const { logger, pool } = dependencies;

  // graphile-worker does not await the query that stores a job's outcome, so an
  // outage would end the process. unlockAbandonedJobs requeues such a job.
  function handleRejection(error: unknown): void {
    if (!isTransientFault(error)) throw error;
    logger.error({ err: error }, 'A background query failed');
  }
  process.on('unhandledRejection', handleRejection);

  await unlockAbandonedJobs(dependencies);
  const runner = await run({
    pgPool: pool,
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: 3,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') logger.error(message);
      else logger.debug(message);
    }),
  });
  await waitForFirstPoll(runner);

  return {
    async stop() {
      await runner.stop();
      process.off('unhandledRejection', handleRejection);
    },
  };
}
