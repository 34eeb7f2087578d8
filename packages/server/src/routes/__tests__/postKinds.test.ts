import { CATEGORIES } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import {
  createPost,
  createUser,
  fetchPost,
  sendPostClose,
  sendPostDeletion,
  sendPostEdit,
} from '../../__tests__/support/factories';
import { setClock } from '../../__tests__/support/testServer';

const KINDS = [
  {
    category: 'food_truck',
    details: {
      vendor_name: 'La Cocina',
      cuisine: 'Tacos',
      queue_length: 'short',
    },
    closeReasons: ['departed', 'sold_out'],
  },
  {
    category: 'traffic',
    details: {
      incident_type: 'collision',
      road_name: 'Damen Ave',
      severity: 'major',
    },
    closeReasons: ['cleared'],
  },
  {
    category: 'safety',
    details: { hazard_type: 'power_line', is_reported_to_authorities: true },
    closeReasons: ['resolved'],
    isSensitive: true,
  },
  {
    category: 'lost_pet',
    details: {
      report_type: 'lost',
      species: 'dog',
      pet_name: 'Biscuit',
      last_seen_at: '2026-06-15T15:00:00.000Z',
      contact_text: '555 0100',
    },
    closeReasons: ['reunited'],
    isSensitive: true,
  },
  {
    category: 'garage_sale',
    details: { item_types: ['tools', 'books'], payment_methods: ['cash'] },
    closeReasons: ['sold_out', 'cancelled'],
  },
  {
    category: 'popup',
    details: { organizer_name: 'Print Club', popup_type: 'art' },
    closeReasons: ['ended', 'cancelled'],
  },
  {
    category: 'deal',
    details: {
      merchant_name: 'Corner Bakery',
      offer_text: '50% off',
      coupon_code: 'BREAD',
    },
    closeReasons: ['ended', 'sold_out'],
  },
  {
    category: 'event',
    details: {
      venue_name: 'Wicker Park',
      admission_text: 'Free',
      is_wheelchair_accessible: true,
    },
    closeReasons: ['ended', 'cancelled'],
  },
  { category: 'other', details: {}, closeReasons: ['ended'] },
];

it('has a test case for every category', () => {
  expect(KINDS.map(kind => kind.category)).toEqual(CATEGORIES);
});

describe.each(KINDS)(
  'a $category post',
  ({ category, details, closeReasons, isSensitive = false }) => {
    it('is accepted without details', async () => {
      expect((await createPost({ category })).details).toEqual({});
    });

    it('returns its details to other viewers', async () => {
      const post = await createPost({ category, details });

      expect((await fetchPost(null, post)).body.details).toEqual(details);
    });

    it(`has is_sensitive ${isSensitive} when the request has false`, async () => {
      const post = await createPost({ category, is_sensitive: false });

      expect(post.is_sensitive).toBe(isSensitive);
    });

    it('accepts its details in an edit', async () => {
      const author = await createUser();
      const post = await createPost({ author, category });

      const response = await sendPostEdit(author, post, { details });

      expect(response.body.details).toEqual(details);
    });

    it.each(closeReasons)('closes as %s', async closeReason => {
      const author = await createUser();
      const post = await createPost({ author, category });

      const response = await sendPostClose(author, post, closeReason);

      expect(response.body).toMatchObject({
        state: 'expired',
        close_reason: closeReason,
      });
    });

    it('rejects the close reason of another category', async () => {
      const author = await createUser();
      const post = await createPost({ author, category });

      const response = await sendPostClose(
        author,
        post,
        category === 'traffic' ? 'reunited' : 'cleared'
      );

      expect(response.body.error.fields).toEqual({
        close_reason: `Expected one of: ${closeReasons.join(', ')}`,
      });
    });

    it('expires at ends_at', async () => {
      const post = await createPost({ category });

      setClock(post.ends_at);

      expect((await fetchPost(null, post)).body.state).toBe('expired');
    });

    it('can be deleted', async () => {
      const author = await createUser();
      const post = await createPost({ author, category, details });

      await sendPostDeletion(author, post);

      expect((await fetchPost(author, post)).status).toBe(404);
    });
  }
);
