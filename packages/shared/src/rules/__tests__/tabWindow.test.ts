import { afterEach, expect, it, vi } from 'vitest';
import { getTabWindow } from '../tabWindow';

afterEach(() => vi.unstubAllEnvs());

it.each([
  ['Asia/Kolkata', '2026-06-15', '2026-06-15T18:30Z', '2026-06-16T18:30Z'],
  // 25 hours.
  ['America/Chicago', '2026-10-31', '2026-11-01T05:00Z', '2026-11-02T06:00Z'],
  // No midnight.
  ['America/Santiago', '2026-09-05', '2026-09-06T04:00Z', '2026-09-07T03:00Z'],
  // Two midnights.
  ['America/Havana', '2026-10-31', '2026-11-01T04:00Z', '2026-11-02T05:00Z'],
])(
  'returns for tomorrow in the system zone %s on %s the window %s to %s',
  (timeZone, date, start, end) => {
    vi.stubEnv('TZ', timeZone);

    expect(getTabWindow('tomorrow', new Date(`${date}T12:00Z`))).toEqual({
      endsAfter: new Date(start),
      startsBefore: new Date(end),
    });
  }
);
