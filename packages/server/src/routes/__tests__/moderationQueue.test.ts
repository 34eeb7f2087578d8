import { HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createAnswer,
  createPhoto,
  createPost,
  createQuestion,
  createReports,
  createUser,
  listQueueItems,
  moderateContent,
  sendAccountDeletion,
  sendReport,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  dependencies,
  requestAs,
} from '../../__tests__/support/testServer';
import { insertPosts } from '../../__tests__/support/insertPosts';
import { purgeFrozenAccounts } from '../../services/accounts/deletion';

describe('a queue item', () => {
  it('shows a post with its details and its reasons, most frequent first', async () => {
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
        hidden_by: 'reports',
        created_at: '2026-06-15T17:00:00.000Z',
      },
    ]);
  });

  it('shows an answer with its question', async () => {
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

  it('keeps a post hidden by reports after its reporters are purged', async () => {
    const post = await createPost();
    for (const reporter of await createReports('post', post, 3))
      await sendAccountDeletion(reporter);
    advanceClock(HOUR_MS);

    await purgeFrozenAccounts(dependencies);

    expect(await listQueueItems()).toMatchObject([
      { target_id: post.id, reasons: [] },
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
