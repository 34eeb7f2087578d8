import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { getTimestamp, NOW } from '../../../__tests__/support/factories';
import { formatAge, formatDuration, formatTimeWindow } from '../formatTime';

const clock = { now: NOW, is24Hour: false };

it.each([
  [0, 40 * MINUTE_MS, '40 min left'],
  [0, 2 * HOUR_MS, 'Until 2:00\u00A0PM'],
  [0, 36.5 * HOUR_MS, '36 hours left'],
  [0, 2 * DAY_MS, '2 days left'],
  [0, 2.6 * DAY_MS, '2 days left'],
  [0, 7 * DAY_MS - MINUTE_MS, '7 days left'],
  [3 * HOUR_MS, 5 * HOUR_MS, 'Today 3:00\u00A0PM to 5:00\u00A0PM'],
  [10 * HOUR_MS, 13 * HOUR_MS, 'Today 10:00\u00A0PM to Tomorrow 1:00\u00A0AM'],
  [
    2 * DAY_MS,
    2 * DAY_MS + HOUR_MS,
    'Wed, Jun 17, 12:00\u00A0PM to 1:00\u00A0PM',
  ],
  [-2 * HOUR_MS, -HOUR_MS, 'Ended 1 hour ago'],
])(
  'formats the window from %i ms to %i ms as "%s"',
  (startOffsetMs, endOffsetMs, expected) => {
    const startsAt = new Date(getTimestamp(startOffsetMs));
    const endsAt = new Date(getTimestamp(endOffsetMs));

    expect(formatTimeWindow(startsAt, endsAt, clock)).toBe(expected);
  }
);

it('rounds 59.6 minutes to an hour, not to 60 minutes', () => {
  expect(formatDuration(59.6 * MINUTE_MS)).toBe('1 hour');
});

it('formats a timestamp 5 s in the future as "just now"', () => {
  expect(formatAge(getTimestamp(5_000), clock)).toBe('just now');
});
