import { expect, offsetNorth, test } from './support/fixtures';
import {
  getButton,
  getCard,
  getEmptyFeedTitle,
  getText,
  openTab,
} from './support/locators';

/** Resolves with the body of the vote's response. */
async function pressVoteButton(page, name) {
  const response = page.waitForResponse('**/vote');
  await getButton(page, name).click();
  return (await response).json();
}

test('a confirmation from 1 km away counts and leaves the post unverified', async ({
  api,
  area,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser());
  const page = await openApp({
    user: await api.createUser(),
    position: offsetNorth(area, 1_000),
  });

  const storedPost = await pressVoteButton(page, /^Confirm, 0,/);

  expect(storedPost.confirm_count).toBe(1);
  await expect(getButton(page, /^Confirmed, 1,/)).toBeVisible();
  await expect(getText(getCard(page, post), 'Unverified')).toBeVisible();
});

test('a new post becomes Verified live on card and pin after 3 confirmations', async ({
  api,
  openApp,
}) => {
  test.slow();
  const authorPage = await openApp({ user: await api.createUser() });
  const mapPage = await openApp();
  await openTab(mapPage, 'Map');
  await getEmptyFeedTitle(authorPage).waitFor();
  await getButton(authorPage, 'Post').click();
  await authorPage.getByRole('radio', { name: 'Food truck' }).click();
  await authorPage
    .getByRole('textbox', { name: 'Title' })
    .fill('Tacos by the park');
  await getButton(authorPage, 'Post').click();
  await getButton(authorPage, 'Back').click();
  await getButton(mapPage, 'Food truck, Unverified').waitFor();

  for (const confirmCount of [0, 1, 2]) {
    const voterPage = await openApp({ user: await api.createUser() });
    await pressVoteButton(voterPage, new RegExp(`^Confirm, ${confirmCount},`));
  }

  await expect(getText(authorPage, 'Verified')).toBeVisible();
  await expect(getButton(mapPage, 'Food truck, Verified')).toBeVisible();
});

test('the fourth dispute changes a post with 3 confirmations to Disputed', async ({
  api,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser());
  await api.createVotes(post, 'confirm', 3);
  await api.createVotes(post, 'dispute', 3);
  const watcherPage = await openApp();
  await getText(watcherPage, 'Unverified').waitFor();

  await pressVoteButton(
    await openApp({ user: await api.createUser() }),
    /^Dispute, 3,/
  );

  await expect(getText(watcherPage, 'Disputed')).toBeVisible();
});

test('a confirmation on one phone shows as Confirmed on the account’s other phone', async ({
  api,
  openApp,
}) => {
  await api.createPost(await api.createUser());
  const user = await api.createUser();
  const otherPage = await openApp({ user });
  await getButton(otherPage, /^Confirm, 0,/).waitFor();

  await pressVoteButton(await openApp({ user }), /^Confirm, 0,/);

  await expect(getButton(otherPage, /^Confirmed, 1,/)).toBeVisible();
});

test('a confirmation from 5 km away is rejected and not stored', async ({
  api,
  area,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser());
  const page = await openApp({
    user: await api.createUser(),
    position: offsetNorth(area, 5_000),
  });

  await pressVoteButton(page, /^Confirm, 0,/);

  await expect(getText(page, 'Too far to verify')).toBeVisible();
  expect(await api.sendRequest('GET', `/posts/${post.id}`)).toMatchObject({
    confirm_count: 0,
  });
});
