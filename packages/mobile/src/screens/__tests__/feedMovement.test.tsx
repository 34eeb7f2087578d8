import {
  CITY_CENTER,
  createFix,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  device,
  moveDevice,
  renderApp,
  setAppState,
  triggerEvent,
} from '../../__tests__/support/testApp';

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp();
});

describe('after a move that makes the second post the nearest, the cards', () => {
  it('keep their order if the move is 900 m', async () => {
    await moveDevice(offsetNorth(CITY_CENTER, 900));

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('are sorted if the move is 1,100 m', async () => {
    await moveDevice(offsetNorth(CITY_CENTER, 1_100));

    expect(listTitles()).toEqual(['Second post', 'First post']);
  });

  it('are sorted if the app was in the background', async () => {
    await setAppState('background');
    await moveDevice(offsetNorth(CITY_CENTER, 900));

    await setAppState('active');

    expect(listTitles()).toEqual(['Second post', 'First post']);
  });

  // In src/native, getPosition and watchPosition share one subscription.
  it('are sorted if the first foreground fix reaches watchPosition before getPosition', async () => {
    const fix = createFix(offsetNorth(CITY_CENTER, 900));
    let resolveFix;
    device.location.getPosition.mockReturnValue(
      new Promise(resolve => (resolveFix = resolve))
    );
    await setAppState('background');
    await setAppState('active');

    await triggerEvent(() => {
      device.location.watchPosition.mock.lastCall[0](fix);
      resolveFix(fix);
    });

    expect(listTitles()).toEqual(['Second post', 'First post']);
  });
});
