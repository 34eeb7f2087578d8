import { describe, expect, it } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../limits';
import {
  findTimeWindowError,
  isEditWindowOpen,
  resolvePostState,
} from '../postTimes';

const NOW = new Date('2026-06-15T17:00:00Z');

function getTime(offsetMs) {
  return new Date(NOW.getTime() + offsetMs);
}

describe('findTimeWindowError', () => {
  it.each([
    ['a start in the past', -HOUR_MS, HOUR_MS],
    ['a duration of exactly 7 days', 0, 7 * DAY_MS],
    ['a start exactly 7 days ahead', 7 * DAY_MS, 8 * DAY_MS],
  ])('accepts %s', (_name, startMs, endMs) => {
    expect(
      findTimeWindowError(getTime(startMs), getTime(endMs), NOW)
    ).toBeNull();
  });

  it.each([
    ['starts_at', 'Start within the next 7 days', 7 * DAY_MS + 1, 8 * DAY_MS],
    ['ends_at', 'The end must be after the start', HOUR_MS, HOUR_MS],
    ['ends_at', 'The end time has already passed', -HOUR_MS, 0],
    ['ends_at', 'A post can last up to 7 days', 0, 7 * DAY_MS + 1],
  ])('rejects %s with "%s"', (field, message, startMs, endMs) => {
    expect(findTimeWindowError(getTime(startMs), getTime(endMs), NOW)).toEqual({
      field,
      message,
    });
  });
});

describe('isEditWindowOpen', () => {
  it('is true at 30 minutes', () => {
    expect(isEditWindowOpen(NOW, getTime(30 * MINUTE_MS))).toBe(true);
  });

  it('is false after 30 minutes', () => {
    expect(isEditWindowOpen(NOW, getTime(30 * MINUTE_MS + 1))).toBe(false);
  });
});

describe('resolvePostState', () => {
  it('keeps the stored state before ends_at', () => {
    expect(resolvePostState('verified', getTime(1), NOW)).toBe('verified');
  });

  it('returns expired at ends_at', () => {
    expect(resolvePostState('verified', NOW, NOW)).toBe('expired');
  });

  it('keeps a hidden post hidden after ends_at', () => {
    expect(resolvePostState('hidden', getTime(-1), NOW)).toBe('hidden');
  });
});
