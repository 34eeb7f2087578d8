import { readdir } from 'node:fs/promises';
import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhoto,
  createUser,
  createUsers,
  fetchPost,
  listNotifications,
  sendPostClose,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  requestAs,
  selectRows,
} from '../../__tests__/support/testServer';
import {
  createPetPost,
  createSightingFields,
  createUpdate,
  fetchUpdates,
  listUpdates,
} from '../../__tests__/support/updateFactories';
import { erasePrivateUpdates } from '../../services/updates/updateChanges';

let author;
let reader;
let post;

beforeEach(async () => {
  [author, reader] = await createUsers(2);
  const photo = await createPhoto(author, { category: 'lost_pet' });
  post = await createPetPost('lost', {
    author,
    details: { pet_name: 'Rex', contact_text: '312-555-0100' },
    photo_ids: [photo.id],
  });
});

const closePost = () => sendPostClose(author, post, 'reunited').expect(200);

it('returns the contact_text of a live post to a signed-out viewer', async () => {
  expect((await fetchPost(null, post)).body.details.contact_text).toBe(
    '312-555-0100'
  );
});

describe.each([
  ['an expired', () => advanceClock(3 * HOUR_MS)],
  ['a closed', closePost],
])('%s post', (_description, endPost) => {
  beforeEach(async () => {
    await endPost();
  });

  it('omits contact_text for another user', async () => {
    expect((await fetchPost(reader, post)).body.details).toEqual({
      pet_name: 'Rex',
    });
  });

  it('returns contact_text to its author', async () => {
    expect((await fetchPost(author, post)).body.details.contact_text).toBe(
      '312-555-0100'
    );
  });

  it.each([
    ['1 ms before 30 days', 200, 30 * DAY_MS - 1],
    ['after 30 days', 404, 30 * DAY_MS],
  ])(
    '%s, returns %i for the post, its updates and its photo',
    async (_time, status, elapsedMs) => {
      advanceClock(elapsedMs);

      expect((await fetchPost(null, post)).status).toBe(status);
      expect((await fetchUpdates(null, post)).status).toBe(status);
      expect((await requestAs().get(post.photos[0].url)).status).toBe(status);
    }
  );

  it.each([
    ['its author', () => author],
    ['a moderator', () => createUser({ role: 'moderator' })],
  ])(
    'after 30 days, has a photo URL that loads for %s',
    async (_viewer, getViewer) => {
      advanceClock(30 * DAY_MS);

      const { photos } = (await fetchPost(await getViewer(), post)).body;

      expect((await requestAs().get(photos[0].url)).status).toBe(200);
    }
  );
});

it('omits the notifications of other users 30 days after a post ends', async () => {
  await createUpdate(post, { writer: reader });
  await closePost();
  expect(await listNotifications(reader)).toHaveLength(1);

  advanceClock(30 * DAY_MS);

  expect(await listNotifications(reader)).toEqual([]);
});

describe('erasePrivateUpdates', () => {
  beforeEach(async () => {
    const photo = await createPhoto(reader, { category: 'lost_pet' });
    await createUpdate(post, {
      writer: reader,
      ...createSightingFields({ photo_id: photo.id }),
    });
  });

  async function closeAndErase(elapsedMs) {
    await closePost();
    advanceClock(elapsedMs);
    await erasePrivateUpdates(dependencies);
  }

  it('erases the fields and photo of a sighting 30 days after the post ends', async () => {
    await closeAndErase(30 * DAY_MS);

    expect(await selectRows('updates')).toMatchObject([
      {
        text: null,
        contact_text: null,
        seen_lat: null,
        seen_lng: null,
        seen_at: null,
      },
    ]);
    expect(await selectRows('photos')).toMatchObject([{ post_id: post.id }]);
    // The image and the thumbnail of the post's own photo.
    expect(await readdir(dependencies.photoStorage.directory)).toHaveLength(2);
  });

  it('keeps a sighting 1 ms before 30 days', async () => {
    await closeAndErase(30 * DAY_MS - 1);

    expect(await listUpdates(author, post)).toMatchObject([
      { text: 'Under the porch' },
    ]);
  });

  it('keeps a text update, and lists the erased sighting as redacted', async () => {
    advanceClock(1);
    await createUpdate(post, { text: 'Posters are up' });

    await closeAndErase(30 * DAY_MS);

    expect(await listUpdates(author, post)).toMatchObject([
      { text: 'Posters are up' },
      { text: 'Sighting reported', author: null },
    ]);
  });
});
