import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  createUsers,
  listQueueItems,
  moderateContent,
  sendVote,
} from '../../__tests__/support/factories';
import { advanceClock, getTimestamp } from '../../__tests__/support/testServer';

async function createPosts(author, titles) {
  const posts = [];
  for (const title of titles) posts.push(await createPost({ author, title }));
  return posts;
}

async function confirmPosts(voters, posts) {
  for (const post of posts)
    for (const voter of voters) await sendVote(voter, post).expect(200);
}

function createFlaggedItems(reason) {
  return Array(3).fill({ hidden_by: null, reasons: [{ reason }] });
}

describe('duplicate_posts', () => {
  it('queues 3 live posts of one author that differ only in case and punctuation', async () => {
    await createPosts(await createUser(), [
      'Easy cash',
      'EASY  cash',
      'Easy cash!',
    ]);

    expect(await listQueueItems()).toMatchObject(
      createFlaggedItems('duplicate_posts')
    );
  });

  it('ignores 2 equal posts', async () => {
    await createPosts(await createUser(), ['Easy cash', 'Easy cash', 'Tacos']);

    expect(await listQueueItems()).toEqual([]);
  });

  it('ignores equal posts of different authors', async () => {
    await createPosts(null, ['Tacos', 'Tacos', 'Tacos']);

    expect(await listQueueItems()).toEqual([]);
  });

  it('ignores an equal post that has ended', async () => {
    const author = await createUser();
    await createPosts(author, ['Tacos']);
    advanceClock(3 * HOUR_MS);

    await createPosts(author, ['Tacos', 'Tacos']);

    expect(await listQueueItems()).toEqual([]);
  });

  it('does not queue a dismissed post again', async () => {
    const author = await createUser();
    for (const post of await createPosts(author, ['Tacos', 'Tacos', 'Tacos']))
      await moderateContent('dismiss', 'post', post);

    const [fourthPost] = await createPosts(author, ['Tacos']);

    expect(await listQueueItems()).toMatchObject([
      { target_id: fourthPost.id },
    ]);
  });
});

describe('coordinated_votes', () => {
  const TITLES = ['Tacos', 'Tamales', 'Tortas'];

  it('queues 3 posts of one author that the same 3 new accounts confirmed', async () => {
    await confirmPosts(
      await createUsers(3),
      await createPosts(await createUser(), TITLES)
    );

    expect(await listQueueItems()).toMatchObject(
      createFlaggedItems('coordinated_votes')
    );
  });

  it('ignores 3 accounts of which one is a week old', async () => {
    const voters = [
      await createUser({ created_at: getTimestamp(-7 * DAY_MS) }),
      ...(await createUsers(2)),
    ];

    await confirmPosts(voters, await createPosts(await createUser(), TITLES));

    expect(await listQueueItems()).toEqual([]);
  });

  it('ignores posts of different authors', async () => {
    await confirmPosts(await createUsers(3), await createPosts(null, TITLES));

    expect(await listQueueItems()).toEqual([]);
  });

  it('ignores 3 accounts that share only 2 of their confirmed posts', async () => {
    const posts = await createPosts(await createUser(), [...TITLES, 'Elotes']);

    await confirmPosts([await createUser()], posts.slice(0, 3));
    await confirmPosts([await createUser()], posts.slice(1));
    await confirmPosts(
      [await createUser()],
      [posts[0], posts[3], posts[1], posts[2]]
    );

    expect(await listQueueItems()).toEqual([]);
  });
});
