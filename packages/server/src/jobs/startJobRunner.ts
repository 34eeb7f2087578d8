// Runs background jobs. The queue is in PostgreSQL, so each job runs in exactly
// one server process.

import { Logger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../services/dependencies';
import { unlockAbandonedJobs } from '../services/queue/unlockAbandonedJobs';
import { createTaskList, CRONTAB } from './tasks';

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
): Promise<Runner> {
  const { logger, pool } = dependencies;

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
  return runner;
}
