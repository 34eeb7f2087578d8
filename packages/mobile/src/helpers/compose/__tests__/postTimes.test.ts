import {
  DAY_MS,
  findTimeWindowError,
  HOUR_MS,
  MINUTE_MS,
} from '@hereabouts/shared';
import { getTimestamp, NOW } from '../../../__tests__/support/factories';
import { DEFAULT_POST_TIMES, toRequestTimes } from '../postTimes';

describe('toRequestTimes', () => {
  it('leaves both default times to the server', () => {
    expect(toRequestTimes(DEFAULT_POST_TIMES, NOW)).toEqual({});
  });

  it('sends only the end for another duration', () => {
    const times = { ...DEFAULT_POST_TIMES, durationMs: HOUR_MS };

    expect(toRequestTimes(times, NOW)).toEqual({
      ends_at: '2026-06-15T18:00:00.000Z',
    });
  });

  it('prefers a picked end to the duration', () => {
    const times = { ...DEFAULT_POST_TIMES, endsAt: '2026-06-16T01:00:00.000Z' };

    expect(toRequestTimes(times, NOW)).toEqual({
      ends_at: '2026-06-16T01:00:00.000Z',
    });
  });

  it('keeps 7 days valid when the device clock is ahead of the server’s', () => {
    const times = { ...DEFAULT_POST_TIMES, durationMs: 7 * DAY_MS };

    const { ends_at } = toRequestTimes(
      times,
      new Date(getTimestamp(5 * MINUTE_MS))
    );

    expect(findTimeWindowError(NOW, new Date(ends_at), NOW)).toBeNull();
  });
});
