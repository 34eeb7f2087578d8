// Migrates one template database, which every test file copies.

import {
  createThrowawayDatabase,
  dropDatabase,
} from '@hereabouts/dev/standIns/databases';
import { migrateDatabase } from '../../db/migrate';

export async function setup(project) {
  const templateUrl = await createThrowawayDatabase();
  await migrateDatabase(templateUrl);
  project.provide('templateUrl', templateUrl);

  return () => dropDatabase(templateUrl);
}
