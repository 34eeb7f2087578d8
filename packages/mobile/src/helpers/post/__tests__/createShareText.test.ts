import { createPost, NOW } from '../../../__tests__/support/factories';
import { createShareText } from '../createShareText';

const CLOCK = { now: NOW, is24Hour: false };

function listLines(fields) {
  const post = createPost({ id: 'post-id', ...fields });
  return createShareText(post, CLOCK, 'https://example.org').split('\n');
}

it('contains the text, summary, dated times and state, and ends with the link', () => {
  const lines = listLines({
    body: 'By the fountain.',
    details: { cuisine: 'Tacos', queue_length: 'none' },
    state: 'verified',
  });

  expect(lines).toEqual([
    'Food truck: Tacos on Damen',
    'By the fountain.',
    '',
    'Tacos · No line',
    'Mon, Jun 15, 12:00\u00A0PM to 2:00\u00A0PM',
    '',
    'Marked “Verified” on Hereabouts. See the place and the latest news:',
    'https://example.org/p/post-id',
  ]);
});

it.each([
  [
    'lost_pet',
    { last_seen_at: '2026-06-14T13:15:00Z' },
    'Last seen: Sun, Jun 14, 8:15\u00A0AM',
  ],
  ['lost_pet', { contact_text: '555-0142' }, 'Contact: 555-0142'],
  ['deal', { coupon_code: 'BEAN' }, 'Code: BEAN'],
])('formats the %s details %j as %j', (category, details, expectedLine) => {
  expect(listLines({ category, details })).toContain(expectedLine);
});

it('includes the date of ends_at when it is on another day', () => {
  expect(listLines({ ends_at: '2026-06-16T14:00:00Z' })).toContain(
    'Mon, Jun 15, 12:00\u00A0PM to Tue, Jun 16, 9:00\u00A0AM'
  );
});

it('omits the exact position when an author shares a sensitive post', () => {
  const lines = listLines({
    is_sensitive: true,
    lat: 41.90123,
    lng: -87.67123,
  });

  expect(lines.join()).not.toContain('41.90123');
});
