// The `test` function of the e2e tests, with the fixtures `area`, `api` and
// `openApp`.

import { offsetPosition } from '@hereabouts/shared';
import { test as baseTest, expect } from '@playwright/test';
import { createApi } from './api';
import { createStorageState } from './device';

// Areas form a grid over the American Midwest, where every point has a town near
// it. The spacing exceeds twice the widest search radius.
const FIRST_AREA = { lat: 36, lng: -96 };
const AREA_SPACING_DEGREES = 0.6;

let areaCount = 0;

export function offsetNorth(position, distanceM) {
  return offsetPosition(position, distanceM, 0);
}

export const test = baseTest.extend({
  /** A position that no other test uses. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the pattern.
  area: async ({}, use, { workerIndex }) => {
    await use({
      lat: FIRST_AREA.lat + AREA_SPACING_DEGREES * workerIndex,
      lng: FIRST_AREA.lng + AREA_SPACING_DEGREES * areaCount++,
    });
  },

  api: async ({ request, area }, use) => {
    const api = createApi(request, area);
    await use(api);
    await api.deleteUsers();
  },

  /**
   * Opens a new install in its own browser context and resolves with its page.
   * An uncaught error in any such page fails the test.
   */
  openApp: async ({ browser, baseURL, area }, use) => {
    const contexts = [];
    const uncaughtErrors = [];

    await use(
      async ({
        user,
        position = area,
        permission = 'granted',
        shouldPassLocationGate = permission === 'granted',
      } = {}) => {
        const context = await browser.newContext({
          storageState: createStorageState(
            baseURL,
            { position, permission },
            user
          ),
        });
        contexts.push(context);

        const page = await context.newPage();
        page.on('pageerror', error => uncaughtErrors.push(error));
        await page.goto('/app.html');
        if (shouldPassLocationGate) {
          await page.getByRole('button', { name: 'Use my location' }).click();
        }
        return page;
      }
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
