import { latLngToCell } from 'h3-js';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createUser,
  createVotes,
  fetchFeed,
  listFeedTitles,
  offsetNorth,
} from '../../__tests__/support/factories';
import { insertPosts } from '../../__tests__/support/insertPosts';
import { requestAs } from '../../__tests__/support/testServer';

const DEAL_TOPIC = { target_type: 'topic', topic: 'deal' };
const CENTRAL_PLACE = createPlaceTarget(0);
const SUBURB = offsetNorth(CITY_CENTER, 18_000);
const SUBURB_CELL = latLngToCell(SUBURB.lat, SUBURB.lng, 8);

function createPlaceTarget(distanceNorthM) {
  const { lat, lng } = offsetNorth(CITY_CENTER, distanceNorthM);
  return {
    target_type: 'place',
    place_name: 'Home',
    place_lat: lat,
    place_lng: lng,
    place_radius_m: 500,
  };
}

async function createFollower(...targets) {
  const user = await createUser();
  for (const target of targets)
    await requestAs(user).post('/follows').send(target).expect(201);
  return user;
}

/** Inserts `count` deals 1 m apart, starting 100 m north of CITY_CENTER. */
function insertDeals(count, columns = {}) {
  return insertPosts(
    Array.from({ length: count }, (_, index) => ({
      category: 'deal',
      position: offsetNorth(CITY_CENTER, 100 + index),
      ...columns,
    }))
  );
}

function listFollowedTitles(viewer) {
  return listFeedTitles({ viewer, followed: true });
}

describe('category', () => {
  it('lists that category only', async () => {
    await createPost({ title: 'Espresso', category: 'deal' });
    await createPost({ title: 'Tacos', category: 'food_truck' });

    expect(await listFeedTitles({ category: 'deal' })).toEqual(['Espresso']);
  });
});

describe('followed', () => {
  it('matches a followed topic', async () => {
    const viewer = await createFollower(DEAL_TOPIC);
    await createPost({ title: 'Espresso', category: 'deal' });
    await createPost({ title: 'Tacos', category: 'food_truck' });

    expect(await listFollowedTitles(viewer)).toEqual(['Espresso']);
  });

  it('matches a followed author', async () => {
    const post = await createPost({ title: 'By a friend' });
    await createPost({ title: 'By a stranger' });
    const viewer = await createFollower({
      target_type: 'person',
      person_id: post.author.id,
    });

    expect(await listFollowedTitles(viewer)).toEqual(['By a friend']);
  });

  it('matches a followed place up to its radius', async () => {
    const viewer = await createFollower(CENTRAL_PLACE);
    await createPost({
      title: 'Inside',
      position: offsetNorth(CITY_CENTER, 499),
    });
    await createPost({
      title: 'Outside',
      position: offsetNorth(CITY_CENTER, 501),
    });

    expect(await listFollowedTitles(viewer)).toEqual(['Inside']);
  });

  it('lists a post once when several follows match it', async () => {
    const viewer = await createFollower(DEAL_TOPIC, CENTRAL_PLACE);
    await createPost({ title: 'Espresso', category: 'deal' });

    expect(await listFollowedTitles(viewer)).toEqual(['Espresso']);
  });

  it('matches a place whose center is farther than 31 topic matches', async () => {
    const viewer = await createFollower(DEAL_TOPIC, createPlaceTarget(450));
    await insertDeals(31);
    await createPost({ title: 'In the place', position: CITY_CENTER });

    expect(await listFollowedTitles(viewer)).toContain('In the place');
  });

  it('matches a place beyond 20 posts that each match a topic and an author', async () => {
    const author = await createUser();
    const viewer = await createFollower(DEAL_TOPIC, createPlaceTarget(2_000), {
      target_type: 'person',
      person_id: author.id,
    });
    await insertDeals(20, { author_id: author.id });
    await createPost({
      title: 'In the place',
      position: offsetNorth(CITY_CENTER, 2_000),
    });

    expect(await listFollowedTitles(viewer)).toContain('In the place');
  });

  it('ignores the follows of other users', async () => {
    await createFollower(DEAL_TOPIC, CENTRAL_PLACE);
    await createPost({ category: 'deal' });

    expect(await listFollowedTitles(await createUser())).toEqual([]);
  });

  it('orders by distance and ignores the trust state', async () => {
    const viewer = await createFollower(CENTRAL_PLACE);
    const farPost = await createPost({
      title: 'Far',
      position: offsetNorth(CITY_CENTER, 400),
    });
    await createVotes(farPost, 'confirm', 3);
    await createVotes(await createPost({ title: 'Near' }), 'dispute', 2);

    expect(await listFollowedTitles(viewer)).toEqual(['Near', 'Far']);
  });

  it('omits a match outside the radius from posts and nearest_posts', async () => {
    const viewer = await createFollower(DEAL_TOPIC);
    await createPost({ category: 'deal', position: SUBURB });

    const response = await fetchFeed({ viewer, followed: true });

    expect(response.body).toMatchObject({ posts: [], nearest_posts: [] });
  });

  it('rejects a signed-out viewer', async () => {
    const response = await fetchFeed({ followed: true });

    expect(response.body.error.code).toBe('unauthenticated');
  });
});

describe('h3_cell', () => {
  it('lists the posts in the cell and ignores radius_km', async () => {
    await createPost({ title: 'In the cell', position: SUBURB });
    await createPost({ title: 'In the radius', position: CITY_CENTER });

    expect(await listFeedTitles({ h3_cell: SUBURB_CELL })).toEqual([
      'In the cell',
    ]);
  });

  it('measures distances from the viewer', async () => {
    await createPost({ position: SUBURB });

    const response = await fetchFeed({ h3_cell: SUBURB_CELL });

    expect(response.body.posts).toMatchObject([{ distance_m: 18_000 }]);
  });

  it('returns the room_id of a post in the cell', async () => {
    const post = await createPost({ position: SUBURB });

    const response = await fetchFeed({ h3_cell: SUBURB_CELL });

    expect(response.body.room_ids).toContain(post.room_id);
  });

  it('returns no nearest_posts for an empty cell', async () => {
    await createPost({ position: CITY_CENTER });

    const response = await fetchFeed({ h3_cell: SUBURB_CELL });

    expect(response.body).toMatchObject({ posts: [], nearest_posts: [] });
  });
});
