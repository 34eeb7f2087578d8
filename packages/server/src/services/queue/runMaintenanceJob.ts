// Runs a scheduled job on a separate pool with STATEMENT_TIMEOUT_MS. Query time
// grows with the backlog, so under DATABASE_TIMEOUT_MS a large backlog would
// make every run fail.

import { MINUTE_MS } from '@hereabouts/shared';
import { createTimeoutPool } from '../../db/createTimeoutPool';
import { createDatabase } from '../../db/database';
import type { Dependencies } from '../dependencies';

export type MaintenanceJob = (dependencies: Dependencies) => Promise<void>;

const STATEMENT_TIMEOUT_MS = 10 * MINUTE_MS;

export async function runMaintenanceJob(
  dependencies: Dependencies,
  runJob: MaintenanceJob
): Promise<void> {
  const { config, logger } = dependencies;
  const database = createDatabase(
    createTimeoutPool(config.databaseUrl, STATEMENT_TIMEOUT_MS, logger)
  );
  try {
    await runJob({ ...dependencies, database });
  } finally {
    await database.destroy();
  }
}
