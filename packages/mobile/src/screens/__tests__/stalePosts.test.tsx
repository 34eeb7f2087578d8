import {
  CITY_CENTER,
  createFeed,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  getSavedMark,
  serveOtherRooms,
  skipTenMinutes,
  withholdLists,
} from '../../__tests__/support/savedMark';
import {
  advanceTime,
  api,
  pressControl,
  pressPostCard,
  renderApp,
  restartApp,
  socketServer,
  triggerEvent,
  typeText,
  withholdResponse,
} from '../../__tests__/support/testApp';
import { servePosts } from '../../__tests__/support/testMap';

async function selectRadius(radiusKm) {
  await pressControl(/^Radius/);
  await pressControl(new RegExp(`^${radiusKm} km`), 'radio');
}

async function selectTown(name, position) {
  const town = { name, region: 'Illinois', country_code: 'US', ...position };
  api.onGet('/places').reply(200, { places: [town] });
  await pressControl('Search posts and places');
  await typeText('Posts and places', name);
  await advanceTime(200);
  await pressControl(new RegExp(`^${name}`));
}

beforeEach(() => servePosts([firstPost, secondPost]));

describe('on a feed that has been open for 10 minutes, the saved mark', () => {
  beforeEach(async () => {
    await renderApp();
    await skipTenMinutes();
  });

  it.each([
    ['Today', 'tab'],
    ['Food truck', 'checkbox'],
    [/^Map/, 'button'],
  ])(
    'is absent after a press on %s, before the response',
    async (name, role) => {
      withholdLists();

      await pressControl(name, role);

      expect(getSavedMark()).toBeNull();
    }
  );

  it('is absent for a smaller radius, before the response', async () => {
    withholdLists();

    await selectRadius(1);

    expect(listTitles()).toEqual(['First post']);
    expect(getSavedMark()).toBeNull();
  });

  it('is shown 2 s after a return to a larger radius, without a response', async () => {
    serveOtherRooms([firstPost]);
    await selectRadius(1);
    withholdLists();

    await selectRadius(3);
    await advanceTime(2_000);

    expect(getSavedMark()).toBe('Saved 10 min ago');
  });

  it('is absent 10 minutes after the response for the larger radius', async () => {
    serveOtherRooms([firstPost]);
    await selectRadius(1);
    servePosts([firstPost, secondPost]);
    await selectRadius(3);

    await skipTenMinutes();

    expect(getSavedMark()).toBeNull();
  });

  it('is absent between a server restart and the refetch', async () => {
    withholdLists();

    await triggerEvent(() => socketServer.stop());
    await triggerEvent(() => socketServer.restart());

    expect(getSavedMark()).toBeNull();
  });

  it('is absent after 30 s of successful polling', async () => {
    await triggerEvent(() => socketServer.stop());

    await advanceTime(30_000);

    expect(getSavedMark()).toBeNull();
  });

  it('is shown 12 s after the socket drops, if polling fails', async () => {
    api.onGet('/feed').networkError();
    await triggerEvent(() => socketServer.stop());

    await advanceTime(12_000);

    expect(getSavedMark()).toBe('Saved 10 min ago');
  });

  it('is shown 2 s after a return to the Feed tab from 10 minutes without a socket', async () => {
    await pressControl(/^Profile/);
    await triggerEvent(() => socketServer.stop());
    await advanceTime(10_000);
    await skipTenMinutes();
    withholdLists();

    await pressControl(/^Feed/);
    await advanceTime(2_000);

    expect(getSavedMark()).toBe('Saved 10 min ago');
  });
});

it('shows the saved mark at once on a return to an earlier town', async () => {
  await renderApp();
  serveOtherRooms([]);
  await selectTown('Waukegan', offsetNorth(CITY_CENTER, 50_000));
  await skipTenMinutes();
  withholdLists();

  await selectTown('Chicago', CITY_CENTER);

  expect(getSavedMark()).toBe('Saved 10 min ago');
});

describe('for a nearest post outside all rooms, the saved mark', () => {
  const farPost = createPost({
    title: 'Far post',
    position: offsetNorth(CITY_CENTER, 90_000),
  });

  beforeEach(async () => {
    api.onGet('/feed').reply(200, createFeed({ nearest_posts: [farPost] }));
    api.onGet(`/posts/${farPost.id}`).reply(withholdResponse);
    await renderApp();
  });

  it('is absent from its detail 55 s after the feed’s response', async () => {
    await advanceTime(55_000);

    await pressPostCard('Far post');

    expect(getSavedMark()).toBeNull();
  });

  it('is shown 2 s after a return to the Feed tab from 10 minutes on another', async () => {
    await pressControl(/^Profile/);
    await skipTenMinutes();
    withholdLists();

    await pressControl(/^Feed/);
    await advanceTime(2_000);

    expect(getSavedMark()).toBe('Saved 10 min ago');
  });

  it('is shown on its detail after 2 s without a response', async () => {
    await pressPostCard('Far post');

    await advanceTime(2_000);

    expect(getSavedMark()).toBe('Saved just now');
  });

  it('is shown with the post after a restart, before the response', async () => {
    withholdLists();

    await restartApp();

    expect(listTitles()).toEqual(['Nearest to you', 'Far post']);
    expect(getSavedMark()).toBe('Saved just now');
  });
});
