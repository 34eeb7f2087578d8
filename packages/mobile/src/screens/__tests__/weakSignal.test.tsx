import { screen } from '@testing-library/react-native';
import {
  CITY_CENTER,
  createFeed,
  createFix,
  createPost,
} from '../../__tests__/support/factories';
import {
  api,
  device,
  pressControl,
  renderApp,
} from '../../__tests__/support/testApp';

it('shows the retry error to a voter whose fix has isSignalWeak', async () => {
  device.location.requestPosition.mockResolvedValue({
    ...createFix(CITY_CENTER, 1_500),
    isSignalWeak: true,
  });
  api.onGet('/feed').reply(200, createFeed({ posts: [createPost()] }));
  await renderApp();

  await pressControl(/^Confirm/);

  expect(
    screen.getByText('We couldn’t find your position. Try again.')
  ).toBeOnTheScreen();
});
