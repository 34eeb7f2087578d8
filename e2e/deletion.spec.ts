import { expect, test } from './support/fixtures';
import {
  getButton,
  getCard,
  getEmptyFeedTitle,
  openTab,
} from './support/locators';

async function requestDeletion(page) {
  await openTab(page, 'Profile');
  await getButton(page, /^Settings/).click();
  await getButton(page, /^Delete my data/).click();
  await page.getByRole('textbox').fill('DELETE');
  await getButton(page, 'Request deletion').click();
}

test('requesting deletion signs the user out', async ({ api, openApp }) => {
  const page = await openApp({ user: await api.createUser() });

  await requestDeletion(page);

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('requesting deletion removes the user’s posts for others', async ({
  api,
  openApp,
}) => {
  const author = await api.createUser();
  const post = await api.createPost(author);
  const neighborPage = await openApp({ user: await api.createUser() });
  await getCard(neighborPage, post).waitFor();

  await requestDeletion(await openApp({ user: author }));

  await expect(getEmptyFeedTitle(neighborPage)).toBeVisible();
});
