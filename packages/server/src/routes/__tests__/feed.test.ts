import { MINUTE_MS, offsetPosition } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPhoto,
  createPost,
  createUser,
  createVotes,
  fetchFeed,
  fetchPost,
  listFeedTitles,
  offsetNorth,
  sendVote,
} from '../../__tests__/support/factories';
import { baseUrl, getTimestamp } from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';

function createPostAt(distanceM, fields = {}) {
  return createPost({
    title: `At ${distanceM} m`,
    position: offsetNorth(CITY_CENTER, distanceM),
    ...fields,
  });
}

describe('order', () => {
  it('lists verified, then unverified, then disputed posts', async () => {
    await createVotes(await createPostAt(100), 'dispute', 2);
    await createPostAt(200);
    await createVotes(await createPostAt(300), 'confirm', 3);

    expect(await listFeedTitles()).toEqual([
      'At 300 m',
      'At 200 m',
      'At 100 m',
    ]);
  });

  it('orders one trust state by distance, not by vote count', async () => {
    await createVotes(await createPostAt(900), 'confirm', 2);
    await createPostAt(100);

    expect(await listFeedTitles()).toEqual(['At 100 m', 'At 900 m']);
  });

  it('orders posts at one distance by starts_at', async () => {
    await createPost({ title: 'Later' });
    await createPost({ title: 'Earlier', starts_at: getTimestamp(-MINUTE_MS) });

    expect(await listFeedTitles()).toEqual(['Earlier', 'Later']);
  });
});

describe('radius_km', () => {
  it.each([
    [1, 'At 999 m'],
    [3, 'At 2999 m'],
    [5, 'At 4999 m'],
    [10, 'At 9999 m'],
  ])(
    'of %i includes a post 1 m inside and excludes one 1 m outside',
    async (radiusKm, expectedTitle) => {
      await createPostAt(radiusKm * 1_000 - 1);
      await createPostAt(radiusKm * 1_000 + 1);

      expect(await listFeedTitles({ radius_km: radiusKm })).toEqual([
        expectedTitle,
      ]);
    }
  );

  it('includes a post across the antimeridian', async () => {
    await createPost({ position: { lat: 0, lng: -179.999 } });

    const response = await fetchFeed({ position: { lat: 0, lng: 179.999 } });

    expect(response.body.posts).toMatchObject([{ distance_m: 222 }]);
  });

  it('includes a post across the North Pole', async () => {
    await createPost({ position: { lat: 89.999, lng: 0 } });

    const response = await fetchFeed({ position: { lat: 89.999, lng: 180 } });

    expect(response.body.posts).toMatchObject([{ distance_m: 222 }]);
  });

  it('accepts latitude 0 and longitude 0', async () => {
    await createPost({ position: { lat: 0, lng: 0 } });

    const response = await fetchFeed({ position: { lat: 0, lng: 0 } });

    expect(response.body.posts).toMatchObject([{ distance_m: 0 }]);
  });

  it('filters a sensitive post by its cell center, not its exact position', async () => {
    const post = await createPost({ category: 'lost_pet' });
    const cellCenter = { lat: post.display_lat, lng: post.display_lng };
    await createPost({
      category: 'lost_pet',
      position: offsetNorth(cellCenter, 300),
    });

    const response = await fetchFeed({
      position: offsetNorth(cellCenter, 1_100),
      radius_km: 1,
    });

    expect(response.body.posts).toEqual([]);
  });
});

describe('response', () => {
  it('returns the same fields for a post as GET /posts/:id', async () => {
    const author = await createUser();
    const photo = await createPhoto(author);
    const post = await createPostAt(500, { author, photo_ids: [photo.id] });
    const viewer = await createUser();
    await sendVote(viewer, post);
    const detail = await fetchPost(viewer, post, CITY_CENTER);

    const response = await fetchFeed({ viewer });

    expect(response.body.posts).toEqual([detail.body]);
  });

  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])(
    'to Accept-Encoding %s has Content-Encoding %s',
    async (acceptedEncoding, expectedEncoding) => {
      await Promise.all([createPost(), createPost()]);

      const response = await fetchFeed().set(
        'Accept-Encoding',
        acceptedEncoding
      );

      expect(response.headers['content-encoding']).toBe(expectedEncoding);
    }
  );

  it.each([3, 10])(
    'has room_ids that receive one post:created per post at the edge of %i km',
    async radius_km => {
      const { body } = await fetchFeed({ radius_km });
      const listener = await connectSocket(baseUrl, { roomIds: body.room_ids });

      for (const bearing of [0, 120, 240]) {
        await createPost({
          title: `Bearing ${bearing}`,
          position: offsetPosition(CITY_CENTER, radius_km * 1_000 - 1, bearing),
        });
      }

      await expect
        .poll(() =>
          listener.listPayloads('post:created').map(post => post.title)
        )
        .toEqual(['Bearing 0', 'Bearing 120', 'Bearing 240']);
    }
  );
});

describe('invalid input', () => {
  it.each([
    ['lat', ''],
    ['lat', 'NaN'],
    ['lat', 91],
    ['lat', [41, 42]],
    ['lng', 180.5],
    ['radius_km', 2],
    ['tab', 'yesterday'],
    ['time_zone', 'Mars/Base'],
    ['time_zone', 'local'],
    ['category', 'tacos'],
    ['followed', 'maybe'],
    ['h3_cell', 'fffffffffffffff'],
    ['h3_cell', '852664cbfffffff'],
    ['cursor', 'abcd'],
  ])('rejects %s=%j with an error for that field', async (field, value) => {
    const response = await fetchFeed({ [field]: value });

    expect(response.body.error).toMatchObject({
      code: 'validation_failed',
      fields: { [field]: expect.any(String) },
    });
  });
});
