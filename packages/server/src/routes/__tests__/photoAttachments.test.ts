// Tests attaching photos to posts, and deleting photos.

import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createPhoto,
  createPost,
  createUser,
  sendPost,
  sendPostDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  requestAs,
  selectRows,
} from '../../__tests__/support/testServer';
import { deleteUnattachedPhotos } from '../../services/photos/deletePhotos';

let author;
let photo;

beforeEach(async () => {
  author = await createUser();
  photo = await createPhoto(author);
});

async function countStoredData() {
  return {
    rowCount: (await selectRows('photos')).length,
    fileCount: (await readdir(dependencies.photoStorage.directory)).length,
  };
}

describe('attaching', () => {
  it('keeps the order of photo_ids', async () => {
    const photoIds = [(await createPhoto(author)).id, photo.id];

    const post = await createPost({ author, photo_ids: photoIds });

    expect(post.photos.map(({ id }) => id)).toEqual(photoIds);
  });

  it.each([
    ['an unknown photo', () => ({ id: randomUUID() })],
    ['a rejected photo', () => createPhoto(author, { fileName: 'reject.jpg' })],
    ["another user's photo", async () => createPhoto(await createUser())],
  ])(
    'rejects a post with %s and stores no row',
    async (_, createInvalidPhoto) => {
      const { id } = await createInvalidPhoto();

      const response = await sendPost(author, {
        photo_ids: [photo.id, id],
      }).expect(422);

      expect(response.body.error.code).toBe('photo_not_passed');
      expect(await selectRows('posts')).toEqual([]);
    }
  );

  it('accepts a passed photo that a rejected request also listed', async () => {
    await sendPost(author, { photo_ids: [photo.id, randomUUID()] }).expect(422);

    const post = await createPost({ author, photo_ids: [photo.id] });

    expect(post.photos).toHaveLength(1);
  });

  it('rejects a photo that another post has attached', async () => {
    await createPost({ author, photo_ids: [photo.id] });

    const response = await sendPost(author, { photo_ids: [photo.id] });

    expect(response.body.error.code).toBe('photo_not_passed');
  });

  it.each(['safety', 'lost_pet'])(
    'rejects a photo without a face check on a %s post',
    async category => {
      const response = await sendPost(author, {
        category,
        photo_ids: [photo.id],
      }).expect(422);

      expect(response.body.error.code).toBe('photo_requires_face_blur');
    }
  );

  it.each(['safety', 'deal'])(
    'accepts a face-checked photo on a %s post',
    async category => {
      const { id } = await createPhoto(author, { category: 'lost_pet' });

      const post = await createPost({ author, category, photo_ids: [id] });

      expect(post.photos).toHaveLength(1);
    }
  );
});

describe('deleting a post', () => {
  it('deletes its photos and their files', async () => {
    const post = await createPost({ author, photo_ids: [photo.id] });

    await sendPostDeletion(author, post).expect(204);

    expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
  });

  it('defers to deleteUnattachedPhotos if deletePhoto fails', async () => {
    const post = await createPost({ author, photo_ids: [photo.id] });
    vi.spyOn(dependencies.photoStorage, 'deletePhoto').mockRejectedValueOnce(
      new Error('EROFS')
    );
    await sendPostDeletion(author, post).expect(204);
    await requestAs().get(post.photos[0].url).expect(404);
    advanceClock(DAY_MS);

    await deleteUnattachedPhotos(dependencies);

    expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
  });
});

describe('deleteUnattachedPhotos', () => {
  it.each([
    [
      'keeps a photo younger than 24 hours',
      DAY_MS - 1,
      { rowCount: 1, fileCount: 2 },
    ],
    ['deletes a photo after 24 hours', DAY_MS, { rowCount: 0, fileCount: 0 }],
  ])('%s', async (_, ageMs, expected) => {
    advanceClock(ageMs);

    await deleteUnattachedPhotos(dependencies);

    expect(await countStoredData()).toEqual(expected);
  });

  it('keeps the photo of an expired post', async () => {
    await createPost({ author, photo_ids: [photo.id] });
    advanceClock(DAY_MS);

    await deleteUnattachedPhotos(dependencies);

    expect(await countStoredData()).toEqual({ rowCount: 1, fileCount: 2 });
  });

  it('keeps a photo that a post attaches while the job runs', async () => {
    await createPhoto(author);
    const rows = await selectRows('photos');
    advanceClock(DAY_MS);
    let post;
    vi.spyOn(dependencies.photoStorage, 'deletePhoto').mockImplementationOnce(
      async storageKey => {
        const otherPhoto = rows.find(row => row.storage_key !== storageKey);
        post = await createPost({ author, photo_ids: [otherPhoto.id] });
      }
    );

    await deleteUnattachedPhotos(dependencies);

    expect((await requestAs().get(post.photos[0].url)).status).toBe(200);
  });
});
