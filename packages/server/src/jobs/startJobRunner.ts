// Runs background jobs. The queue is in PostgreSQL, so each job runs in exactly
// one server process.

import { Logger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../services/dependencies';
import { unlockAbandonedJobs } from '../services/unlockAbandonedJobs';
import { createTaskList, CRONTAB } from './tasks';

interface JobRunner {
  /** Lets running jobs finish. */
  stop(): Promise<void>;
}

const RESTART_DELAY_MS = 1_000;

async function startWorkers(dependencies: Dependencies): Promise<Runner> {
  const { logger, pool } = dependencies;
  await unlockAbandonedJobs(dependencies);

  return run({
    pgPool: pool,
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: 3,
    noHandleSignals: true,
    // Unbatched, a failure to store a job's outcome is an unhandled rejection,
    // which ends the process. Batched, it only stops the workers.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error') logger.error(message);
      else logger.debug(message);
    }),
  });
}

/** Restarts the workers whenever a database fault stops them. */
export async function startJobRunner(
  dependencies: Dependencies
): Promise<JobRunner> {
  let workers: Runner | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopping = false;

  function scheduleRestart(): void {
    workers = undefined;
    if (isStopping) return;
    restartTimer = setTimeout(() => {
      pendingStart = superviseWorkers().catch((error: unknown) => {
        dependencies.logger.error(
          { err: error },
          'Restarting the job runner failed'
        );
        scheduleRestart();
      });
    }, RESTART_DELAY_MS);
  }

  async function superviseWorkers(): Promise<void> {
    workers = await startWorkers(dependencies);
    workers.events.once('stop', scheduleRestart);
  }

  let pendingStart = superviseWorkers();
  await pendingStart;

  return {
    async stop() {
      isStopping = true;
      clearTimeout(restartTimer);
      await pendingStart;
      await workers?.stop();
    },
  };
}
