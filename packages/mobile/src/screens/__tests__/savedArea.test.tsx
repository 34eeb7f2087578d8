import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createFix,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import {
  firstPost,
  listTitles,
  publishEvent,
  respondWithPosts,
  secondPost,
} from '../../__tests__/support/liveFeed';
import {
  advanceTime,
  device,
  pressControl,
  renderApp,
  restartApp,
  setOnline,
  triggerEvent,
} from '../../__tests__/support/testApp';

const outsidePost = createPost({
  title: 'Outside post',
  position: offsetNorth(CITY_CENTER, 3_500),
});

/** Resolves with a function that delivers the position fix. */
async function restartWithoutPosition() {
  let resolveFix;
  device.location.getPosition.mockReturnValue(
    new Promise(resolve => (resolveFix = resolve))
  );
  await restartApp();
  return position => triggerEvent(() => resolveFix(createFix(position)));
}

beforeEach(async () => {
  respondWithPosts([firstPost, secondPost]);
  await renderApp();
  await publishEvent('post:created', outsidePost);
});

describe('after a restart without a position', () => {
  it('the feed lists only the saved posts that were inside the radius', async () => {
    await restartWithoutPosition();

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('the map zooms to the pins of the same posts', async () => {
    await restartWithoutPosition();

    await pressControl(/^Map/);

    expect(screen.getAllByLabelText('Food truck, Unverified')).toHaveLength(2);
  });

  it('a second such restart lists the same posts', async () => {
    await restartWithoutPosition();
    await advanceTime(5_000);

    await restartWithoutPosition();

    expect(listTitles()).toEqual(['First post', 'Second post']);
  });

  it('the first fix sorts the cards by distance while offline', async () => {
    await setOnline(false);
    const deliverFix = await restartWithoutPosition();

    await deliverFix(offsetNorth(CITY_CENTER, 2_000));

    expect(listTitles()).toEqual(['Second post', 'Outside post', 'First post']);
  });
});
