// Tests access to photos through public URLs and signed URLs.

import { rm } from 'node:fs/promises';
import { MINUTE_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhoto,
  createPost,
  createUser,
  fetchPost,
  moderateContent,
  sendAccountDeletion,
  sendPostDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  requestAs,
} from '../../__tests__/support/testServer';

let author;
let upload;

beforeEach(async () => {
  author = await createUser();
  upload = await createPhoto(author);
});

async function fetchStatus(url) {
  return (await requestAs().get(url)).status;
}

describe('an unattached photo', () => {
  it.each([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 404],
  ])(
    'responds to its signed URL after %i ms with %i',
    async (ageMs, status) => {
      advanceClock(ageMs);

      expect(await fetchStatus(upload.url)).toBe(status);
    }
  );

  it('has a new signed URL in the response to a repeated upload', async () => {
    advanceClock(15 * MINUTE_MS);

    const { url } = await createPhoto(author, { id: upload.id });

    expect(await fetchStatus(url)).toBe(200);
  });

  it.each([
    ['no signature', /\?.*/, ''],
    ['a truncated signature', /.$/, ''],
    ['a non-ASCII signature', /.$/, '%C3%A9'],
    ['an extended expiry', 'expires=1', 'expires=2'],
  ])('does not load with %s', async (_, pattern, replacement) => {
    expect(await fetchStatus(upload.url.replace(pattern, replacement))).toBe(
      404
    );
  });

  it('does not load with the signature of another photo', async () => {
    const other = await createPhoto(await createUser());

    expect(await fetchStatus(other.url.replace(other.id, upload.id))).toBe(404);
  });

  it('is not found when its file is missing', async () => {
    await rm(dependencies.photoStorage.directory, { recursive: true });

    expect(await fetchStatus(upload.url)).toBe(404);
  });
});

describe("a post's photo", () => {
  let post;

  beforeEach(async () => {
    post = await createPost({ author, photo_ids: [upload.id] });
  });

  function fetchStatuses({ photos: [photo] }) {
    return Promise.all([photo.url, photo.thumbnail_url].map(fetchStatus));
  }

  it('is served signed out as image/jpeg with Cache-Control: private', async () => {
    const response = await requestAs().get(post.photos[0].url).expect(200);

    expect(response.headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, max-age=3600',
    });
  });

  it('responds with 404 while the post is hidden', async () => {
    await moderateContent('hide', 'post', post);

    expect(await fetchStatuses(post)).toEqual([404, 404]);
  });

  it('responds with 200 after a hidden post is restored', async () => {
    await moderateContent('hide', 'post', post);

    await moderateContent('restore', 'post', post);

    expect(await fetchStatuses(post)).toEqual([200, 200]);
  });

  it('loads for the author of a hidden post', async () => {
    await moderateContent('hide', 'post', post);

    const response = await fetchPost(author, post);

    expect(await fetchStatuses(response.body)).toEqual([200, 200]);
  });

  it('loads from the moderation queue while the post is hidden', async () => {
    await moderateContent('hide', 'post', post);
    const moderator = await createUser({ role: 'moderator' });

    const response = await requestAs(moderator).get(
      '/moderation/queue?status=hidden'
    );

    expect(await fetchStatuses(response.body.items[0])).toEqual([200, 200]);
  });

  it('responds with 404, also to a signed URL, when the post is deleted', async () => {
    await sendPostDeletion(author, post).expect(204);

    expect(await fetchStatuses(post)).toEqual([404, 404]);
    expect(await fetchStatus(upload.url)).toBe(404);
  });

  it('responds with 404, also to a signed URL, when the author requests deletion', async () => {
    await sendAccountDeletion(author).expect(202);

    expect(await fetchStatuses(post)).toEqual([404, 404]);
    expect(await fetchStatus(upload.url)).toBe(404);
  });
});
