import { FEED_TABS, HOUR_MS } from '@hereabouts/shared';
import { describe, expect, it } from 'vitest';
import { createPost, listFeedTitles } from '../../__tests__/support/factories';
import {
  advanceClock,
  getTimestamp,
  setClock,
} from '../../__tests__/support/testServer';

async function listNonEmptyTabs(timeZone = 'America/Chicago') {
  const tabs = [];
  for (const tab of FEED_TABS) {
    const titles = await listFeedTitles({ tab, time_zone: timeZone });
    if (titles.length > 0) tabs.push(tab);
  }
  return tabs;
}

describe('tabs at noon in Chicago', () => {
  it('lists a post that starts at the current time in Now and Today', async () => {
    await createPost({ starts_at: getTimestamp() });

    expect(await listNonEmptyTabs()).toEqual(['now', 'today']);
  });

  it('lists a post that starts 1 ms from now in Today only', async () => {
    await createPost({ starts_at: getTimestamp(1) });

    expect(await listNonEmptyTabs()).toEqual(['today']);
  });

  it('lists a post that ends at midnight in Today only', async () => {
    await createPost({ starts_at: '2026-06-15T21:00:00-05:00' });

    expect(await listNonEmptyTabs()).toEqual(['today']);
  });

  it('lists a post that ends after midnight in Today and Tomorrow', async () => {
    await createPost({ starts_at: '2026-06-15T23:59:00-05:00' });

    expect(await listNonEmptyTabs()).toEqual(['today', 'tomorrow']);
  });

  it('lists a post that starts at midnight in Tomorrow only', async () => {
    await createPost({ starts_at: '2026-06-16T00:00:00-05:00' });

    expect(await listNonEmptyTabs()).toEqual(['tomorrow']);
  });

  it('lists a post of the day after tomorrow in no tab', async () => {
    await createPost({ starts_at: '2026-06-17T00:00:00-05:00' });

    expect(await listNonEmptyTabs()).toEqual([]);
  });

  it('omits a post at ends_at, before the expiry job has run', async () => {
    await createPost({ ends_at: getTimestamp(HOUR_MS) });

    advanceClock(HOUR_MS);

    expect(await listNonEmptyTabs()).toEqual([]);
  });
});

describe('tab=later and tab=all', () => {
  it.each([
    ['later', ['Wednesday']],
    ['all', ['Monday', 'Tuesday night', 'Wednesday']],
  ])('tab=%s on Monday lists %j', async (tab, expectedTitles) => {
    await createPost({ title: 'Monday' });
    await createPost({
      title: 'Tuesday night',
      starts_at: '2026-06-16T23:59:00-05:00',
    });
    await createPost({
      title: 'Wednesday',
      starts_at: '2026-06-17T00:00:00-05:00',
    });

    expect(await listFeedTitles({ tab })).toEqual(expectedTitles);
  });
});

describe('time zones', () => {
  it.each([
    ['America/Chicago', ['today']],
    ['america/chicago', ['today']],
    ['UTC', ['tomorrow']],
  ])(
    'lists a post at 20:00 Chicago time for time_zone %s in %j',
    async (timeZone, expectedTabs) => {
      await createPost({ starts_at: '2026-06-15T20:00:00-05:00' });

      expect(await listNonEmptyTabs(timeZone)).toEqual(expectedTabs);
    }
  );

  it.each([
    ['2026-09-06T03:59:00Z', ['today', 'tomorrow']],
    ['2026-09-06T04:00:00Z', ['tomorrow']],
    ['2026-09-07T02:59:00Z', ['tomorrow']],
    ['2026-09-07T03:00:00Z', []],
  ])(
    'before the 23-hour day of America/Santiago, lists starts_at %s in %j',
    async (startsAt, expectedTabs) => {
      setClock('2026-09-05T12:00:00Z');
      await createPost({ starts_at: startsAt });

      expect(await listNonEmptyTabs('America/Santiago')).toEqual(expectedTabs);
    }
  );

  it.each([
    ['2026-11-01T05:00:00Z', ['tomorrow']],
    ['2026-11-02T05:59:00Z', ['tomorrow']],
    ['2026-11-02T06:00:00Z', []],
  ])(
    'before the 25-hour day of America/Chicago, lists starts_at %s in %j',
    async (startsAt, expectedTabs) => {
      setClock('2026-10-31T12:00:00Z');
      await createPost({ starts_at: startsAt });

      expect(await listNonEmptyTabs()).toEqual(expectedTabs);
    }
  );

  it('starts Tomorrow at the first of two midnights in America/Havana', async () => {
    setClock('2026-10-31T12:00:00Z');
    await createPost({ starts_at: '2026-11-01T00:30:00-04:00' });

    expect(await listNonEmptyTabs('America/Havana')).toEqual(['tomorrow']);
  });
});
