import { updateDevice } from './support/device';
import { expect, offsetNorth, test } from './support/fixtures';
import {
  getButton,
  getCard,
  getEmptyFeedTitle,
  getText,
  openTab,
} from './support/locators';

test('with location denied, the feed centers on a searched town as a manual area', async ({
  api,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser(), {
    position: { lat: 48.1374, lng: 11.5755 },
  });
  const page = await openApp({ permission: 'denied' });

  await getButton(page, 'Use my location').click();
  await getText(page, 'Location isn’t allowed').waitFor();
  await getButton(page, 'Choose a place instead').click();
  await page.getByRole('textbox', { name: 'Town or city' }).fill('munchen');
  await getButton(page, /^Munich/)
    .first()
    .click();

  await expect(getText(page, 'Manual area')).toBeVisible();
  await expect(getCard(page, post)).toContainText('0.0 km from Munich');
});

test('the location gate shows the timeout error when no position arrives in 10 s', async ({
  openApp,
}) => {
  const page = await openApp({ permission: 'no_answer' });

  await getButton(page, 'Use my location').click();

  await expect(getText(page, 'We couldn’t find your position')).toBeVisible();
});

test('an empty area shows "Nothing posted within 3 km yet"', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ user: await api.createUser() });

  await expect(getEmptyFeedTitle(page)).toBeVisible();
});

test('the Post button of an empty area opens Compose', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ user: await api.createUser() });
  await getEmptyFeedTitle(page).waitFor();

  await getButton(page, 'Post').click();

  await expect(getText(page, 'New post')).toBeVisible();
});

test('a neighbor’s new post shows after a tap on the pill', async ({
  api,
  area,
  openApp,
}) => {
  const neighbor = await api.createUser();
  const post = await api.createPost(neighbor, {
    position: offsetNorth(area, 500),
  });
  const page = await openApp();
  await getCard(page, post).waitFor();

  const newPost = await api.createPost(neighbor);
  await getButton(page, '1 new post').click();

  await expect(getCard(page, newPost)).toBeVisible();
});

test('Followed shows the followed topic inside the radius, by distance', async ({
  api,
  area,
  openApp,
}) => {
  const author = await api.createUser();
  const createDeal = (title, distanceM) =>
    api.createPost(author, {
      category: 'deal',
      title,
      position: offsetNorth(area, distanceM),
    });
  await api.createVotes(
    await createDeal('Verified far deal', 1_500),
    'confirm',
    3
  );
  await createDeal('Near deal', 300);
  await createDeal('Deal outside the radius', 4_000);
  await api.createPost(author, { category: 'event' });
  const page = await openApp({ user: await api.createUser() });

  await openTab(page, 'Profile');
  await getButton(page, /^Following/).click();
  await getButton(page, 'Follow Deal').click();
  await getButton(page, 'Back').click();
  await openTab(page, 'Feed');
  await page.getByRole('checkbox', { name: 'Followed' }).click();

  await expect(page.getByTestId(/^post-card/)).toHaveText([
    /Near deal/,
    /Verified far deal/,
  ]);
});

test.describe('after a restart offline', () => {
  let page;
  let post;

  test.beforeEach(async ({ api, openApp }) => {
    post = await api.createPost(await api.createUser());
    page = await openApp({ user: await api.createUser() });
    await getCard(page, post).waitFor();
    await updateDevice(page, { isOffline: true });
    await getText(page, 'Offline, showing last update').waitFor();
    await page.reload();
  });

  test('the saved card shows under the banner', async () => {
    await expect(getText(page, 'Offline, showing last update')).toBeVisible();
    await expect(getCard(page, post)).toBeVisible();
  });

  test('the vote buttons are disabled', async () => {
    await expect(getButton(getCard(page, post), /^Confirm, 0,/)).toBeDisabled();
    await expect(getButton(getCard(page, post), /^Dispute, 0,/)).toBeDisabled();
  });
});
