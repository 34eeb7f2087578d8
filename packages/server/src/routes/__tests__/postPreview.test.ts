import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  CITY_CENTER,
  createPost,
  fetchPostPreview,
  offsetNorth,
} from '../../__tests__/support/factories';
import { insertPosts } from '../../__tests__/support/insertPosts';
import { advanceClock, getTimestamp } from '../../__tests__/support/testServer';
import { findCell, getCellCenter } from '../../services/places/cells';

const CELL_CENTER = getCellCenter(findCell(CITY_CENTER, 8));

async function listSimilarTitles(options = {}) {
  const response = await fetchPostPreview(options).expect(200);
  return response.body.similar_posts.map(post => post.title);
}

describe('display position', () => {
  it('is the exact position of a post that is not sensitive', async () => {
    const response = await fetchPostPreview({ position: CITY_CENTER });

    expect(response.body.display_position).toEqual(CITY_CENTER);
  });

  it.each([{ is_sensitive: true }, { category: 'safety' }])(
    'is the cell center for %j',
    async query => {
      const response = await fetchPostPreview(query);

      expect(response.body.display_position).toEqual(CELL_CENTER);
    }
  );
});

describe('similar posts', () => {
  it('are within 300 m', async () => {
    await createPost({
      title: 'Inside',
      position: offsetNorth(CELL_CENTER, 299),
    });
    await createPost({
      title: 'Outside',
      position: offsetNorth(CELL_CENTER, 301),
    });

    expect(await listSimilarTitles({ position: CELL_CENTER })).toEqual([
      'Inside',
    ]);
  });

  it('are the nearest three', async () => {
    await insertPosts(
      [40, 10, 30, 20].map(distanceM => ({
        title: `At ${distanceM} m`,
        position: offsetNorth(CITY_CENTER, distanceM),
      }))
    );

    expect(await listSimilarTitles()).toEqual([
      'At 10 m',
      'At 20 m',
      'At 30 m',
    ]);
  });

  it('have the same category', async () => {
    await createPost({ category: 'deal' });

    expect(await listSimilarTitles({ category: 'event' })).toEqual([]);
  });

  it('have not ended', async () => {
    await createPost();
    advanceClock(3 * HOUR_MS);

    expect(await listSimilarTitles()).toEqual([]);
  });

  it('overlap the times of a scheduled draft', async () => {
    await createPost({ title: 'Tonight' });
    await createPost({
      title: 'Next week',
      starts_at: getTimestamp(6 * DAY_MS + HOUR_MS),
    });

    const titles = await listSimilarTitles({
      starts_at: getTimestamp(6 * DAY_MS),
      ends_at: getTimestamp(6 * DAY_MS + 3 * HOUR_MS),
    });

    expect(titles).toEqual(['Next week']);
  });

  it.each([
    ['Ember Wagon', []],
    ['taqueria el', ['Tacos']],
    ['', ['Tacos']],
  ])(
    'for vendor_name "Taquería El Rey" and subject %j are %j',
    async (subject, expected) => {
      await createPost({
        title: 'Tacos',
        details: { vendor_name: 'Taquería El Rey' },
      });

      expect(await listSimilarTitles({ subject })).toEqual(expected);
    }
  );

  it.each([0, 400])(
    'include a sensitive post of the same cell once, %i m from its center',
    async distanceM => {
      await createPost({ title: 'Ice', category: 'safety' });

      const titles = await listSimilarTitles({
        category: 'safety',
        position: offsetNorth(CELL_CENTER, distanceM),
      });

      expect(titles).toEqual(['Ice']);
    }
  );

  it('exclude a sensitive post of an adjacent cell', async () => {
    await createPost({ category: 'safety' });

    const titles = await listSimilarTitles({
      category: 'safety',
      position: offsetNorth(CELL_CENTER, 600),
    });

    expect(titles).toEqual([]);
  });

  it('are never suggested for a lost pet', async () => {
    await createPost({ category: 'lost_pet' });

    expect(await listSimilarTitles({ category: 'lost_pet' })).toEqual([]);
  });
});

it('rejects an unknown category', async () => {
  const response = await fetchPostPreview({ category: 'tacos' });

  expect(response.body.error.fields).toHaveProperty('category');
});
