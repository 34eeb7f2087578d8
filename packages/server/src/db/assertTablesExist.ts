// Detects a partial restore, which can record every migration as applied.

import { StartupError } from '../config/StartupError';
import { formatDatabaseAddress, withDatabase } from './database';
import type { Tables } from './tables';

// A Record, so that a table of `Tables` that is missing here is a type error.
const REQUIRED_TABLES: Record<keyof Tables, true> = {
  answers: true,
  blocks: true,
  borders: true,
  contents: true,
  device_tokens: true,
  follows: true,
  moderation_actions: true,
  notifications: true,
  photos: true,
  place_names: true,
  places: true,
  posts: true,
  questions: true,
  rate_limits: true,
  reports: true,
  retained_suspensions: true,
  sessions: true,
  sign_in_codes: true,
  updates: true,
  users: true,
  votes: true,
};

export async function assertTablesExist(databaseUrl: string): Promise<void> {
  const tables = await withDatabase(databaseUrl, database =>
    database.introspection.getTables()
  );
  const missingNames = Object.keys(REQUIRED_TABLES).filter(
    name => !tables.some(table => table.name === name)
  );
  if (missingNames.length > 0) {
    throw new StartupError(
      `The database at ${formatDatabaseAddress(databaseUrl)} lacks tables (${missingNames.join(', ')}): restore a backup as docs/operations.md describes.`
    );
  }
}
