import { DAY_MS, HOUR_MS } from '@hereabouts/shared';
import { getTimestamp, NOW } from '../../../__tests__/support/factories';
import {
  DEFAULT_POST_TIMES,
  describeFeedPlacement,
  toRequestTimes,
} from '../postTimes';

describe('toRequestTimes', () => {
  it('omits all fields when the start and the duration are defaults', () => {
    expect(toRequestTimes(DEFAULT_POST_TIMES)).toEqual({});
  });

  it('converts 7 days to 10,080 duration_minutes', () => {
    const times = { ...DEFAULT_POST_TIMES, durationMs: 7 * DAY_MS };

    expect(toRequestTimes(times)).toEqual({ duration_minutes: 10_080 });
  });

  it('prefers a picked end to the duration', () => {
    const times = {
      startsAt: null,
      endsAt: '2026-06-16T01:00:00.000Z',
      durationMs: HOUR_MS,
    };

    expect(toRequestTimes(times)).toEqual({
      ends_at: '2026-06-16T01:00:00.000Z',
    });
  });
});

describe('describeFeedPlacement', () => {
  it.each([
    [11, 'Shows under Today, and under Now once it starts.'],
    [12, 'Shows under Tomorrow, and under Now once it starts.'],
    [36, 'Shows under “Later this week”, at the end of Tomorrow.'],
  ])('describes a start %i hours after noon as "%s"', (hourCount, expected) => {
    const startsAt = new Date(getTimestamp(hourCount * HOUR_MS));

    expect(describeFeedPlacement(startsAt, NOW)).toBe(expected);
  });
});
