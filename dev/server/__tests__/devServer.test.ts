import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createLogger } from '@hereabouts/server/config/logger';
import { createDatabaseDependencies } from '@hereabouts/server/createDependencies';
import { migrateDatabase } from '@hereabouts/server/db/migrate';
import { createPost } from '@hereabouts/server/services/posts/createPost';
import { castVote } from '@hereabouts/server/services/votes/castVote';
import { createPostRequestSchema } from '@hereabouts/shared';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { DEMO_CENTER } from '../../previewContract';
import {
  createThrowawayDatabase,
  dropDatabase,
} from '../../standIns/databases';
import { createTemporaryPhotoStorage } from '../../standIns/temporaryPhotoStorage';
import { createDemoId } from '../demo/demoIds';
import { refreshDemoData } from '../demo/refreshDemoData';
import { NEIGHBOR_ACTION_HANDLERS } from '../neighborActions';

vi.setConfig({ testTimeout: 120_000, hookTimeout: 120_000 });

const DEVELOPER = {
  id: createDemoId('just_moved_in'),
  handle: 'just_moved_in',
};

let dependencies;

beforeAll(async () => {
  const databaseUrl = await createThrowawayDatabase();
  await migrateDatabase(databaseUrl);
  dependencies = {
    ...createDatabaseDependencies(
      { databaseUrl, databaseTimeoutMs: 60_000, readLimitPerMinute: 100 },
      createLogger('silent'),
      { getNow: () => new Date() }
    ),
    photoStorage: await createTemporaryPhotoStorage(),
  };
  await refreshDemoData(dependencies);
});

afterAll(async () => {
  await dependencies.socketServer.of('/').adapter.close();
  await dependencies.pool.end();
  await dropDatabase(dependencies.config.databaseUrl);
  await rm(dependencies.photoStorage.directory, { recursive: true });
});

function findPost(title) {
  return dependencies.database
    .selectFrom('posts')
    .selectAll()
    .where('title', '=', title)
    .executeTakeFirst();
}

function createDeveloperPost(title) {
  const request = {
    id: randomUUID(),
    category: 'other',
    title,
    ...DEMO_CENTER,
  };
  return createPost(
    dependencies,
    DEVELOPER,
    createPostRequestSchema.parse(request)
  );
}

it("keeps a test login's post through a refresh", async () => {
  const post = await createDeveloperPost('Free sofa');

  await refreshDemoData(dependencies);

  expect(await findPost('Free sofa')).toMatchObject({ id: post.id });
});

it("counts a test login's vote on a demo post after a refresh", async () => {
  const post = await findPost('Right lane closed on Damen');
  await castVote(dependencies, DEVELOPER, post.id, {
    kind: 'confirm',
    ...DEMO_CENTER,
  });

  await refreshDemoData(dependencies);

  expect(await findPost(post.title)).toMatchObject({
    confirm_count: 3,
    state: 'verified',
  });
});

it('verifies the newest post with three neighbor confirmations', async () => {
  await createDeveloperPost('Free lamp');

  for (let count = 0; count < 3; count++) {
    await NEIGHBOR_ACTION_HANDLERS.confirmation(dependencies, DEMO_CENTER);
  }

  expect(await findPost('Free lamp')).toMatchObject({ state: 'verified' });
});
