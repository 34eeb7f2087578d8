import { getTimestamp, NOW } from '../../../__tests__/support/factories';
import { getNow, resetClock, synchronizeClock } from '../clock';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  resetClock();
});

describe('synchronizeClock at the device time 17:00:00', () => {
  it.each([
    ['17:05:00', 0, '17:05:00'],
    ['16:20:00', 0, '16:20:01'],
    ['17:00:00', 500, '17:00:00'],
    // The app was suspended before it processed the response.
    ['16:00:00', 3_600_000, '17:00:00'],
  ])(
    'with a Date of %s and a round trip of %d ms sets getNow() to %s',
    (serverTime, roundTripMs, expectedTime) => {
      synchronizeClock(
        `Mon, 15 Jun 2026 ${serverTime} GMT`,
        Date.now() - roundTripMs
      );

      expect(getNow().toISOString()).toBe(`2026-06-15T${expectedTime}.000Z`);
    }
  );

  it('ignores an invalid Date header', () => {
    synchronizeClock('', Date.now());

    expect(getNow().toISOString()).toBe(getTimestamp());
  });
});
