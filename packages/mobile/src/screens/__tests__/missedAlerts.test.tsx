import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  createSafetyPost,
  listShownTitles,
  mockAlerts,
} from '../../__tests__/support/alerts';
import { createUser } from '../../__tests__/support/factories';
import { openSettings } from '../../__tests__/support/profile';
import {
  advanceTime,
  renderApp,
  restartApp,
  socketServer,
  triggerEvent,
} from '../../__tests__/support/testApp';

const post = createSafetyPost();

beforeEach(() => mockAlerts([]));

describe('a safety post whose event was missed', () => {
  it('raises an alert at start', async () => {
    mockAlerts([post]);

    await renderApp();

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises an alert within 10 s after a disconnection of 2 s', async () => {
    await renderApp();
    await triggerEvent(() => socketServer.stop());
    await advanceTime(2_000);
    mockAlerts([post]);

    await triggerEvent(() => socketServer.restart());
    await advanceTime(10_000);

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises an alert by polling while Settings is open', async () => {
    await openSettings();
    await triggerEvent(() => socketServer.stop());
    await advanceTime(15_000);
    mockAlerts([post]);

    await advanceTime(10_000);

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it('raises no alert if it is disputed', async () => {
    mockAlerts([{ ...post, state: 'disputed' }]);

    await renderApp();

    expect(listShownTitles()).toEqual([]);
  });
});

describe('a post that has raised an alert', () => {
  it('raises no second alert after a restart', async () => {
    mockAlerts([post]);
    await renderApp();

    await restartApp();

    expect(listShownTitles()).toEqual(['Safety alert nearby']);
  });

  it.each(['user-1', 'signed-out'])(
    'raises no alert if account/%s/alerted-post-ids contains its id',
    async account => {
      await AsyncStorage.setItem(
        `account/${account}/alerted-post-ids`,
        JSON.stringify([post.id])
      );
      mockAlerts([post]);

      await renderApp({ user: createUser({ id: 'user-1' }) });

      expect(listShownTitles()).toEqual([]);
    }
  );
});
