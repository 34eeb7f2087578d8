import { expect, test } from './support/fixtures';
import { getButton, getCard, getText, openTab } from './support/locators';

/** Creates an abuser with one post, and a post hidden by 3 reports, one of them theirs. */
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

test.describe('an open feed after a ban', () => {
  let abuse;
  let neighborPage;
  let moderatorPage;

  test.beforeEach(async ({ api, openApp }) => {
    abuse = await createAbuse(api);
    neighborPage = await openApp();
    await getCard(neighborPage, abuse.spamPost).waitFor();
    moderatorPage = await openQueue(api, openApp);
    await getText(moderatorPage, `@${abuse.abuser.handle}`).click();
    await applyAction(moderatorPage, 'Ban account');
  });

  test('replaces the account’s post with the post that it reported', async () => {
    await expect(getCard(neighborPage, abuse.spamPost)).toBeHidden();
    await expect(getCard(neighborPage, abuse.hiddenPost)).toBeVisible();
  });

  test('reverts both posts on Reinstate', async () => {
    await getCard(neighborPage, abuse.spamPost).waitFor({ state: 'hidden' });
    await getCard(neighborPage, abuse.hiddenPost).waitFor();

    await applyAction(moderatorPage, 'Reinstate');

    await expect(getCard(neighborPage, abuse.hiddenPost)).toBeHidden();
    await expect(getCard(neighborPage, abuse.spamPost)).toBeVisible();
  });
});

test('a queue card opens its hidden post', async ({ api, openApp }) => {
  await createAbuse(api);
  const page = await openQueue(api, openApp);

  await getButton(page, /Open post$/).click();

  await expect(getButton(page, 'Report or block')).toBeVisible();
});

test('a banned user sees "Your account is banned" instead of Compose', async ({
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
