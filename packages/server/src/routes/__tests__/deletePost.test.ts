import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createPhoto,
  createPost,
  createReports,
  createUser,
  createVotes,
  sendPostDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  selectRows,
} from '../../__tests__/support/testServer';

describe('deleting a post', () => {
  let author;
  let post;

  beforeEach(async () => {
    author = await createUser();
    const photo = await createPhoto(author);
    post = await createPost({ author, photo_ids: [photo.id] });
  });

  it('deletes its votes', async () => {
    await createVotes(post, 'confirm', 1);

    await sendPostDeletion(author, post);

    expect(await selectRows('votes')).toEqual([]);
  });

  it('keeps its reports with author_id and without target_id', async () => {
    await createReports('post', post, 1);

    await sendPostDeletion(author, post);

    expect(await selectRows('reports')).toMatchObject([
      { author_id: author.id, target_id: null },
    ]);
  });

  it('deletes its photo files', async () => {
    await sendPostDeletion(author, post);

    expect(await readdir(dependencies.photoStorage.directory)).toEqual([]);
  });

  it('succeeds when the photo files cannot be deleted', async () => {
    vi.spyOn(dependencies.photoStorage, 'deletePhoto').mockRejectedValue(
      new Error('EACCES')
    );

    expect((await sendPostDeletion(author, post)).status).toBe(204);
  });

  it('succeeds after the post has expired', async () => {
    advanceClock(DAY_MS);

    await sendPostDeletion(author, post);

    expect(await selectRows('posts')).toEqual([]);
  });

  it('rejects another user, even a moderator', async () => {
    const response = await sendPostDeletion(
      await createUser({ role: 'moderator' }),
      post
    );

    expect(response.body.error.code).toBe('forbidden');
  });
});
