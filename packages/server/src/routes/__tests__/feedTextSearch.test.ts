import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  createUser,
  fetchFeed,
  fetchMap,
  listFeedTitles,
  offsetNorth,
  sendPostEdit,
} from '../../__tests__/support/factories';

async function countMatches(q) {
  return (await listFeedTitles({ q })).length;
}

describe('GET /feed with q', () => {
  it.each([
    ['TAC', 1],
    ['jalapeno', 1],
    ['cafe', 1],
    ['damen tacos', 1],
    ['', 1],
    ['acos', 0],
    ['tacos pizza', 0],
    ['short', 0],
    ['%', 0],
    ['t_cos', 0],
    ['?! \\ \'"', 0],
  ])('of %j returns %i posts', async (q, expectedCount) => {
    await createPost({
      title: 'Tacos on Damen',
      body: 'With jalapeños',
      details: { vendor_name: 'Café Luz', queue_length: 'short' },
    });

    expect(await countMatches(q)).toBe(expectedCount);
  });

  it.each([
    ['Пропала собака', 'СОБ'],
    ['公园里有流浪狗', '流浪'],
  ])('finds %j by %j', async (title, q) => {
    await createPost({ title });

    expect(await listFeedTitles({ q })).toEqual([title]);
  });

  it('does not search contact_text', async () => {
    await createPost({
      category: 'lost_pet',
      details: { contact_text: 'Call Maria' },
    });

    expect(await countMatches('maria')).toBe(0);
  });

  it('searches the edited title and not the original', async () => {
    const author = await createUser();
    const post = await createPost({ author, title: 'Tacos' });

    await sendPostEdit(author, post, { title: 'Pizza' });

    expect([await countMatches('pizza'), await countMatches('tacos')]).toEqual([
      1, 0,
    ]);
  });

  it('indexes posts whose bodies contain 500 distinct characters', async () => {
    for (const firstCodePoint of [0x4e00, 0x5e00, 0xac00, 0xbc00, 0x3200]) {
      const body = String.fromCodePoint(
        ...Array.from({ length: 500 }, (_, offset) => firstCodePoint + offset)
      );
      await createPost({ body });
    }

    expect(await countMatches('tacos')).toBe(5);
  });

  it('returns no nearest_posts', async () => {
    await createPost({ position: offsetNorth(CITY_CENTER, 50_000) });

    const response = await fetchFeed({ q: 'tacos' });

    expect(response.body.nearest_posts).toEqual([]);
  });

  it('rejects 101 characters', async () => {
    const response = await fetchFeed({ q: 'a'.repeat(101) });

    expect(response.body.error.fields).toEqual({
      q: 'Use at most 100 characters',
    });
  });
});

it('returns only the pins that match q from GET /map', async () => {
  const post = await createPost({ title: 'Tacos' });
  await createPost({ title: 'Pizza' });

  const response = await fetchMap({ q: 'tacos' });

  expect(response.body.pins).toMatchObject([{ id: post.id }]);
});
