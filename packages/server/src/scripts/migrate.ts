// Operator command: applies pending migrations and loads the gazetteer.

import { parseDatabaseUrl } from '../config/config';
import { runEntryPoint } from '../config/StartupError';
import { withDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { loadGazetteer } from '../services/places/loadGazetteer';

await runEntryPoint(async () => {
  const databaseUrl = parseDatabaseUrl(process.env);
  await migrateDatabase(databaseUrl);
  await withDatabase(databaseUrl, loadGazetteer);
  console.log('The database is up to date.');
});
