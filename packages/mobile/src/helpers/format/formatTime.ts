// Formats times and durations in the device's time zone and 12- or 24-hour format.

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hereabouts/shared';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatCount } from './formatText';

export interface Clock {
  now: Date;
  is24Hour: boolean;
}

const DAY_NAMES_BY_OFFSET = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

/** "40 min", "3 hours" or "2 days". Days are rounded down. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / MINUTE_MS));
  if (minuteCount < 60) return `${minuteCount} min`;
  const hourCount = Math.round(durationMs / HOUR_MS);
  if (hourCount < 24) return formatCount(hourCount, 'hour');
  return formatCount(Math.floor(hourCount / 24), 'day');
}

/** "just now" or "4 min ago". */
export function formatAge(timestamp: string, { now }: Clock): string {
  const ageMs = now.getTime() - Date.parse(timestamp);
  return ageMs < MINUTE_MS ? 'just now' : `${formatDuration(ageMs)} ago`;
}

function formatTimeOfDay(date: Date, { is24Hour }: Clock): string {
  return format(date, is24Hour ? 'HH:mm' : 'h:mm\u00A0a');
}

function formatDay(date: Date, { now }: Clock): string {
  return (
    DAY_NAMES_BY_OFFSET.get(differenceInCalendarDays(date, now)) ??
    format(date, 'EEE, MMM d,')
  );
}

/** "Saturday, Jun 20". */
export function formatWeekdayAndDate(date: Date): string {
  return format(date, 'EEEE, MMM d');
}

/** "2:00 PM" today, otherwise with the day: "Tomorrow 9:00 AM". */
export function formatDateTime(date: Date, clock: Clock): string {
  const time = formatTimeOfDay(date, clock);
  return differenceInCalendarDays(date, clock.now) === 0
    ? time
    : `${formatDay(date, clock)} ${time}`;
}

/** "Today 9:00 AM to 2:00 PM". */
export function formatTimeRange(
  startsAt: Date,
  endsAt: Date,
  clock: Clock
): string {
  const start = `${formatDay(startsAt, clock)} ${formatTimeOfDay(startsAt, clock)}`;
  const endDay =
    differenceInCalendarDays(endsAt, startsAt) === 0
      ? ''
      : `${formatDay(endsAt, clock)} `;
  return `${start} to ${endDay}${formatTimeOfDay(endsAt, clock)}`;
}

/** "Sun, Jun 14, 8:15 AM". Uses no relative day, for shared text. */
export function formatDatedTime(date: Date, clock: Clock): string {
  return `${format(date, 'EEE, MMM d')}, ${formatTimeOfDay(date, clock)}`;
}

/** "Sun, Jun 14, 8:15 AM to 2:00 PM". */
export function formatDatedTimeRange(
  startsAt: Date,
  endsAt: Date,
  clock: Clock
): string {
  const formatEnd =
    differenceInCalendarDays(endsAt, startsAt) === 0
      ? formatTimeOfDay
      : formatDatedTime;
  return `${formatDatedTime(startsAt, clock)} to ${formatEnd(endsAt, clock)}`;
}

/** The short form on a card: "Until 2:00 PM", "40 min left" or a future range. */
export function formatTimeWindow(
  startsAt: Date,
  endsAt: Date,
  clock: Clock
): string {
  if (startsAt.getTime() - clock.now.getTime() > MINUTE_MS)
    return formatTimeRange(startsAt, endsAt, clock);

  const remainingMs = endsAt.getTime() - clock.now.getTime();
  if (remainingMs <= 0)
    return `Ended ${formatAge(endsAt.toISOString(), clock)}`;
  if (remainingMs < HOUR_MS || remainingMs >= 2 * DAY_MS)
    return `${formatDuration(remainingMs)} left`;
  return remainingMs < 12 * HOUR_MS
    ? `Until ${formatTimeOfDay(endsAt, clock)}`
    : `${Math.floor(remainingMs / HOUR_MS)} hours left`;
}
