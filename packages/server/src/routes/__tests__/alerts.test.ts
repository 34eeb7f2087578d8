import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createUser,
  createUsers,
  offsetNorth,
  sendTopicFollow,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  getTimestamp,
  requestAs,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import {
  BLOCK_CASE,
  DELETION_CASE,
  REMOVAL_CASES,
} from '../../__tests__/support/visibilityCases';

function fetchAlerts(viewer = null) {
  return requestAs(viewer)
    .get('/alerts')
    .query({ ...CITY_CENTER, radius_km: 3 })
    .expect(200);
}

async function listTitles(viewer = null) {
  return (await fetchAlerts(viewer)).body.posts.map(post => post.title);
}

async function createDealFollower() {
  const follower = await createUser();
  await sendTopicFollow(follower, 'deal');
  return follower;
}

describe('GET /alerts', () => {
  it('lists only safety posts for a signed-out viewer', async () => {
    await createPost({ category: 'safety', title: 'Wire down' });
    await createPost({ category: 'deal', title: 'Free coffee' });

    expect(await listTitles()).toEqual(['Wire down']);
  });

  it('lists safety posts, then a followed topic nearest first', async () => {
    const follower = await createDealFollower();
    const position = offsetNorth(CITY_CENTER, 2_000);
    await createPost({ category: 'deal', title: 'Far deal', position });
    await createPost({ category: 'deal', title: 'Near deal' });
    await createPost({ category: 'safety', title: 'Wire down', position });

    expect(await listTitles(follower)).toEqual([
      'Wire down',
      'Near deal',
      'Far deal',
    ]);
  });

  it('returns 30 of 31 safety posts, with safety in truncated_categories', async () => {
    for (let count = 0; count < 31; count++)
      await createPost({ category: 'safety' });

    const { body } = await fetchAlerts();

    expect([body.posts.length, body.truncated_categories]).toEqual([
      30,
      ['safety'],
    ]);
  });

  it('lists a post that starts in 5 days', async () => {
    const follower = await createDealFollower();
    const starts_at = getTimestamp(5 * DAY_MS);
    await createPost({ category: 'deal', title: 'Saturday sale', starts_at });

    expect(await listTitles(follower)).toEqual(['Saturday sale']);
  });

  it('omits a followed topic outside the radius', async () => {
    const follower = await createDealFollower();
    await createPost({
      category: 'deal',
      position: offsetNorth(CITY_CENTER, 3_001),
    });

    expect(await listTitles(follower)).toEqual([]);
  });

  it('omits a post that predates the follow of its topic', async () => {
    await createPost({ category: 'deal' });
    advanceClock(1);

    expect(await listTitles(await createDealFollower())).toEqual([]);
  });

  it('omits a post at its ends_at', async () => {
    await createPost({ category: 'safety', ends_at: getTimestamp(HOUR_MS) });
    advanceClock(HOUR_MS);

    expect(await listTitles()).toEqual([]);
  });

  it.each([...REMOVAL_CASES, DELETION_CASE, BLOCK_CASE])(
    'omits a post that is %s',
    async (_name, removeContent) => {
      const [viewer, author] = await createUsers(2);
      const post = await createPost({ author, category: 'safety' });

      await removeContent({ viewer, author, type: 'post', content: post });

      expect(await listTitles(viewer)).toEqual([]);
    }
  );

  it('does not contain the exact position of a safety post', async () => {
    await createPost({
      category: 'safety',
      position: { lat: 41.9091234, lng: -87.6785432 },
    });

    const { body, text } = await fetchAlerts();

    expect(body.posts).toHaveLength(1);
    expect(text).not.toMatch(/41\.9091|87\.6785/);
  });

  it('returns room_ids that receive post:created', async () => {
    const { room_ids } = (await fetchAlerts()).body;
    const listener = await connectSocket(baseUrl, { roomIds: room_ids });

    const post = await createPost({ category: 'safety' });

    expect((await listener.waitForEvent('post:created')).id).toBe(post.id);
  });
});
