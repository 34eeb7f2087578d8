import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createErrorBody,
  createPost,
  offsetNorth,
} from '../../__tests__/support/factories';
import { respondWithPosts } from '../../__tests__/support/liveFeed';
import {
  api,
  pressControl,
  renderApp,
  restartApp,
} from '../../__tests__/support/testApp';
import { openMap, servePosts } from '../../__tests__/support/testMap';

const post = createPost({ position: offsetNorth(CITY_CENTER, 2_400) });

beforeEach(() => respondWithPosts([post]));

it('shows kilometers for stored preferences without distanceUnit', async () => {
  await renderApp({ preferences: { theme: 'dark', radiusKm: 5 } });

  expect(screen.getByLabelText('Radius, 5 km')).toBeOnTheScreen();
});

it('shows the radius and a card in miles after choosing Miles and restarting', async () => {
  await renderApp({ user: null });
  await pressControl(/^Profile/);
  await pressControl(/^Settings/);

  await pressControl('Miles', 'tab');
  await restartApp();

  expect(screen.getByLabelText('Radius, 1.9 mi')).toBeOnTheScreen();
  expect(screen.getByText('1.5 mi')).toBeOnTheScreen();
});

it('shows the range of a rejected vote in miles', async () => {
  api
    .onPut(`/posts/${post.id}/vote`)
    .reply(403, createErrorBody('vote_distance_exceeded'));
  await renderApp({ preferences: { distanceUnit: 'mi' } });

  await pressControl(/^Confirm, /);

  expect(
    screen.getByText('You’re 1.5 mi away. Get within 1.2 mi.')
  ).toBeOnTheScreen();
});

it('shows the radius of the map summary in miles', async () => {
  servePosts([post]);

  await openMap({ preferences: { distanceUnit: 'mi' } });

  expect(screen.getByText('1 post within 1.9 mi')).toBeOnTheScreen();
});
