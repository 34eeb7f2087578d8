import { CATEGORIES } from '@hereabouts/shared';
import { expect, it } from 'vitest';
import { dependencies } from '../../__tests__/support/testServer';

it('has a post_category value for every category', async () => {
  const result = await dependencies.pool.query(
    'select enum_range(null::post_category)::text[] as categories'
  );

  expect(new Set(result.rows[0].categories)).toEqual(new Set(CATEGORIES));
});
