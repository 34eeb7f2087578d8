// Applies pending migrations, and asserts that none is pending.

import { Logger, runMigrations } from 'graphile-worker';
import { Migrator, sql } from 'kysely';
import { StartupError } from '../config/StartupError';
import { formatDatabaseAddress, withDatabase, type Database } from './database';
import * as accounts from './migrations/001_accounts';
import * as posts from './migrations/002_posts';
import * as pulse from './migrations/003_pulse';
import * as moderation from './migrations/004_moderation';
import * as follows from './migrations/005_follows';
import * as gazetteer from './migrations/006_gazetteer';
import * as coordination from './migrations/007_coordination';
import * as notifications from './migrations/008_notifications';
import * as updates from './migrations/009_updates';
import * as borders from './migrations/010_borders';
import * as signIn from './migrations/011_sign_in';
import * as bans from './migrations/012_bans';
import * as search from './migrations/013_search';
import * as relay from './migrations/014_relay';
import * as postStarts from './migrations/015_post_starts';
import * as postPhotos from './migrations/016_post_photos';

const MIGRATIONS = {
  '001_accounts': accounts,
  '002_posts': posts,
  '003_pulse': pulse,
  '004_moderation': moderation,
  '005_follows': follows,
  '006_gazetteer': gazetteer,
  '007_coordination': coordination,
  '008_notifications': notifications,
  '009_updates': updates,
  '010_borders': borders,
  '011_sign_in': signIn,
  '012_bans': bans,
  '013_search': search,
  '014_relay': relay,
  '015_post_starts': postStarts,
  '016_post_photos': postPhotos,
};

export function createMigrator(database: Database): Migrator {
  return new Migrator({
    db: database,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
}

async function enablePostgis(
  database: Database,
  databaseUrl: string
): Promise<void> {
  try {
    await sql`create extension if not exists postgis`.execute(database);
  } catch (cause) {
    throw new StartupError(
      `PostGIS is not enabled at ${formatDatabaseAddress(databaseUrl)}: install it and run "CREATE EXTENSION postgis" there as a superuser.`,
      { cause }
    );
  }
}

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withDatabase(databaseUrl, async database => {
    await enablePostgis(database, databaseUrl);
    await runMigrations({
      connectionString: databaseUrl,
      logger: new Logger(() => () => undefined),
    });
    const { error } = await createMigrator(database).migrateToLatest();
    if (error) throw new Error('A migration failed', { cause: error });
  });
}

export async function assertDatabaseMigrated(
  databaseUrl: string
): Promise<void> {
  const migrations = await withDatabase(databaseUrl, database =>
    createMigrator(database).getMigrations()
  );
  if (migrations.some(migration => !migration.executedAt)) {
    throw new StartupError(
      `The database at ${formatDatabaseAddress(databaseUrl)} has pending migrations: run "npm run migrate".`
    );
  }
}
