import { MINUTE_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createAnswer,
  createPhoto,
  createPost,
  createQuestion,
  createReports,
  createUser,
  createVotes,
  fetchPost,
  listNotifications,
  listQueueItems,
  moderateContent,
  sendAccountDeletion,
  sendReport,
} from '../../__tests__/support/factories';
import { advanceClock, requestAs } from '../../__tests__/support/testServer';
import { insertPosts } from '../../__tests__/support/insertPosts';

describe('a queue item', () => {
  it('contains the details and reasons of a post, most frequent reason first', async () => {
    const post = await createPost({
      body: 'By the park',
      details: { cuisine: 'Tacos' },
    });
    await sendReport(await createUser(), 'post', post, 'false');
    await createReports('post', post, 2);

    expect(await listQueueItems()).toEqual([
      {
        target_type: 'post',
        target_id: post.id,
        author: post.author,
        is_author_suspended: false,
        kind: { category: 'food_truck', details: { cuisine: 'Tacos' } },
        title: 'Tacos on Damen',
        text: 'By the park',
        photos: [],
        reasons: [
          { reason: 'spam', report_count: 2 },
          { reason: 'false', report_count: 1 },
        ],
        reporters: Array(3).fill({
          id: expect.any(String),
          handle: expect.any(String),
          is_banned: false,
          created_at: '2026-06-15T17:00:00.000Z',
        }),
        hidden_by: 'reports',
        post_id: post.id,
        trust: { state: 'unverified', confirm_count: 0, dispute_count: 0 },
        version: expect.any(Number),
        created_at: '2026-06-15T17:00:00.000Z',
      },
    ]);
  });

  it('of an answer has the question text as its title', async () => {
    await createReports(
      'answer',
      await createAnswer(await createQuestion()),
      1
    );

    expect(await listQueueItems()).toMatchObject([
      { kind: null, title: 'Is the market open?', text: 'Yes, until two.' },
    ]);
  });

  it('has photo URLs that load although the post is hidden', async () => {
    const author = await createUser();
    const photo = await createPhoto(author);
    await createReports(
      'post',
      await createPost({ author, photo_ids: [photo.id] }),
      3
    );

    const [item] = await listQueueItems();

    expect((await requestAs().get(item.photos[0].url)).status).toBe(200);
  });
});

describe('the queue', () => {
  it('moves an item from open to hidden when a moderator hides it', async () => {
    const post = await createPost();
    await createReports('post', post, 1);

    await moderateContent('hide', 'post', post);

    expect(await listQueueItems('open')).toEqual([]);
    expect(await listQueueItems('hidden')).toMatchObject([
      { target_id: post.id },
    ]);
  });

  it('omits content whose author has requested deletion', async () => {
    const author = await createUser();
    await createReports('post', await createPost({ author }), 1);

    await sendAccountDeletion(author);

    expect(await listQueueItems()).toEqual([]);
  });

  it('omits a post, which is visible again, once its reporters are frozen', async () => {
    const post = await createPost();

    for (const reporter of await createReports('post', post, 3))
      await sendAccountDeletion(reporter);

    expect(await listQueueItems()).toEqual([]);
    expect((await fetchPost(null, post)).status).toBe(200);
  });

  it("omits the moderator's own content", async () => {
    const moderator = await createUser({ role: 'moderator' });
    await createReports('post', await createPost({ author: moderator }), 1);

    expect(
      (await requestAs(moderator).get('/moderation/queue')).body.items
    ).toEqual([]);
  });

  it('lists a hidden verified safety alert before newer items', async () => {
    for (const [title, category, confirmCount, reportCount] of [
      ['Hidden verified alert', 'safety', 3, 3],
      ['Visible verified alert', 'safety', 3, 1],
      ['Hidden unverified alert', 'safety', 0, 3],
      ['Hidden verified deal', 'deal', 3, 3],
    ]) {
      const post = await createPost({ title, category });
      await createVotes(post, 'confirm', confirmCount);
      await createReports('post', post, reportCount);
      advanceClock(MINUTE_MS);
    }

    expect((await listQueueItems()).map(item => item.title)).toEqual([
      'Hidden verified alert',
      'Hidden verified deal',
      'Hidden unverified alert',
      'Visible verified alert',
    ]);
  });

  it('pages through items with equal created_at, each once', async () => {
    await insertPosts(
      Array(31).fill({ state: 'hidden', hidden_by: 'moderator' })
    );
    const moderator = await createUser({ role: 'moderator' });
    const fetchPage = cursor =>
      requestAs(moderator)
        .get('/moderation/queue')
        .query({ status: 'hidden', cursor });

    const { body: firstPage } = await fetchPage();
    const { body: secondPage } = await fetchPage(firstPage.next_cursor);

    expect(firstPage.items).toHaveLength(30);
    expect(secondPage).toEqual({
      items: [expect.anything()],
      next_cursor: null,
    });
    expect(firstPage.items).not.toContainEqual(secondPage.items[0]);
  });
});

describe('the content_hidden notification', () => {
  it('is sent to a moderator once when reports hide a post', async () => {
    const moderator = await createUser({ role: 'moderator' });

    await createReports('post', await createPost(), 4);

    expect(await listNotifications(moderator)).toMatchObject([
      {
        kind: 'content_hidden',
        target_type: 'moderation_queue',
        body: 'Tacos on Damen',
      },
    ]);
  });

  it('is not sent for 2 reports', async () => {
    const moderator = await createUser({ role: 'moderator' });

    await createReports('post', await createPost(), 2);

    expect(await listNotifications(moderator)).toEqual([]);
  });

  it('is not sent to a moderator who is the author', async () => {
    const moderator = await createUser({ role: 'moderator' });

    await createReports(
      'question',
      await createQuestion({ author: moderator }),
      3
    );

    expect(await listNotifications(moderator)).toEqual([]);
  });
});
