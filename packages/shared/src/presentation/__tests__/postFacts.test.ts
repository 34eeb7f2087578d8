import { expect, it } from 'vitest';
import { listPostFacts } from '../postFacts';

const formatTime = date => date.toUTCString();

it('omits empty values', () => {
  const kind = {
    category: 'deal',
    details: { merchant_name: '', coupon_code: 'BEAN' },
  };

  expect(listPostFacts(kind, formatTime)).toEqual([
    { label: 'Code', value: 'BEAN', isContact: false },
  ]);
});

it('formats a time with formatTime', () => {
  const kind = {
    category: 'lost_pet',
    details: { last_seen_at: '2026-06-14T13:15:00Z' },
  };

  expect(listPostFacts(kind, formatTime)).toEqual([
    {
      label: 'Last seen',
      value: 'Sun, 14 Jun 2026 13:15:00 GMT',
      isContact: false,
    },
  ]);
});
