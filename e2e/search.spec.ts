import { DAY_MS } from '@hereabouts/shared';
import { expect, offsetNorth, test } from './support/fixtures';
import { getButton, openTab } from './support/locators';

function getTimestampInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}

function getVisibleCards(page) {
  return page.getByTestId(/^post-card/).filter({ visible: true });
}

test('a search for "taco" lists the running and upcoming matches in the radius', async ({
  api,
  area,
  openApp,
}) => {
  const author = await api.createUser();
  await api.createPost(author, { title: 'Tacos al pastor' });
  await api.createPost(author, { title: 'Wood-fired pizza' });
  await api.createPost(author, {
    title: 'Taco festival',
    position: offsetNorth(area, 500),
    starts_at: getTimestampInDays(3),
  });
  await api.createPost(author, {
    title: 'Tacos across town',
    position: offsetNorth(area, 4_000),
  });
  const page = await openApp();

  await getButton(page, 'Search posts and places').click();
  await page.getByRole('textbox', { name: 'Posts and places' }).fill('taco');

  await expect(getVisibleCards(page)).toHaveText([
    /Tacos al pastor/,
    /Taco festival/,
  ]);
});

test('"Later this week" opens from an empty Tomorrow and lists posts by day', async ({
  api,
  area,
  openApp,
}) => {
  const author = await api.createUser();
  await api.createPost(author, {
    title: 'Near, in five days',
    starts_at: getTimestampInDays(5),
  });
  await api.createPost(author, {
    title: 'Far, in three days',
    position: offsetNorth(area, 900),
    starts_at: getTimestampInDays(3),
  });
  const page = await openApp();

  await openTab(page, 'Tomorrow');
  await getButton(page, /^Later this week/).click();

  // The nearest posts of other areas may follow.
  await expect(getVisibleCards(page)).toContainText([
    /Far, in three days/,
    /Near, in five days/,
  ]);
});
