import { calculateDistanceM, DAY_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createUser,
  moderateContent,
  offsetNorth,
  sendAccountDeletion,
  sendPostDeletion,
} from '../../__tests__/support/factories';
import {
  advanceClock,
  baseUrl,
  requestAs,
} from '../../__tests__/support/testServer';
import { connectSocket } from '../../__tests__/support/testSocket';
import { findCell, getCellCenter } from '../../services/places/cells';

const CENTRAL_CELL = findCell(CITY_CENTER, 8);
const CELL_CENTER = getCellCenter(CENTRAL_CELL);

async function getCity(position = CITY_CENTER) {
  const response = await requestAs().get('/city').query(position).expect(200);
  return response.body;
}

async function listPostCounts(position = CITY_CENTER) {
  const { cells } = await getCity(position);
  return cells.map(cell => cell.post_count).sort();
}

async function connectCityListener() {
  const { room_ids } = await getCity();
  return connectSocket(baseUrl, { roomIds: room_ids });
}

describe('counts', () => {
  it('groups posts by cell', async () => {
    await createPost({ position: CELL_CENTER });
    await createPost({ position: offsetNorth(CELL_CENTER, 300) });
    await createPost({ position: offsetNorth(CELL_CENTER, 5_000) });

    expect(await listPostCounts()).toEqual([1, 2]);
  });

  it('counts an ended post for 24 hours from its creation', async () => {
    await createPost();

    advanceClock(DAY_MS - 1);

    expect(await listPostCounts()).toEqual([1]);
  });

  it('sets last_posted_at to created_at of the newest post', async () => {
    await createPost();
    advanceClock(1_000);
    const post = await createPost();

    const { cells } = await getCity();

    expect(cells[0].last_posted_at).toBe(post.created_at);
  });

  it('does not count a post 24 hours after its creation', async () => {
    await createPost();

    advanceClock(DAY_MS);

    expect(await listPostCounts()).toEqual([]);
  });

  it('does not count a hidden post', async () => {
    await moderateContent('hide', 'post', await createPost());

    expect(await listPostCounts()).toEqual([]);
  });

  it('does not count a deleted post', async () => {
    const author = await createUser();
    const post = await createPost({ author });

    await sendPostDeletion(author, post);

    expect(await listPostCounts()).toEqual([]);
  });

  it('does not count a post of a frozen account', async () => {
    const author = await createUser();
    await createPost({ author });

    await sendAccountDeletion(author);

    expect(await listPostCounts()).toEqual([]);
  });
});

describe('area', () => {
  it('counts a post beyond 20 km if its cell center is within 20 km', async () => {
    await createPost({ position: offsetNorth(CELL_CENTER, -300) });

    expect(await listPostCounts(offsetNorth(CELL_CENTER, 19_990))).toEqual([1]);
  });

  it('omits a cell whose center is beyond 20 km', async () => {
    await createPost({ position: offsetNorth(CELL_CENTER, 300) });

    expect(await listPostCounts(offsetNorth(CELL_CENTER, 20_010))).toEqual([]);
  });

  it('returns Chicago as place.name for CITY_CENTER', async () => {
    expect((await getCity()).place.name).toBe('Chicago');
  });

  it('returns cells and a null place for a position at sea', async () => {
    const position = { lat: -40, lng: -130 };
    await createPost({ position });

    expect(await getCity(position)).toMatchObject({
      place: null,
      cells: [{ post_count: 1 }],
    });
  });

  it('counts a post across the antimeridian', async () => {
    await createPost({ position: { lat: -16.8, lng: -179.95 } });

    expect(await listPostCounts({ lat: -16.8, lng: 179.95 })).toEqual([1]);
  });

  it('returns 6 boundary vertices within 1.2 km of a post on the antimeridian', async () => {
    const position = { lat: -16.8, lng: 180 };
    await createPost({ position });

    const { cells } = await getCity(position);

    expect(
      cells[0].boundary.filter(
        vertex => calculateDistanceM(position, vertex) < 1_200
      )
    ).toHaveLength(6);
  });

  it('rejects an empty latitude', async () => {
    const response = await requestAs().get('/city?lat=&lng=0');

    expect(response.body.error.fields).toHaveProperty('lat');
  });
});

describe('city:cell', () => {
  it('has post_count 2 after a second post', async () => {
    await createPost();
    const listener = await connectCityListener();

    await createPost();

    expect(await listener.waitForEvent('city:cell')).toMatchObject({
      h3_cell: CENTRAL_CELL,
      post_count: 2,
    });
  });

  it('equals the cell of GET /city for a post 19 km away', async () => {
    const listener = await connectCityListener();

    await createPost({ position: offsetNorth(CITY_CENTER, 19_000) });

    expect([await listener.waitForEvent('city:cell')]).toEqual(
      (await getCity()).cells
    );
  });

  it('has post_count 0 after the only post of a cell is hidden', async () => {
    const post = await createPost();
    const listener = await connectCityListener();

    await moderateContent('hide', 'post', post);

    expect(await listener.waitForEvent('city:cell')).toMatchObject({
      post_count: 0,
    });
  });
});
