import { offsetPosition } from '@hereabouts/shared';
import { expect, offsetNorth, test } from './support/fixtures';
import { getButton, getCard, openTab } from './support/locators';

test('the third confirmation turns the pin Verified on another phone', async ({
  api,
  area,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser(), {
    position: offsetNorth(area, 500),
  });
  await api.createVotes(post, 'confirm', 2);
  const watcherPage = await openApp();
  await openTab(watcherPage, 'Map');
  await getButton(watcherPage, 'Food truck, Unverified').waitFor();
  const voterPage = await openApp({ user: await api.createUser() });
  await openTab(voterPage, 'Map');

  await getButton(voterPage, 'Food truck, Unverified').click();
  await getButton(voterPage.getByTestId('map-card'), /^Confirm, 2,/).click();

  await expect(getButton(watcherPage, 'Food truck, Verified')).toBeVisible();
});

test('a lost pet is a shaded circle with a rounded distance, never a pin', async ({
  api,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser(), {
    category: 'lost_pet',
  });
  const page = await openApp({
    user: await api.createUser(),
    position: offsetNorth(
      { lat: post.display_lat, lng: post.display_lng },
      1_200
    ),
  });

  await openTab(page, 'Map');
  await page.getByTestId(`map-area-${post.id}`).click();

  await expect(page.getByTestId('shaded-circle')).toBeVisible();
  await expect(page.getByTestId(/^map-pin/)).toHaveCount(0);
  await expect(getCard(page.getByTestId('map-card'), post)).toContainText(
    'Approx. area · 1.5 km'
  );
});

test('seven lost pets among other posts are seven circles, and none joins a cluster', async ({
  api,
  area,
  openApp,
}) => {
  const positions = [
    area,
    ...[0, 60, 120, 180, 240, 300].map(bearing =>
      offsetPosition(area, 1_300, bearing)
    ),
  ];
  for (const position of positions)
    await api.createPost(await api.createUser(), {
      category: 'lost_pet',
      position,
    });
  for (const northM of [2_200, 2_250])
    await api.createPost(await api.createUser(), {
      position: offsetNorth(area, northM),
    });
  const page = await openApp({ user: await api.createUser() });
  await openTab(page, 'Map');

  await getButton(page.getByTestId('map-screen'), /^Radius/).click();
  await page.getByRole('radio', { name: /Across town/ }).click();

  await expect(page.getByTestId(/^map-(pin|area|cluster)-/)).toHaveCount(1);
  await expect(getButton(page, '2 posts: 2 unverified')).toBeVisible();
  await expect(page.getByTestId('shaded-circle')).toHaveCount(7);
});
