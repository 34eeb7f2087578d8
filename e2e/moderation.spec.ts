import { expect, test } from './support/fixtures';
import { getButton, getCard, getText, openTab } from './support/locators';

/** An abuser with one post, and a neighbor's post that the abuser helped to hide. */
async function createAbuse(api) {
  const abuser = await api.createUser();
  const spamPost = await api.createPost(abuser, { title: 'Easy cash' });
  const hiddenPost = await api.createPost(await api.createUser());
  for (const user of [abuser, await api.createUser(), await api.createUser()]) {
    await api.sendRequest('POST', '/reports', {
      user,
      data: { target_type: 'post', target_id: hiddenPost.id, reason: 'spam' },
    });
  }
  return { abuser, spamPost, hiddenPost };
}

async function openQueue(api, openApp) {
  const page = await openApp({
    user: await api.createUser({ role: 'moderator' }),
  });
  await openTab(page, 'Profile');
  await getButton(page, /^Moderation queue/).click();
  return page;
}

async function applyAction(page, label) {
  await getButton(page, label).click();
  await getButton(page.getByLabel(/\?$/), label).click();
}

test('ban restores the hidden post and removes the spam live, and reinstate reverts both', async ({
  api,
  openApp,
}) => {
  const { abuser, spamPost, hiddenPost } = await createAbuse(api);
  const neighborPage = await openApp();
  await getCard(neighborPage, spamPost).waitFor();
  const moderatorPage = await openQueue(api, openApp);
  await getText(moderatorPage, `@${abuser.handle}`).click();

  await applyAction(moderatorPage, 'Ban account');

  await expect(getCard(neighborPage, spamPost)).toBeHidden();
  await expect(getCard(neighborPage, hiddenPost)).toBeVisible();

  await applyAction(moderatorPage, 'Reinstate');

  await expect(getCard(neighborPage, hiddenPost)).toBeHidden();
  await expect(getCard(neighborPage, spamPost)).toBeVisible();
});

test('a queue card opens its hidden post', async ({ api, openApp }) => {
  await createAbuse(api);
  const page = await openQueue(api, openApp);

  await getButton(page, /Open post$/).click();

  await expect(getButton(page, 'Report or block')).toBeVisible();
});

test('a banned user sees the ban in place of Compose', async ({
  api,
  openApp,
}) => {
  const user = await api.createUser();
  await api.sendRequest('POST', '/moderation/actions', {
    user: await api.createUser({ role: 'moderator' }),
    data: { target_type: 'account', target_id: user.id, action: 'ban' },
  });
  const page = await openApp({ user });

  await getButton(page, 'Post').first().click();

  await expect(getText(page, 'Your account is banned')).toBeVisible();
});
