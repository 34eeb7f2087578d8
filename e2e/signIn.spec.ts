import { expect, test } from './support/fixtures';

async function requestCodeFromPostButton(page, email) {
  await page.getByRole('button', { name: 'Post', exact: true }).first().click();
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

test('Compose opens after a new user signs in and sets a handle', async ({
  api,
  openApp,
}) => {
  const page = await openApp();

  await requestCodeFromPostButton(page, 'ada@example.org');
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(await api.getLatestCode('ada@example.org'));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill('ada_l');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'New post' })).toBeVisible();
});
