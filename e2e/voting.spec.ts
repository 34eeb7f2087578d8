import { expect, offsetNorth, test } from './support/fixtures';
import { getButton, getCard, getText } from './support/locators';

/** Resolves with the server's answer, since the screen changes before it. */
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

  const storedPost = await pressVoteButton(page, 'Confirm, 0');

  expect(storedPost.confirm_count).toBe(1);
  await expect(getButton(page, 'Confirmed, 1')).toBeVisible();
  await expect(getText(getCard(page, post), 'Unverified')).toBeVisible();
});

test('the third confirmation turns the card Verified on another phone', async ({
  api,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser());
  await api.createVotes(post, 'confirm', 2);
  const watcherPage = await openApp();
  await getText(watcherPage, 'Unverified').waitFor();

  await pressVoteButton(
    await openApp({ user: await api.createUser() }),
    'Confirm, 2'
  );

  await expect(getText(watcherPage, 'Verified')).toBeVisible();
});

test('the fourth dispute turns a post with 3 confirmations Disputed', async ({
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
    'Dispute, 3'
  );

  await expect(getText(watcherPage, 'Disputed')).toBeVisible();
});

test('a confirmation from 5 km away is refused and not stored', async ({
  api,
  area,
  openApp,
}) => {
  const post = await api.createPost(await api.createUser());
  const page = await openApp({
    user: await api.createUser(),
    position: offsetNorth(area, 5_000),
  });

  await pressVoteButton(page, 'Confirm, 0');

  await expect(getText(page, 'Too far to verify')).toBeVisible();
  expect(await api.sendRequest('GET', `/posts/${post.id}`)).toMatchObject({
    confirm_count: 0,
  });
});
