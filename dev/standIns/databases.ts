// The default database URL, and functions that create and drop databases on its
// server.

import { randomBytes } from 'node:crypto';
import { withDatabase } from '@hereabouts/server/db/database';
import { sql } from 'kysely';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/hereabouts_dev';

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
  templateUrl?: string
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';

  await withDatabase(
    replaceDatabaseName(databaseUrl, 'postgres'),
    async database => {
      const { rows } =
        await sql`select 1 from pg_database where datname = ${name}`.execute(
          database
        );
      if (rows.length > 0) return;
      await sql`create database ${sql.id(name)} template ${sql.id(template)} encoding 'UTF8'`.execute(
        database
      );
    }
  );
}

/** Resolves with the URL of the new database. */
export async function createThrowawayDatabase(
  templateUrl?: string
): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `hereabouts_test_${randomBytes(6).toString('hex')}`
  );
  await createDatabaseIfMissing(databaseUrl, templateUrl);
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await withDatabase(replaceDatabaseName(databaseUrl, 'postgres'), database =>
    sql`drop database if exists ${sql.id(getDatabaseName(databaseUrl))} with (force)`.execute(
      database
    )
  );
}
