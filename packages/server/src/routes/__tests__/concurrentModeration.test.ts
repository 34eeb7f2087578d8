import { describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  fetchPost,
  listQueueItems,
  moderateContent,
  sendPostEdit,
} from '../../__tests__/support/factories';
import { dependencies } from '../../__tests__/support/testServer';

async function countLockWaits() {
  const result = await dependencies.pool.query(`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'
      and query not like '%graphile_worker%'
  `);
  return result.rowCount;
}

/**
 * Starts `requests` while writes to `posts` are blocked, and calls `read` once
 * all of them wait for a lock. Resolves with its result after they complete.
 */
async function runBlockedRequests(requests, read = () => null) {
  const client = await dependencies.pool.connect();
  await client.query('begin; lock table posts in share mode');
  const responses = Promise.all(requests.map(sendRequest => sendRequest()));
  try {
    await expect.poll(countLockWaits).toBe(requests.length);
    return await read();
  } finally {
    client.release(true);
    await responses;
  }
}

describe('the duplicate_posts flag', () => {
  it('queues 3 identical posts that are published concurrently', async () => {
    const author = await createUser();

    await runBlockedRequests(Array(3).fill(() => createPost({ author })));

    expect(await listQueueItems()).toHaveLength(3);
  });

  it('queues 3 posts that are concurrently edited to one title', async () => {
    const author = await createUser();
    const posts = await Promise.all(
      ['One', 'Two', 'Three'].map(title => createPost({ author, title }))
    );

    await runBlockedRequests(
      posts.map(post => () => sendPostEdit(author, post, { title: 'Spam' }))
    );

    expect(await listQueueItems()).toHaveLength(3);
  });
});

describe('reinstate', () => {
  it('does not return a post before its revision is incremented', async () => {
    const author = await createUser();
    const post = await createPost({ author });
    await moderateContent('ban', 'account', author);

    const response = await runBlockedRequests(
      [() => moderateContent('reinstate', 'account', author)],
      () => fetchPost(null, post)
    );

    expect(response.status).toBe(404);
  });
});
