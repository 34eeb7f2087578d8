import { DEMO_CENTER } from '@hereabouts/dev/previewContract';
import { expect, test } from './support/fixtures';

test('confirmations from 3 test logins change a post to Verified', async ({
  api,
  page,
}) => {
  await api.createPost(await api.createUser(), { position: DEMO_CENTER });
  await page.goto('/');
  const app = page.frameLocator('iframe');
  await app.getByRole('button', { name: 'Use my location' }).click();

  for (const handle of ['north_ave', 'tamale_fan', 'bike_lane']) {
    await page.getByRole('button', { name: handle }).click();
    await page.getByRole('button', { name: handle, pressed: true }).waitFor();
    const voteResponse = page.waitForResponse('**/vote');
    await app.getByRole('button', { name: /^Confirm\b/ }).click();
    await voteResponse;
  }

  await expect(app.getByText('Verified', { exact: true })).toBeVisible();
});
