import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { HOUR_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createAnswer,
  createPhoto,
  createPost,
  createQuestion,
  createUser,
  fetchFeed,
  sendAccountDeletion,
  sendBlock,
  sendModerationAction,
  sendPersonFollow,
  sendReport,
  sendVote,
} from '../../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  requestAs,
  selectRows,
  waitForJobs,
} from '../../../__tests__/support/testServer';
import { createUpdate } from '../../../__tests__/support/updateFactories';
import { calculateEmailHmac } from '../../auth/emailAddresses';
import { purgeFrozenAccounts } from '../deletion';

// createUserWithData must insert a row into every other table.
const TABLES_WITHOUT_USER_DATA = [
  'kysely_migration',
  'kysely_migration_lock',
  'borders',
  'place_names',
  'places',
  // Filled by the purge itself; see retainedSuspensions.test.ts.
  'retained_suspensions',
  'spatial_ref_sys',
];

async function listUserDataTables() {
  const { rows } = await dependencies.pool.query(
    "select tablename from pg_tables where schemaname = 'public' order by tablename"
  );
  return rows
    .map(row => row.tablename)
    .filter(table => !TABLES_WITHOUT_USER_DATA.includes(table));
}

/** The tables in which any column of any row identifies `user`. */
async function listTablesMentioning(user) {
  const identifiers = [
    user.id,
    user.email,
    user.handle,
    calculateEmailHmac(dependencies.config.authSecret, user.email),
  ];
  const tables = [];
  for (const table of await listUserDataTables()) {
    const content = JSON.stringify(await selectRows(table));
    if (identifiers.some(identifier => content.includes(identifier)))
      tables.push(table);
  }
  return tables;
}

/** Creates a user who is on both sides of every relation to another user. */
async function createUserWithData() {
  const user = await createUser({ handle: 'purged_user', role: 'moderator' });
  const otherUser = await createUser({ role: 'moderator' });
  const pairs = [
    [user, otherUser],
    [otherUser, user],
  ];

  for (const [author, reader] of pairs) {
    await requestAs()
      .post('/auth/codes')
      .send({ email: author.email })
      .expect(204);
    await requestAs(author)
      .put('/me/device-token')
      .send({ token: randomUUID(), platform: 'ios' })
      .expect(204);
    await sendPersonFollow(reader, author).expect(201);
    await createPhoto(author);
    const photo = await createPhoto(author);
    const post = await createPost({ author, photo_ids: [photo.id] });
    await createAnswer(await createQuestion({ author }), { author: reader });
    await createUpdate(post, { writer: reader });
    await sendVote(reader, post).expect(200);
    await sendReport(reader, 'post', post).expect(204);
    await sendModerationAction(reader, 'dismiss', 'post', post).expect(204);
  }
  await waitForJobs();

  // A block between the pair would delete their follows.
  const thirdUser = await createUser();
  await sendBlock(user, thirdUser).expect(204);
  await sendBlock(thirdUser, user).expect(204);
  return { user, otherUser };
}

async function deleteAndPurge(...users) {
  for (const user of users) await sendAccountDeletion(user).expect(202);
  advanceClock(HOUR_MS);
  await purgeFrozenAccounts(dependencies);
}

describe('purgeFrozenAccounts', () => {
  it('deletes every identifier of the user from all tables', async () => {
    const { user } = await createUserWithData();
    expect(await listTablesMentioning(user)).toEqual(
      await listUserDataTables()
    );

    await deleteAndPurge(user);

    expect(await listTablesMentioning(user)).toEqual([]);
  });

  it('deletes the files of attached and unattached photos', async () => {
    const author = await createUser();
    await createPhoto(author);
    await createPost({ author, photo_ids: [(await createPhoto(author)).id] });

    await deleteAndPurge(author);

    expect(await readdir(dependencies.photoStorage.directory)).toEqual([]);
  });

  it('keeps the posts and photos of other users', async () => {
    const { user, otherUser } = await createUserWithData();

    await deleteAndPurge(user);

    const { posts } = (await fetchFeed()).body;
    expect(posts).toMatchObject([{ author: { id: otherUser.id } }]);
    expect((await requestAs().get(posts[0].photos[0].url)).status).toBe(200);
  });

  it('keeps the actions of a purged moderator, without moderator_id', async () => {
    const { user, otherUser } = await createUserWithData();

    await deleteAndPurge(user);

    expect(await selectRows('moderation_actions')).toMatchObject([
      { author_id: otherUser.id, moderator_id: null },
    ]);
  });

  it('does not purge an account 1 ms before one hour', async () => {
    await sendAccountDeletion(await createUser()).expect(202);
    advanceClock(HOUR_MS - 1);

    await purgeFrozenAccounts(dependencies);

    expect(await selectRows('users')).toHaveLength(1);
  });

  describe('when a photo file cannot be deleted', () => {
    let photoOwner;
    let deletePhoto;

    beforeEach(async () => {
      photoOwner = await createUser();
      await createPhoto(photoOwner);
      deletePhoto = vi
        .spyOn(dependencies.photoStorage, 'deletePhoto')
        .mockRejectedValue(new Error('EACCES'));
    });

    it('still purges the other accounts', async () => {
      await expect(
        deleteAndPurge(photoOwner, await createUser())
      ).rejects.toThrow('EACCES');

      expect(await selectRows('users')).toMatchObject([{ id: photoOwner.id }]);
    });

    it('completes the purge on the next run', async () => {
      await expect(deleteAndPurge(photoOwner)).rejects.toThrow('EACCES');
      deletePhoto.mockRestore();

      await purgeFrozenAccounts(dependencies);

      expect(await selectRows('users')).toEqual([]);
      expect(await readdir(dependencies.photoStorage.directory)).toEqual([]);
    });
  });
});
