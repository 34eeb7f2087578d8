import { expect, it } from 'vitest';
import { resolveSchedule } from '../resolveSchedule';

function createLocalTime(day, hour, minute = 0) {
  return new Date(2026, 5, day, hour, minute);
}

it('rounds the start down to a quarter of an hour', () => {
  const times = resolveSchedule(
    { startedHoursAgo: 1, durationHours: 3 },
    createLocalTime(10, 12, 22)
  );

  expect(times).toMatchObject({
    starts_at: createLocalTime(10, 11, 15),
    ends_at: createLocalTime(10, 14, 15),
  });
});

it('starts a post for later today before midnight', () => {
  const times = resolveSchedule(
    { startsInHours: 4, durationHours: 2 },
    createLocalTime(10, 22)
  );

  expect(times.starts_at).toEqual(createLocalTime(10, 23, 45));
});

it.each([0, 23])(
  'starts a post for tomorrow at its hour, seen from %i:00',
  hour => {
    const times = resolveSchedule(
      { tomorrowAtHour: 6.5, durationHours: 2 },
      createLocalTime(10, hour)
    );

    expect(times.starts_at).toEqual(createLocalTime(11, 6, 30));
  }
);
