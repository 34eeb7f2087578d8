// The health check: the server is healthy while the database answers.

import { sql } from 'kysely';
import { ApiError } from '../errors/ApiError';
import type { Dependencies } from '../dependencies';

export async function checkHealth({ database }: Dependencies): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch {
    throw new ApiError('service_unavailable', 'The database is unreachable');
  }
}
