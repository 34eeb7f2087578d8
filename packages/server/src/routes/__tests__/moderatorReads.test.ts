import { DAY_MS } from '@hereabouts/shared';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  createPhoto,
  createPost,
  createUser,
  fetchPost,
  listNotifications,
  moderateContent,
  sendBlock,
  sendPersonFollow,
  sendPostClose,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  requestAs,
  waitForJobs,
} from '../../__tests__/support/testServer';
import { createPetPost } from '../../__tests__/support/updateFactories';

let author;
let moderator;

beforeEach(async () => {
  author = await createUser();
  moderator = await createUser({ role: 'moderator' });
});

describe('GET /posts/:postId for a moderator', () => {
  it.each([
    ['banned', () => moderateContent('ban', 'account', author)],
    ['blocked', () => sendBlock(moderator, author)],
  ])('returns the state hidden for a %s author', async (_name, hideAuthor) => {
    const post = await createPost({ author });
    await hideAuthor();

    const response = await fetchPost(moderator, post);

    expect(response.body.state).toBe('hidden');
  });
});

describe('the photo of a banned author’s post', () => {
  it.each([
    ['a moderator', () => moderator],
    ['the author', () => author],
  ])('loads from the URL that %s receives', async (_name, getViewer) => {
    const photo = await createPhoto(author);
    const post = await createPost({ author, photo_ids: [photo.id] });
    await moderateContent('ban', 'account', author);
    const { body } = await fetchPost(getViewer(), post).expect(200);

    const response = await requestAs().get(body.photos[0].url);

    expect(response.status).toBe(200);
  });
});

describe('contact_text for a moderator', () => {
  let post;

  beforeEach(async () => {
    post = await createPetPost('lost', {
      author,
      details: { pet_name: 'Rex', contact_text: '312-555-0142' },
    });
  });

  async function getAccountContentDetails() {
    const response = await requestAs(moderator)
      .get(`/moderation/accounts/${author.id}/content`)
      .expect(200);
    return response.body.items[0].kind.details;
  }

  it('is in the moderation item of a running post', async () => {
    expect(await getAccountContentDetails()).toEqual({
      pet_name: 'Rex',
      contact_text: '312-555-0142',
    });
  });

  describe.each([
    ['is past ends_at', () => advanceClock(DAY_MS)],
    ['is closed', () => sendPostClose(author, post, 'reunited').expect(200)],
  ])('when the post %s', (_name, endPost) => {
    it('is omitted from the moderation item', async () => {
      await endPost();

      expect(await getAccountContentDetails()).toEqual({ pet_name: 'Rex' });
    });

    it('is omitted from the hidden post', async () => {
      await moderateContent('hide', 'post', post);

      await endPost();

      const response = await fetchPost(moderator, post);
      expect(response.body.details).toEqual({ pet_name: 'Rex' });
    });
  });
});

describe('a moderator’s follow notification', () => {
  it.each([
    ['the post is hidden', post => moderateContent('hide', 'post', post)],
    ['the author is banned', () => moderateContent('ban', 'account', author)],
    ['they block the author', () => sendBlock(moderator, author).expect(204)],
  ])('is not listed after %s', async (_name, removePost) => {
    await sendPersonFollow(moderator, author).expect(201);
    const post = await createPost({ author });
    await waitForJobs();

    await removePost(post);

    expect(await listNotifications(moderator)).toEqual([]);
  });
});
